import { isOver, type Match } from '@floodlit/league/matches';
import { banProblem, checkInOf, currentSquad, type Dugout } from '@floodlit/league/team';
import { and, eq } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import { conflict, invalid, refuseIf } from '../../platform/http/refusal';
import { ofSide } from './sides';
import { checkIns } from './tables';

function checkArrival(match: Match, dugout: Dugout, memberId: string) {
  if (isOver(match) || match.abandonedAt)
    throw conflict('wrong_status', 'This match has ended, so check-in is closed.');
  if (!currentSquad(dugout).some(({ id }) => id === memberId)) {
    throw invalid("You can check in only your own club's players.");
  }
}

export async function checkIn(
  { db, announce }: Writing,
  match: Match,
  dugout: Dugout,
  memberId: string,
): Promise<Dugout> {
  refuseIf(banProblem(dugout, [memberId]));
  if (checkInOf(dugout, memberId)) return dugout;
  checkArrival(match, dugout, memberId);
  const arrival = { matchId: match.id, clubId: dugout.clubId, memberId, at: new Date().toISOString() };
  await db
    .insert(checkIns)
    .values(arrival)
    .onConflictDoUpdate({ target: [checkIns.matchId, checkIns.clubId, checkIns.memberId], set: arrival });
  announce('stale', { topics: ['team'], clubIds: [dugout.clubId] });
  return { ...dugout, checkIns: [...dugout.checkIns, arrival] };
}

export async function undoCheckIn(
  { db, announce }: Writing,
  match: Match,
  dugout: Dugout,
  memberId: string,
): Promise<Dugout> {
  checkArrival(match, dugout, memberId);
  await db.delete(checkIns).where(and(ofSide(checkIns, dugout), eq(checkIns.memberId, memberId)));
  announce('stale', { topics: ['team'], clubIds: [dugout.clubId] });
  return { ...dugout, checkIns: dugout.checkIns.filter((arrival) => arrival.memberId !== memberId) };
}
