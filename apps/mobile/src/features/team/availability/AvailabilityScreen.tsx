import { dayAndTime } from '@floodlit/league/calendar';
import { nameAmong, preparationOf, replyOf, type Dugout } from '@floodlit/league/team';
import { Screen } from '@/shared/frame';
import { LeaveGuard } from '@/shared/sheet/LeaveGuard';
import { Button, Card, Callout, SectionHeading, Skeleton, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { useLeague } from '@/state';
import { dugoutScreen, type DugoutViewProps } from '../dugoutScreen';
import { TaskButton } from '../TaskButton';
import { useScreenfulFirst } from '../useScreenfulFirst';
import { AvailabilityRow } from './AvailabilityRow';
import { Replies } from './Replies';
import { StateCounts } from './StateCounts';
import { useAvailabilityForm } from './useAvailabilityForm';
import { WomenCount } from './WomenCount';

const skeleton = (
  <>
    <Skeleton className="h-14 rounded-2xl" />
    <Skeleton className="h-6 w-24" />
    <RowsSkeleton />
  </>
);

function LastSaved({ availability, players }: Dugout) {
  const { timeZone } = useLeague();
  const [last] = [...availability].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  if (!last) return null;
  return (
    <Text role="status" variant="caption" tone="secondary" className="text-center">
      Saved by {nameAmong(players, last.updatedBy)} · {dayAndTime(last.updatedAt, timeZone)}
    </Text>
  );
}

function AvailabilityView({ match, dugout, frame }: DugoutViewProps) {
  const { rows, edit, ...form } = useAvailabilityForm({ match, dugout });
  const shown = useScreenfulFirst(rows);
  const unmarked = rows.filter(({ state }) => !state).map(({ player }) => player);
  const toConfirm = unmarked.filter(({ id }) => (replyOf(dugout, id) ?? 'in') === 'in');
  const isClosed = match.status === 'signed';
  const { lineup, hasEnoughPlayers } = preparationOf(match, dugout);
  const isLineupNext = match.status === 'scheduled' && hasEnoughPlayers && lineup !== 'submitted';

  const footer = isClosed ? (
    <Callout
      tone="secondary"
      icon="lock-closed-outline"
      message="This match is signed, so its availability is closed."
    />
  ) : (
    <>
      {form.failure && <Callout message={form.failure} />}
      {form.overtaken.length > 0 && <Callout tone="yellow" message={form.overtaken.join(' ')} />}
      {form.progress && (
        <Callout tone="yellow" icon="time-outline" message={`${form.progress}. It is kept on this phone.`} />
      )}
      {!form.progress && !form.isChanged && !form.busy && <LastSaved {...dugout} />}
      <Button
        label="Save availability"
        busy={form.busy && !form.isChanged}
        disabled={!form.isChanged && !form.busy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen {...frame} footer={footer}>
      <StateCounts rows={rows} />
      <WomenCount rows={rows} dugout={dugout} />
      <Replies match={match} dugout={dugout} toFill={form.toFill} onFill={form.fill} />
      <SectionHeading title="Squad" aside={`${rows.length - unmarked.length} of ${rows.length} marked`} />
      <Card>
        {shown.map((row, index) => (
          <AvailabilityRow
            key={row.player.id}
            match={match}
            dugout={dugout}
            row={row}
            divided={index > 0}
            isClosed={isClosed}
            onEdit={(change) => edit([{ player: row.player, ...change }])}
          />
        ))}
      </Card>
      {toConfirm.length > 0 && !isClosed && (
        <Button
          kind="secondary"
          icon="checkmark-done-outline"
          label={toConfirm.length === rows.length ? 'Confirm everyone' : 'Confirm the rest'}
          onPress={() => edit(toConfirm.map((player) => ({ player, state: 'confirmed' })))}
        />
      )}
      {isLineupNext && !form.isChanged && <TaskButton kind="secondary" task="lineup" match={match} />}
      <LeaveGuard
        when={form.isChanged}
        message="The availability and notes that you changed haven't been saved."
      />
    </Screen>
  );
}

export const AvailabilityScreen = dugoutScreen('Availability', skeleton, AvailabilityView);
