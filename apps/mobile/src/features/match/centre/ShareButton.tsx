import { MATCH_STATES, type MatchState } from '@floodlit/client/wording';
import { scorerLines } from '@floodlit/league/centre';
import { scoreText, type Snapshot } from '@floodlit/league/matches';
import type { Opponents } from '@/shared/football';
import { ShareTextButton } from '@/shared/ShareTextButton';
import { serverUrl } from '@/state/server';

interface Props {
  match: Snapshot;
  state: MatchState;
  clubs: Opponents;
}

function messageOf({ match, state, clubs: { home, away } }: Props) {
  const standing = state === 'signed' ? 'Full time' : MATCH_STATES[state].label;
  const scorers = [home, away].flatMap(({ id, name }) => {
    const lines = scorerLines(match, id);
    return lines.length > 0 ? `${name}: ${lines.join('; ')}` : [];
  });
  const link = `${serverUrl}/app/match/${match.id}`;
  return [`${home.name} ${scoreText(match)} ${away.name} (${standing})`, ...scorers, link].join('\n');
}

export function ShareButton(props: Props) {
  return <ShareTextButton label="Share the score" text={() => messageOf(props)} />;
}
