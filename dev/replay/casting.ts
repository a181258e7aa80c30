import { randomUUID } from 'node:crypto';
import type { Api } from '@floodlit/client/http';
import { matchRoutes, playerClubOf, type Match } from '@floodlit/league/matches';
import { memoize, union } from 'es-toolkit';
import { squadOf } from '../match-day/programme';
import type { Recording } from './recordings';

/** A recording's events as this fixture's: each shirt becomes one player of the sample club. */
export async function castEvents(admin: Api, match: Match, recording: Recording) {
  const { lineups } = await admin.call(matchRoutes.lineups, { params: { id: match.id } });

  async function wearerOfShirt(clubId: string, team: string) {
    const { starters = [], bench = [] } = lineups.find((lineup) => lineup.clubId === clubId) ?? {};
    const squad = (await squadOf(admin, clubId)).map(({ id }) => id);
    // A lineup begins with its goalkeeper, who should be the last to score.
    const uncast = union([...starters.toReversed(), ...bench], squad);
    return memoize((shirt: number) => {
      const playerId = uncast.shift();
      if (playerId) return playerId;
      throw new Error(`No player is left for shirt ${shirt} of ${team}: a sample club has ${squad.length}.`);
    });
  }

  const home = await wearerOfShirt(match.homeId, recording.home);
  const away = await wearerOfShirt(match.awayId, recording.away);
  return recording.events.map(({ half, minute, type, side, shirt }) => {
    const clubId = side === 'home' ? match.homeId : match.awayId;
    const wearerOf = playerClubOf(match, { type, clubId }) === match.homeId ? home : away;
    return { id: randomUUID(), half, entry: { type, clubId, minute, playerId: wearerOf(shirt) } };
  });
}

export type CastEvent = Awaited<ReturnType<typeof castEvents>>[number];
