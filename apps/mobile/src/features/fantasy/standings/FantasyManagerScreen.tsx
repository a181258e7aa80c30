import { fantasyRoutes, type ManagerRow } from '@floodlit/league/fantasy';
import { Header } from '@/shared/frame';
import type { ScreenProps } from '@/shared/routing';
import { inLinkedSeason } from '@/shared/seasons';
import { InSeason, usePastSeason, useSeasonRead } from '@/state';
import { TeamPoints } from '../points/TeamPoints';

function TeamHeader({ team }: { team?: ManagerRow }) {
  const past = usePastSeason();
  return (
    <Header back compact title={team?.name ?? 'Fantasy team'} subtitle={team?.manager} aside={past?.name} />
  );
}

function FantasyManager({ route }: ScreenProps<'FantasyManager'>) {
  const { id, week } = route.params;
  const team = useSeasonRead(fantasyRoutes.season, { params: { id } }).data;
  const seasonId = usePastSeason()?.id ?? team?.seasonId;
  return (
    <InSeason id={seasonId}>
      <TeamPoints teamId={id} firstShown={Number(week)} header={<TeamHeader team={team} />} />
    </InSeason>
  );
}

export const FantasyManagerScreen = inLinkedSeason(FantasyManager);
