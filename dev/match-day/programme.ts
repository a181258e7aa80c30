import type { Api } from '@floodlit/client/http';
import { clubRoutes } from '@floodlit/league/clubs';
import { deskRoutes, findClashes, type StatusChange } from '@floodlit/league/desk';
import {
  involves,
  isInPlay,
  isToBePlayed,
  matchRoutes,
  type Arena,
  type Match,
} from '@floodlit/league/matches';

/** An arena's earliest fixture whose clubs are not busy in the other arena. */
export async function nextFixture(admin: Api, arena: Arena) {
  const { matches } = await admin.call(matchRoutes.list, { query: {} });
  const elsewhere = matches.filter((match) => isInPlay(match) && match.arena !== arena);
  const isFree = (clubId: string) => !elsewhere.some((match) => involves(match, clubId));
  return matches.find(
    (match) => match.arena === arena && isToBePlayed(match) && isFree(match.homeId) && isFree(match.awayId),
  );
}

/** Refused if someone else has moved the match on since it was read. */
export const blowWhistle = (admin: Api, match: Match, status: StatusChange['status'], at?: Date) =>
  admin.call(deskRoutes.setStatus, {
    params: { id: match.id },
    body: { status, from: match.status, at: at?.toISOString() },
  });

/** Kicks a fixture off at `at`. It is first moved there, unless it would clash with another that is still to come. */
export async function bringForward(admin: Api, fixture: Match, at: Date) {
  const { id } = fixture;
  const body = { scheduledKickoff: at.toISOString() };
  const { matches } = await admin.call(matchRoutes.list, { query: {} });
  const planned = matches.map((match) => (match.id === id ? { ...match, ...body } : match));
  if (findClashes(planned, new Set([id])).length === 0)
    await admin.call(deskRoutes.move, { params: { id }, body });
  return blowWhistle(admin, fixture, 'live', at);
}

export const squadOf = async (admin: Api, id: string) =>
  (await admin.call(clubRoutes.one, { params: { id } })).squad;
