import { deskRoutes, FixtureEntry } from '@floodlit/league/desk';
import { currentWeek, weeksOf } from '@floodlit/league/table';
import { IoAdd, IoShieldOutline } from 'react-icons/io5';
import { useSearchParams } from 'wouter';
import {
  ArenaField,
  clubChoices,
  FormSheet,
  NumberField,
  SelectField,
  TimeField,
  typedNumber,
  useLeagueTime,
  useRecordId,
} from '@/shared/forms';
import { Button, useSheets } from '@/shared/ui';
import { feed, save, useSeason, useSeasonMatches, useTimeZone } from '@/state';
import { usePlayingClubs } from './clubs';

function AddMatchSheet({ onClose }: { onClose: () => void }) {
  const id = useRecordId();
  const { query } = useSeason();
  const timeZone = useTimeZone();
  const { toInstant } = useLeagueTime();
  const club = { icon: IoShieldOutline, ...clubChoices(usePlayingClubs()) };
  const [search, setSearch] = useSearchParams();
  const weeks = weeksOf(useSeasonMatches().data ?? []);
  const shownWeek = search.get('week') ?? currentWeek(weeks, feed.clock.now(), timeZone)?.week ?? 1;

  async function add(body: FixtureEntry) {
    await save(deskRoutes.add, { params: { id }, query, body }, 'The new match');
    setSearch({ week: String(body.week) }, { replace: true });
  }
  return (
    <FormSheet
      title="Add a match"
      action="Add match"
      done="Match added"
      schema={FixtureEntry}
      initial={{ homeId: '', awayId: '', scheduledKickoff: '', arena: 'A', week: String(shownWeek) }}
      read={({ scheduledKickoff, week, ...others }) => ({
        ...others,
        scheduledKickoff: toInstant(scheduledKickoff),
        week: typedNumber(week),
      })}
      onSubmit={add}
      onClose={onClose}
    >
      <SelectField name="homeId" label="Home" {...club} />
      <SelectField name="awayId" label="Away" {...club} errorText="Choose a club other than the home one." />
      <TimeField name="scheduledKickoff" label="Kick-off" />
      <ArenaField />
      <NumberField name="week" label="Week" />
    </FormSheet>
  );
}

/** For the Matches page, which then shows the new match's week. */
export function AddMatchButton() {
  const { sheet, open } = useSheets();
  if (useSeason().state === 'closed') return null;
  return (
    <>
      <Button
        small
        icon={IoAdd}
        aria-label="Add a match"
        className="pr-4"
        onClick={() => open(AddMatchSheet, {})}
      >
        Add
      </Button>
      {sheet}
    </>
  );
}
