import { timeLabel } from '@floodlit/league/calendar';
import type { PlannedMatch } from '@floodlit/league/schedule';
import { Crest } from '@/shared/football';
import { useArenaName, useSides, useTimeZone } from '@/state';

/** A match's time, clubs and arena, to go inside a row. */
export function FixtureLine({ match, day }: { match: PlannedMatch; day?: string }) {
  const arenaName = useArenaName();
  const { home, away } = useSides(match);
  const time = timeLabel(match.scheduledKickoff, useTimeZone());
  return (
    <>
      <span className="min-w-11 shrink-0 text-sm font-bold tabular-nums">{time}</span>
      <span className="flex min-w-0 flex-1 flex-wrap items-center gap-x-2 gap-y-1">
        <span className="grid grow basis-[8rem] grid-cols-1 gap-0.5 text-sm font-semibold text-white">
          {[home, away].map((club) => (
            <span key={club.id} className="flex items-center gap-2">
              <Crest club={club} size={20} />
              <span className="truncate">{club.name}</span>
            </span>
          ))}
        </span>
        <span className="grid text-left text-xs font-normal text-secondary">
          {day && <span>{day}</span>}
          <span>{arenaName(match.arena)}</span>
        </span>
      </span>
    </>
  );
}
