import { dayLabel } from '@floodlit/league/calendar';
import type { Match } from '@floodlit/league/matches';
import { currentWeek, weeksOf } from '@floodlit/league/table';
import { IoCalendarOutline, IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { useSearchParams } from 'wouter';
import { ArenaLists, MatchList } from '@/shared/football';
import { Select } from '@/shared/forms';
import { Empty, IconButton, Loaded, Page } from '@/shared/ui';
import { feed, useSeason, useSeasonMatches, useTimeZone } from '@/state';
import { ImportLink } from '@/features/import';
import { AddMatchButton, GenerateLink } from '@/features/schedule';
import { Nights } from './nights/Nights';

function Weeks({ season }: { season: Match[] }) {
  const timeZone = useTimeZone();
  const isClosed = useSeason().state === 'closed';
  const [search, setSearch] = useSearchParams();
  const weeks = weeksOf(season);
  const shown =
    weeks.find(({ week }) => String(week) === search.get('week')) ??
    currentWeek(weeks, feed.clock.now(), timeZone);
  if (!shown) {
    return (
      <Empty
        icon={IoCalendarOutline}
        title="No fixtures yet"
        action={
          <>
            <GenerateLink />
            <ImportLink kind="fixtures" look="secondary" />
          </>
        }
      >
        Generate the season’s programme or import it, and every match will be listed here.
      </Empty>
    );
  }

  const show = (week?: number | string) => setSearch({ week: String(week) }, { replace: true });
  const [before, after] = [-1, 1].map((step) => weeks[weeks.indexOf(shown) + step]?.week);
  const options = Object.fromEntries(
    weeks.map(({ week, date }) => [week, `Week ${week} · ${dayLabel(date, timeZone, 'd MMM')}`]),
  );
  return (
    <>
      <div className="-mx-2 flex items-center gap-1 md:max-w-sm">
        <IconButton
          data-repeats
          icon={IoChevronBack}
          label="Previous week"
          disabled={!before}
          onClick={() => show(before)}
        />
        <div className="well flex-1 font-semibold">
          <Select
            aria-label="Week"
            options={options}
            value={shown.week}
            onChange={({ target }) => show(target.value)}
          />
        </div>
        <IconButton
          data-repeats
          icon={IoChevronForward}
          label="Next week"
          disabled={!after}
          onClick={() => show(after)}
        />
      </div>
      {!isClosed && <Nights matches={shown.matches} />}
      <div className="grid grid-cols-1 gap-6 md:grid-cols-2">
        <ArenaLists matches={shown.matches} />
        <MatchList title="Moved to another week" matches={shown.movedAway} />
      </div>
      <GenerateLink />
    </>
  );
}

export function MatchesPage() {
  const { name, state } = useSeason();
  const back = state === 'current' ? undefined : { href: '/league', label: name };
  return (
    <Page title="Matches" detail={`Season ${name}`} back={back} action={<AddMatchButton />} wide>
      <Loaded answer={useSeasonMatches()}>{(season) => <Weeks season={season} />}</Loaded>
    </Page>
  );
}
