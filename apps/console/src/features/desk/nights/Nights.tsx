import { dayLabel } from '@floodlit/league/calendar';
import { isOutstanding, isToBePlayed, type Match } from '@floodlit/league/matches';
import { groupBy } from 'es-toolkit';
import { Button, counted, TwoLines, useSheets } from '@/shared/ui';
import { useTimeZone } from '@/state';
import { MoveNightSheet, PostponeNightSheet } from './nightSheets';

/** For each day with several of these matches still to play, the buttons that postpone or move them together. */
export function Nights({ matches: listed }: { matches: Match[] }) {
  const timeZone = useTimeZone();
  const { sheet, open } = useSheets();
  const outstanding = listed.filter(isOutstanding);
  const days = groupBy(outstanding, ({ scheduledKickoff }) => dayLabel(scheduledKickoff, timeZone));

  function night([day, matches]: [string, Match[]]) {
    if (matches.length < 2) return null;
    const stillOn = matches.filter(isToBePlayed);
    return (
      <div
        key={day}
        role="group"
        aria-label={day}
        className="card flex flex-wrap items-center gap-3 p-3 pl-4 first:*:flex-[99_7rem]"
      >
        <TwoLines
          title={day}
          detail={`${counted(matches.length, 'match', 'matches')} ${stillOn.length > 0 ? 'to play' : 'postponed'}`}
        />
        <div className="flex gap-2 *:flex-auto max-sm:grow">
          {stillOn.length > 0 && (
            <Button
              small
              kind="secondary"
              onClick={() => open(PostponeNightSheet, { day, matches: stillOn })}
            >
              Postpone all
            </Button>
          )}
          <Button small kind="secondary" onClick={() => open(MoveNightSheet, { day, matches })}>
            Move all
          </Button>
        </div>
      </div>
    );
  }

  return (
    <>
      {Object.entries(days).map(night)}
      {sheet}
    </>
  );
}
