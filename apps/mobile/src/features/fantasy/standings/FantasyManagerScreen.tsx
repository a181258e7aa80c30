import { fantasyRoutes } from '@floodlit/league/fantasy';
import { Header } from '@/shared/frame';
import type { ScreenProps } from '@/shared/routing';
import { useRead } from '@/state';
import { TeamPoints } from '../points/TeamPoints';

export function FantasyManagerScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'FantasyManager'>) {
  const team = useRead(fantasyRoutes.season, { params: { id } }).data;
  return (
    <TeamPoints
      teamId={id}
      header={<Header back compact title={team?.name ?? 'Fantasy team'} subtitle={team?.manager} />}
    />
  );
}
