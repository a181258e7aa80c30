import { Header, Screen } from '@/shared/frame';
import { EmptyState, QueryView } from '@/shared/ui';
import { useOwnGame } from '../data/game';
import { PitchSkeleton } from '../parts/PitchSkeleton';
import { SquadBuilder } from './SquadBuilder';

/** Where a newcomer picks a team, and a manager stages transfers. */
export function FantasyTransfersScreen() {
  const game = useOwnGame();
  if (game.data?.deadline) return <SquadBuilder team={game.data.team} week={game.data.deadline.week} />;
  return (
    <Screen header={<Header back compact title="Transfers" />}>
      <QueryView query={game} skeleton={<PitchSkeleton />}>
        {() => (
          <EmptyState
            icon="flag-outline"
            title="Transfers have closed"
            message="The season's last deadline has passed."
          />
        )}
      </QueryView>
    </Screen>
  );
}
