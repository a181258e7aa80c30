import { dayAndTime, dayLabel } from '@floodlit/league/calendar';
import { isToBePlayed, type Match } from '@floodlit/league/matches';
import { scheduleRoutes } from '@floodlit/league/schedule';
import { useField } from 'formik';
import { IoCalendarOutline } from 'react-icons/io5';
import { FieldNote, FormSheet, SelectField, useEntry } from '@/shared/forms';
import { Effects } from '@/shared/ui';
import { save, useArenaName, useClubs, useSeasonMatches, useSides, useTimeZone } from '@/state';
import { FixtureLine } from './FixtureLine';

const inWeek = (matches: Match[], week: string) => matches.filter((match) => String(match.week) === week);

function OtherMatchField({ match, others }: { match: Match; others: Match[] }) {
  const arenaName = useArenaName();
  const timeZone = useTimeZone();
  const { clubOf } = useClubs();
  const { input, error } = useEntry('otherId');
  const [week] = useField<string>('week');
  const listed = inWeek(others, week.value);
  const chosen = listed.find(({ id }) => id === input.value);
  const moveOf = ({ homeId, awayId }: Match, to: Match) =>
    `${clubOf(homeId).name} v ${clubOf(awayId).name} moves to ${dayAndTime(to.scheduledKickoff, timeZone)}, ${arenaName(to.arena)}.`;
  return (
    <>
      <fieldset className="min-w-0">
        <legend className="mb-2 text-sm font-semibold">Swap with</legend>
        <div className="grid grid-cols-1 gap-2">
          {listed.map((other) => (
            <label key={other.id} className="option px-3 py-2 text-left">
              <input type="radio" {...input} value={other.id} checked={other === chosen} />
              <FixtureLine match={other} day={dayLabel(other.scheduledKickoff, timeZone, 'd MMM')} />
            </label>
          ))}
        </div>
        <FieldNote
          error={error && 'Choose a match.'}
          hint={listed.length === 0 ? 'No other match of this week is still to be played.' : undefined}
        />
      </fieldset>
      {chosen && <Effects of={[moveOf(match, chosen), moveOf(chosen, match)]} />}
    </>
  );
}

export function SwapSlotsSheet({ match, onClose }: { match: Match; onClose: () => void }) {
  const others = (useSeasonMatches().data ?? []).filter(
    (other) => other.id !== match.id && isToBePlayed(other),
  );
  return (
    <FormSheet
      title="Swap slots"
      detail={useSides(match).title}
      action="Swap"
      done="Slots swapped"
      schema={scheduleRoutes.swapSlots.body}
      initial={{ week: String(match.week), otherId: '' }}
      read={({ week, otherId }) => {
        const other = inWeek(others, week).find(({ id }) => id === otherId);
        return { ...other, otherId: other?.id };
      }}
      onSubmit={(body) =>
        save(scheduleRoutes.swapSlots, { params: { id: match.id }, body }, 'Swapping the slots')
      }
      onClose={onClose}
    >
      <SelectField
        name="week"
        label="Week"
        icon={IoCalendarOutline}
        options={Object.fromEntries([match, ...others].map(({ week }) => [week, `Week ${week}`]))}
      />
      <OtherMatchField match={match} others={others} />
    </FormSheet>
  );
}
