import { lineupProblem } from '@floodlit/league/team';
import { Screen } from '@/shared/frame';
import { SaveNotice } from '@/shared/SaveNotice';
import { LeaveGuard } from '@/shared/sheet/LeaveGuard';
import { Button, Notice } from '@/shared/ui';
import { useAction } from '@/shared/useAction';
import { dugoutScreen, type DugoutViewProps } from '../dugoutScreen';
import { Arrivals } from '../pitch/Arrivals';
import { BenchSeats } from '../pitch/BenchSeats';
import { QuotaBar } from '../pitch/QuotaBar';
import { pitchSkeleton, SlotPitch } from '../pitch/SlotPitch';
import { submitLineup } from '../touchlineWrites';
import { LineupNotices } from './LineupNotices';
import { LockedLineup } from './LockedLineup';
import { holdsSelection, useLineupDraft } from './useLineupDraft';

function OpenLineup({ match, dugout, frame }: DugoutViewProps) {
  const { slots, eligible, selection, picked, ...draft } = useLineupDraft(dugout);
  const problem = lineupProblem(selection, eligible, dugout.rules);

  const submit = useAction(async () => {
    if (problem) throw new Error(problem.message);
    await submitLineup(match.id, selection);
  });

  function onTap<Target>(pick: (target: Target) => void) {
    if (submit.busy) return undefined;
    return (target: Target) => {
      submit.reset();
      pick(target);
    };
  }

  const footer = (
    <>
      <SaveNotice failure={submit.failure} />
      {draft.wasOvertaken && !submit.failure && (
        <Notice tone="yellow" message="This newer lineup was just submitted from another phone." />
      )}
      <QuotaBar onPitch={slots} dugout={dugout} />
      {holdsSelection(dugout, selection) && !problem ? (
        <Notice
          tone="lime"
          icon="checkmark-done-outline"
          message="Lineup submitted. You can change it until kick-off."
        />
      ) : (
        <Button
          label="Submit lineup"
          kind={problem ? 'secondary' : 'primary'}
          icon={problem ? 'lock-closed-outline' : undefined}
          busy={submit.busy}
          onPress={submit.run}
        />
      )}
    </>
  );

  return (
    <Screen {...frame} footer={footer}>
      <LineupNotices match={match} dugout={dugout} />
      <SlotPitch
        title={`Starters ${selection.starters.length}/${slots.length}`}
        slots={slots}
        players={dugout.players}
        picked={picked.slot}
        onPick={onTap(draft.pickSlot)}
      />
      <BenchSeats
        dugout={dugout}
        players={eligible.filter(({ id }) => selection.bench.includes(id))}
        hint={slots.includes(null) ? 'Tap a player to fill a gap' : 'Tap two players to swap'}
        pickedId={picked.benchId}
        onPick={onTap(draft.pickSubstitute)}
      />
      <Arrivals dugout={dugout} presentIds={eligible.map(({ id }) => id)} />
      <LeaveGuard when={draft.isEdited} message="This lineup hasn't been submitted." />
    </Screen>
  );
}

function LineupView(props: DugoutViewProps) {
  return props.match.status === 'scheduled' ? <OpenLineup {...props} /> : <LockedLineup {...props} />;
}

export const LineupBuilderScreen = dugoutScreen('Lineup Builder', pitchSkeleton, LineupView);
