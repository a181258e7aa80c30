import type { Player } from '@floodlit/league/accounts';
import { deskRoutes } from '@floodlit/league/desk';
import { partition } from 'es-toolkit';
import { useRead, type Answer } from '@/state';

/** Whom a club's goal or card may name: those whom the match already names, who may have left since, and the rest. */
export function useSquad(matchId: string, clubId: string): Answer<Record<'named' | 'others', Player[]>> {
  const { data, error } = useRead(deskRoutes.squads, { params: { id: matchId } });
  if (!data) return { data, error };
  const squad = data.players.filter((player) => player.clubId === clubId && player.mayBeNamed);
  const [named, others] = partition(squad, ({ isNamed }) => isNamed);
  return { data: { named, others }, error };
}
