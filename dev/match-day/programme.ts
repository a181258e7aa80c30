import type { Api } from '@floodlit/client/http';
import { clubRoutes } from '@floodlit/league/clubs';
import { deskRoutes, type StatusChange } from '@floodlit/league/desk';
import { involves, isInPlay, matchRoutes, type Arena, type Match } from '@floodlit/league/matches';

/** An arena's earliest fixture whose clubs are not busy in the other arena. */
export async function nextFixture(admin: Api, arena: Arena) {
  const { matches } = await admin.call(matchRoutes.list, { query: {} });
  const elsewhere = matches.filter((match) => isInPlay(match) && match.arena !== arena);
  const isFree = (clubId: string) => !elsewhere.some((match) => involves(match, clubId));
  return matches.find(
    (match) =>
      match.arena === arena && match.status === 'scheduled' && isFree(match.homeId) && isFree(match.awayId),
  );
}

/** Refused if someone else has moved the match on since it was read. */
export const blowWhistle = (admin: Api, match: Match, status: StatusChange['status'], at?: Date) =>
  admin.call(deskRoutes.setStatus, {
    params: { id: match.id },
    body: { status, from: match.status, at: at?.toISOString() },
  });

/** Moves a fixture to `at` and kicks it off then, so that the programme tells when it was played. */
export async function bringForward(admin: Api, { id }: Match, at: Date) {
  const moved = await admin.call(deskRoutes.move, {
    params: { id },
    body: { scheduledKickoff: at.toISOString() },
  });
  return blowWhistle(admin, moved, 'live', at);
}

export const squadOf = async (admin: Api, id: string) =>
  (await admin.call(clubRoutes.one, { params: { id } })).squad;
