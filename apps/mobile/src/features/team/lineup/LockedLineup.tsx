import { isInPlay } from '@floodlit/league/matches';
import { slotsOf } from '@floodlit/league/team';
import { Screen } from '@/shared/frame';
import { Notice } from '@/shared/ui';
import type { DugoutViewProps } from '../dugoutScreen';
import { BenchSeats } from '../pitch/BenchSeats';
import { NoLineup } from '../pitch/NoLineup';
import { SlotPitch } from '../pitch/SlotPitch';
import { TaskButton } from '../TaskButton';

export function LockedLineup({ match, dugout, frame }: DugoutViewProps) {
  const { lineup, players } = dugout;
  const footer = lineup && (
    <>
      <Notice tone="yellow" icon="lock-closed-outline" message="The lineup locked at kick-off." />
      {isInPlay(match) && <TaskButton task="bench" match={match} />}
      {match.status === 'fulltime' && <TaskButton task="signoff" match={match} />}
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      {lineup ? (
        <>
          <SlotPitch title="Starters" isLocked slots={slotsOf(lineup)} players={players} />
          <BenchSeats dugout={dugout} players={players.filter(({ id }) => lineup.bench.includes(id))} />
        </>
      ) : (
        <NoLineup />
      )}
    </Screen>
  );
}
