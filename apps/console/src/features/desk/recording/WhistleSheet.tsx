import { dayAndTime, daysUntil } from '@floodlit/league/calendar';
import {
  isAwaitingResult,
  isInPlay,
  scoreText,
  WHISTLES,
  type Match,
  type Stage,
  type Whistle,
} from '@floodlit/league/matches';
import { useState } from 'react';
import type { IconType } from 'react-icons';
import { IoFlag, IoPause, IoPlay } from 'react-icons/io5';
import { Callout } from '@/shared/ui';
import { asShown, feed, queueEntry, useArenaName, useSeasonMatches, useSides, useTimeZone } from '@/state';
import { dueTimeOf, missedWhistle } from './missedWhistles';
import { WhenSheet } from './WhenSheet';

export const WHISTLE_LOOKS: Record<Whistle, { icon: IconType; effect: string }> = {
  kickoff: { icon: IoPlay, effect: 'The clock starts on every member’s phone, and the lineups lock.' },
  halftime: { icon: IoPause, effect: 'The clock stops until you start the second half.' },
  resume: { icon: IoPlay, effect: 'The clock runs on from where it stopped.' },
  fulltime: { icon: IoFlag, effect: 'The match ends, and both captains are asked to sign the result.' },
};

/** Gives the function that records a whistle of this match, now or `at` an earlier time. */
export function useWhistle(match: Match) {
  const { title } = useSides(match);
  function queue(whistle: Whistle, from: Stage, at?: string) {
    const { status, label } = WHISTLES[whistle];
    return queueEntry(match, { action: 'setStatus', status, from, at }, `${label} in ${title}`);
  }
  return async (whistle: Whistle, at?: string) => {
    // A match that was left at half-time has to restart before it can end.
    const mustRestart = whistle === 'fulltime' && match.status === 'halftime';
    if (mustRestart) await queue('resume', 'halftime', at);
    await queue(whistle, mustRestart ? 'live' : match.status, at);
  };
}

export function WhistleSheet({
  match,
  whistle,
  onClose,
}: {
  match: Match;
  whistle: Whistle;
  onClose: () => void;
}) {
  const { label } = WHISTLES[whistle];
  const { icon, effect } = WHISTLE_LOOKS[whistle];
  const timeZone = useTimeZone();
  const arenaName = useArenaName();
  const [now] = useState(feed.clock.now);
  const isKickoff = whistle === 'kickoff';
  const unfinished = useSeasonMatches().data?.find(
    (other) => isKickoff && other.id !== match.id && other.arena === match.arena && isInPlay(other),
  );
  const unfinishedTitle = useSides(unfinished ?? match).title;
  const blow = useWhistle(match);
  const blowInUnfinished = useWhistle(unfinished ?? match);

  async function record(at?: string) {
    if (unfinished) {
      const latest = at ? Date.parse(at) : feed.clock.now();
      await blowInUnfinished('fulltime', dueTimeOf(asShown(unfinished), 'fulltime', latest));
    }
    await blow(whistle, at);
  }

  const missed = missedWhistle(match, now);
  const dueAt = missed === whistle ? dueTimeOf(match, missed, now) : undefined;
  const nowAction = unfinished ? 'End it and kick off' : `${label} now`;
  return (
    <WhenSheet
      title={label}
      detail={useSides(match).title}
      icon={icon}
      nowAction={dueAt && isAwaitingResult(match, now) ? undefined : nowAction}
      dueAt={dueAt}
      onRecord={record}
      onClose={onClose}
    >
      <p className="text-secondary">{effect}</p>
      {isKickoff && daysUntil(match.scheduledKickoff, timeZone, now) !== 0 && (
        <Callout tone="yellow">
          This match is set for {dayAndTime(match.scheduledKickoff, timeZone)}, not for today.
        </Callout>
      )}
      {unfinished && (
        <Callout tone="yellow">
          {unfinishedTitle} is still in play in {arenaName(match.arena)}. Kicking off ends it at{' '}
          {scoreText(unfinished)}.
        </Callout>
      )}
    </WhenSheet>
  );
}
