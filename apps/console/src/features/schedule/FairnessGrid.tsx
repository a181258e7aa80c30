import { Arena } from '@floodlit/league/matches';
import { fairnessOf, type PlannedMatch, type ScheduleEntry } from '@floodlit/league/schedule';
import { clsx } from 'clsx';
import { mean } from 'es-toolkit';
import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import { Crest } from '@/shared/football';
import { counted, Callout, Section } from '@/shared/ui';
import { useClubs, useTimeZone } from '@/state';
import { usePlayingClubs } from './clubs';

const LOOKS = {
  'Even share': 'bg-lime/13 text-lime',
  'More or fewer': 'bg-yellow/13 text-yellow underline decoration-dotted',
  'Asked to avoid': 'text-cyan ring-1 ring-inset ring-cyan',
};

/** How often each club has each kick-off time, each arena and a home match. */
export function FairnessGrid({ matches, entry }: { matches: PlannedMatch[]; entry: ScheduleEntry }) {
  const { clubOf } = useClubs();
  const clubIds = usePlayingClubs().map(({ id }) => id);
  const times = [...entry.times].sort();
  const rows = fairnessOf(matches, { clubIds, times, timeZone: useTimeZone() }).map((share) => {
    const cells = times.map((time, index) => ({
      time,
      count: share.byTime[index] ?? 0,
      isAvoided: entry.avoid.some((wish) => wish.clubId === share.clubId && wish.time === time),
    }));
    const even = mean(cells.filter(({ isAvoided }) => !isAvoided).map(({ count }) => count));
    return { ...share, club: clubOf(share.clubId), cells, even };
  });
  const unmet = rows.flatMap(({ club, cells }) =>
    cells
      .filter(({ isAvoided, count }) => isAvoided && count > 0)
      .map(({ time, count }) => `${club.name} has ${counted(count, 'match', 'matches')} at ${time}.`),
  );

  return (
    <Section title="Fairness" detail="Matches by time and arena">
      {unmet.length > 0 ? (
        <Callout tone="yellow">
          Not every wish fits. {unmet.join(' ')} Shuffle, or add a kick-off time.
        </Callout>
      ) : (
        entry.avoid.length > 0 && (
          <Callout tone="green" icon={IoCheckmarkCircleOutline}>
            Every wish is met.
          </Callout>
        )
      )}
      <div role="group" aria-label="Fairness grid" tabIndex={0} className="card overflow-x-auto pb-2">
        <table className="w-full whitespace-nowrap text-center text-sm tabular-nums">
          <thead className="text-xs text-secondary">
            <tr className="*:px-1 *:py-3 *:font-semibold">
              <th scope="col" className="sticky left-0 bg-card !pl-3 text-left">
                Club
              </th>
              {[...times, ...Arena.options, 'Home'].map((heading) => (
                <th key={heading} scope="col" className="last:pr-2">
                  {heading}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map(({ club, cells, even, byArena, home }) => (
              <tr key={club.id}>
                <th
                  scope="row"
                  aria-label={club.name}
                  className="sticky left-0 bg-card pl-3 pr-1 font-semibold"
                >
                  <span className="flex items-center gap-2">
                    <Crest club={club} size={20} />
                    <span className="sm:hidden">{club.shortName}</span>
                    <span className="hidden max-w-40 truncate sm:block">{club.name}</span>
                  </span>
                </th>
                {cells.map(({ time, count, isAvoided }) => (
                  <td key={time} className="p-0.5">
                    <span
                      className={clsx(
                        'block rounded-md py-1 font-bold',
                        LOOKS[
                          isAvoided
                            ? 'Asked to avoid'
                            : Math.abs(count - even) < 1
                              ? 'Even share'
                              : 'More or fewer'
                        ],
                      )}
                    >
                      {count}
                    </span>
                  </td>
                ))}
                {[...byArena, home].map((count, index) => (
                  <td key={index} className="px-1 text-secondary">
                    {count}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      <p className="flex flex-wrap gap-2 text-xs font-semibold">
        {Object.entries(LOOKS).map(([meaning, look]) => (
          <span key={meaning} className={clsx('rounded-md px-2 py-1', look)}>
            {meaning}
          </span>
        ))}
      </p>
    </Section>
  );
}
