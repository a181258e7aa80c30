import { randomUUID } from 'node:crypto';
import type { Api } from '@floodlit/client/http';
import { matchRoutes } from '@floodlit/league/matches';
import { teamRoutes, type AvailabilityState, type Decision } from '@floodlit/league/team';

type Someone = { id: string };

export const idsOf = (players: Someone[]) => players.map(({ id }) => id);

/** What a captain can do for one match, through the server's own routes. */
export function touchlineAt(call: Api['call'], id: string) {
  const params = { id };

  async function decide(decision: Decision, reason?: string) {
    const { homeGoals, awayGoals } = await call(matchRoutes.one, { params });
    return call(teamRoutes.signOff, { params, body: { decision, reason, homeGoals, awayGoals } });
  }

  return {
    params,
    dugout: () => call(teamRoutes.dugout, { params }),
    mark: (players: Someone[], state: AvailabilityState, note?: string) =>
      call(teamRoutes.saveAvailability, {
        params,
        body: { players: players.map((player) => ({ memberId: player.id, state, note })) },
      }),
    submit: (starters: Someone[], bench: Someone[] = [], version?: number) =>
      call(teamRoutes.submitLineup, {
        params,
        body: { starters: idsOf(starters), bench: idsOf(bench), version },
      }),
    checkIn: (player: Someone) => call(teamRoutes.checkIn, { params: { id, memberId: player.id } }),
    swap: (off: Someone, on: Someone, subId: string = randomUUID(), minute?: number) =>
      call(teamRoutes.swap, { params: { id, subId }, body: { offId: off.id, onId: on.id, minute } }),
    undo: (subId: string) => call(teamRoutes.undoSwap, { params: { id, subId } }),
    confirm: () => decide('confirmed'),
    dispute: (reason?: string) => decide('disputed', reason),
  };
}
