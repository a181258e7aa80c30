import type { Player } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { matchRoutes } from '@floodlit/league/matches';
import { together, useAnswer, type Answer } from '@/state';

/** Who may have played for a club in a match: those on its team sheet, who may have left since, and the rest. */
export function useSquad(matchId: string, clubId: string): Answer<Record<'named' | 'others', Player[]>> {
  const { data, error } = together(
    useAnswer(clubRoutes.one, { params: { id: clubId } }),
    useAnswer(matchRoutes.lineups, { params: { id: matchId } }),
  );
  if (!data) return { data, error };
  const lineup = data.lineups.find((entered) => entered.clubId === clubId);
  const cameOn = data.substitutions.filter(({ lineupId }) => lineupId === lineup?.id).map(({ onId }) => onId);
  const ids = new Set(lineup && [...lineup.starters, ...lineup.bench, ...cameOn]);
  return {
    data: {
      named: data.players.filter(({ id }) => ids.has(id)),
      others: data.squad.filter(({ id }) => !ids.has(id)),
    },
    error,
  };
}
