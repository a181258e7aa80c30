import { useAction } from '@floodlit/hooks/writes';
import { lineupProblem } from '@floodlit/league/team';
import { Screen } from '@/shared/frame';
import { SaveStatus } from '@/shared/SaveStatus';
import { LeaveGuard } from '@/shared/sheet/LeaveGuard';
import { Button, Callout } from '@/shared/ui';
import { dugoutScreen, type DugoutViewProps } from '../dugoutScreen';
import { Arrivals } from '../pitch/Arrivals';
import { BenchSeats } from '../pitch/BenchSeats';
import { QuotaBar } from '../pitch/QuotaBar';
import { PitchHeading, pitchSkeleton, SlotPitch } from '../pitch/SlotPitch';
import { inSquadOrder } from '../squadOrder';
import { submitLineup } from '../touchlineWrites';
import { LineupWarnings } from './LineupWarnings';
import { LockedLineup } from './LockedLineup';
import { ShareLineup } from './ShareLineup';
import { holdsSelection, useLineupDraft } from './useLineupDraft';

function OpenLineup({
  match,
  dugout,
  frame,
  draft,
}: DugoutViewProps & { draft: ReturnType<typeof useLineupDraft> }) {
  const { slots, eligible, selection, picked } = draft;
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
      <SaveStatus failure={submit.failure} />
      {draft.wasOvertaken && !submit.failure && (
        <Callout tone="yellow" message="This newer lineup was just submitted from another phone." />
      )}
      <QuotaBar onPitch={slots} dugout={dugout} />
      {holdsSelection(dugout, selection) && !problem ? (
        <>
          <Callout
            tone="lime"
            icon="checkmark-done-outline"
            message="Lineup submitted. You can change it until kick-off."
          />
          <ShareLineup match={match} dugout={dugout} />
        </>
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
      <LineupWarnings match={match} dugout={dugout} starters={selection.starters} />
      <PitchHeading title={`Starters ${selection.starters.length}/${slots.length}`} />
      <SlotPitch slots={slots} dugout={dugout} picked={picked.slot} onPick={onTap(draft.pickSlot)} />
      <BenchSeats
        dugout={dugout}
        players={inSquadOrder(eligible.filter(({ id }) => selection.bench.includes(id)))}
        hint={slots.includes(null) ? 'Tap a player to fill a gap' : 'Tap two players to swap'}
        pickedId={picked.benchId}
        onPick={onTap(draft.pickSubstitute)}
      />
      <Arrivals match={match} dugout={dugout} />
      <LeaveGuard when={draft.isEdited} message="This lineup hasn't been submitted." />
    </Screen>
  );
}

function LineupView(props: DugoutViewProps) {
  // Held here, so that it outlasts a kick-off, which may yet be undone.
  const draft = useLineupDraft(props.dugout);
  return props.match.status === 'scheduled' ? (
    <OpenLineup {...props} draft={draft} />
  ) : (
    <LockedLineup {...props} wasEdited={draft.isEdited} />
  );
}

export const LineupBuilderScreen = dugoutScreen('Lineup Builder', pitchSkeleton, LineupView);
