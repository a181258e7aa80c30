import { timeLabel } from '@floodlit/league/calendar';
import { isInPlay, isToBePlayed, WHISTLES, type Match, type Snapshot } from '@floodlit/league/matches';
import { IoAlarmOutline, IoLockClosedOutline } from 'react-icons/io5';
import { Link } from 'wouter';
import { useScorerProblem } from '@/shared/football';
import { Skeleton, Chevron, Callout, useSheets } from '@/shared/ui';
import { useAtServerTime, useTimeZone } from '@/state';
import { useUnsentEntries } from '../unsent/entries';
import { Controls } from './Controls';
import { Latest } from './Latest';
import { dueTimeOf, missedWhistle } from './missedWhistles';
import { Scoreboard } from './Scoreboard';
import { useSquad } from './squads';
import { useWakeLock } from './useWakeLock';

export const PanelSkeleton = () => (
  <div className="card grid grid-cols-2 gap-2 p-3">
    <Skeleton className="col-span-2 h-20" />
    <Skeleton className="h-13" />
    <Skeleton className="h-13" />
    <Skeleton className="col-span-2 h-11" />
  </div>
);

function WhistlePrompt({ match }: { match: Match }) {
  const timeZone = useTimeZone();
  const prompt = useAtServerTime((now) => {
    const whistle = missedWhistle(match, now);
    if (!whistle) return null;
    const due = timeLabel(dueTimeOf(match, whistle, now), timeZone);
    return `${WHISTLES[whistle].label} was due at ${due}. Has the whistle gone?`;
  });
  if (!prompt) return null;
  return (
    <Callout tone="yellow" icon={IoAlarmOutline}>
      {prompt}
    </Callout>
  );
}

/** A match's score, with everything that can happen to it next. `linked` makes the score open its page. */
export function MatchPanel({ match, linked }: { match: Match | Snapshot; linked?: boolean }) {
  const problem = useScorerProblem(match);
  const { sheet, open } = useSheets();
  const sending = useUnsentEntries().findLast(
    ({ params, state }) => params?.id === match.id && state === 'sending',
  );
  // Read now, so that the players are at hand for a goal even if the signal has gone by then.
  useSquad(match.id, match.homeId);
  useWakeLock(isInPlay(match) || isToBePlayed(match));

  return (
    <div className="card">
      {linked ? (
        <Link href={`/matches/${match.id}`} className="relative block rounded-t-2xl">
          <Scoreboard match={match} />
          <span className="absolute right-2.5 top-7">
            <Chevron />
          </span>
        </Link>
      ) : (
        <Scoreboard match={match} />
      )}
      <div className="flex flex-wrap gap-2 p-3 empty:hidden [&>p]:w-full">
        {problem ? (
          <Callout tone="secondary" icon={IoLockClosedOutline}>
            {problem}
          </Callout>
        ) : (
          <>
            <Controls match={match} open={open} />
            <WhistlePrompt match={match} />
          </>
        )}
      </div>
      <div className="flex min-h-[45px] items-center gap-x-3 border-t border-raised px-3 text-sm empty:hidden">
        {sending ? (
          <p role="status" className="truncate text-yellow">
            Saving: {sending.label}
          </p>
        ) : (
          'events' in match && !problem && <Latest match={match} open={open} />
        )}
      </div>
      {sheet}
    </div>
  );
}
