import { randomUUID } from 'node:crypto';
import type { Api } from '@floodlit/client/http';
import { clubRoutes } from '@floodlit/league/clubs';
import { deskRoutes, type EventEntry, type NewEvent, type StatusChange } from '@floodlit/league/desk';
import { matchRoutes, type CalledOff } from '@floodlit/league/matches';
import type { Duration } from 'date-fns';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { sub } from 'date-fns/sub';

export const ago = (duration: Duration) => sub(new Date(), duration).toISOString();

/** A free slot at the end of a week's night. */
export const lateIn = (matches: readonly { week: number; scheduledKickoff: string }[], week: number) =>
  addHours(
    max(matches.filter((match) => match.week === week).map((match) => match.scheduledKickoff)),
    1,
  ).toISOString();

export type Desk = Awaited<ReturnType<typeof openDesk>>;

/** What the admin can do to one match, through the server's own routes. */
export async function openDesk(call: Api['call'], id: string) {
  const params = { id };
  const snapshot = () => call(matchRoutes.one, { params });
  const [match, { lineups }] = await Promise.all([snapshot(), call(matchRoutes.lineups, { params })]);

  async function side(clubId: string) {
    const club = await call(clubRoutes.one, { params: { id: clubId } });
    const lineup = lineups.find((entered) => entered.clubId === clubId);
    return { ...club, starters: club.squad.filter((player) => lineup?.starters.includes(player.id) ?? true) };
  }
  const sides = { home: await side(match.homeId), away: await side(match.awayId) };

  async function record(body: NewEvent) {
    const eventId = randomUUID();
    await call(deskRoutes.recordEvent, { params: { id, eventId }, body });
    return eventId;
  }

  return {
    id,
    path: `/app/match/${id}`,
    ...sides,
    snapshot,
    record,
    /** By default, the side's first starter scores. */
    goal: (by: keyof typeof sides, details?: Partial<NewEvent>) =>
      record({ type: 'goal', clubId: sides[by].id, playerId: sides[by].starters[0]?.id, ...details }),
    correct: (eventId: string, body: Partial<EventEntry>) =>
      call(deskRoutes.correctEvent, { params: { id, eventId }, body }),
    remove: (eventId: string) => call(deskRoutes.deleteEvent, { params: { id, eventId } }),
    whistle: (status: StatusChange['status'], at?: string) =>
      call(deskRoutes.setStatus, { params, body: { status, at } }),
    stopPlay: (reason: string) =>
      call(deskRoutes.stopPlay, { params: { id, stoppageId: randomUUID() }, body: { reason } }),
    callOff: (kind: CalledOff['kind'], reason: string) =>
      call(deskRoutes.callOff, { params, body: { kind, reason } }),
    award: (homeGoals: number, awayGoals: number, reason = 'Fog') =>
      call(deskRoutes.award, { params, body: { homeGoals, awayGoals, reason } }),
    move: (scheduledKickoff: string) => call(deskRoutes.move, { params, body: { scheduledKickoff } }),
    /** Corrects the time of the kick-off. */
    kickedOff: (at: string) =>
      call(deskRoutes.correctWhistle, { params: { id, whistle: 'kickoff' }, body: { at } }),
  };
}
