import { MATCH_STATES, type MatchState } from '@floodlit/client/wording';
import { currentStoppage, type Match } from '@floodlit/league/matches';
import type { ComponentProps } from 'react';
import type { Opponents } from '@/shared/football';
import { Callout } from '@/shared/ui';
import { useSpokenChange } from '@/shared/useSpokenChange';

interface Props {
  match: Match;
  state: MatchState;
  clubs: Opponents;
}

const plain = (message: string) =>
  ({ tone: 'secondary', icon: 'information-circle-outline', message }) as const;

function noteOn({ match, state, clubs }: Props): ComponentProps<typeof Callout> | undefined {
  const { awardReason, calledOff, resultNote } = match;
  const { label } = MATCH_STATES[state];
  const stoppage = currentStoppage(match);
  if (calledOff) return plain(`${label}: ${calledOff.reason}`);
  if (state === 'notPlayed') return plain('No kick-off was recorded for this match.');
  if (state === 'awaitingResult')
    return {
      tone: 'yellow',
      icon: 'stopwatch-outline',
      message: "Full time hasn't been recorded, so this score may not be the final one.",
    };
  if (stoppage) return { tone: 'yellow', icon: 'pause-circle', message: `${label}: ${stoppage.reason}` };
  if (state === 'void') {
    const { name } = clubs.home.withdrawal === 'void' ? clubs.home : clubs.away;
    return plain(`${name} withdrew, so this result is out of the table. Its players keep their stats.`);
  }
  if (state === 'fulltime')
    return {
      tone: 'yellow',
      icon: 'create-outline',
      message: 'This result counts once both clubs confirm it.',
    };
  if (state === 'disputed')
    return {
      icon: 'flag-outline',
      message: 'Disputed. This result counts once the league admin settles it.',
    };
  if (awardReason)
    return { tone: 'cyan', icon: 'ribbon-outline', message: `The league set this score: ${awardReason}` };
  return resultNote ? plain(`The league accepted this score: ${resultNote}`) : undefined;
}

/** Says why a match is off or stopped, why its result doesn't count, or why that isn't the one that was played. */
export function ResultNote(props: Props) {
  const note = noteOn(props);
  // A note with no tone is a warning, which Callout speaks itself.
  useSpokenChange(props.state, props.state === 'live' ? 'Play is under way' : note?.tone && note.message);
  return note && <Callout {...note} />;
}
