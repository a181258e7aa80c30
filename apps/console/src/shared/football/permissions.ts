import { permissionsOf } from '@floodlit/league/accounts';
import type { Match } from '@floodlit/league/matches';
import { scorerProblem } from '@floodlit/league/scorers';
import { useAdmin, useAtServerTime } from '@/state';

/** False for a scorer, who has only the desk. */
export const useRunsLeague = () => permissionsOf(useAdmin().admin).runLeague;

/** Why whoever is signed in can't record this match, or null. */
export function useScorerProblem(match: Match) {
  const { admin } = useAdmin();
  return useAtServerTime((now) => scorerProblem(admin, match, now));
}
