import { isInPlay } from '@floodlit/league/matches';
import { slotsOf } from '@floodlit/league/team';
import { useOpen } from '@/shared/football';
import { Screen } from '@/shared/frame';
import { Callout } from '@/shared/ui';
import type { DugoutViewProps } from '../dugoutScreen';
import { BenchSeats } from '../pitch/BenchSeats';
import { GapsWarning } from '../pitch/GapsWarning';
import { NoLineup } from '../pitch/NoLineup';
import { PitchHeading, SlotPitch } from '../pitch/SlotPitch';
import { inSquadOrder } from '../squadOrder';
import { TaskButton } from '../TaskButton';
import { ShareLineup } from './ShareLineup';

const TOO_LATE = 'The match kicked off before your changes were submitted.';

/** `wasEdited` if kick-off came while the builder held changes. */
export function LockedLineup({ match, dugout, frame, wasEdited }: DugoutViewProps & { wasEdited: boolean }) {
  const open = useOpen();
  const { lineup, players } = dugout;
  if (!lineup) {
    return (
      <Screen {...frame} footer={wasEdited && <Callout message={TOO_LATE} />}>
        <NoLineup />
      </Screen>
    );
  }

  const slots = slotsOf(lineup);
  function openStarter(slot: number) {
    const id = slots[slot];
    if (id) open.player(id);
  }
  const footer = (
    <>
      {wasEdited ? (
        <Callout message={`${TOO_LATE} The lineup shown here stands.`} />
      ) : (
        <Callout tone="yellow" icon="lock-closed-outline" message="The lineup locked at kick-off." />
      )}
      {isInPlay(match) && <TaskButton task="bench" match={match} />}
      {match.status === 'fulltime' && <TaskButton task="signoff" match={match} />}
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      <GapsWarning dugout={dugout} />
      <PitchHeading title="Starters" />
      <SlotPitch isLocked slots={slots} dugout={dugout} onPick={openStarter} />
      <BenchSeats
        dugout={dugout}
        players={inSquadOrder(players.filter(({ id }) => lineup.bench.includes(id)))}
        onPick={({ id }) => open.player(id)}
      />
      <ShareLineup match={match} dugout={dugout} />
    </Screen>
  );
}
