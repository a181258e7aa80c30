import { isOver, type Match } from '@floodlit/league/matches';
import { isOnMatchDay } from '@floodlit/league/replies';
import { banProblem, checkInOf, currentSquad, type Dugout } from '@floodlit/league/team';
import { and, eq } from 'drizzle-orm';
import { isAmong } from '../../platform/database/columns';
import { conflict, invalid, refuseIf } from '../../platform/http/refusal';
import type { Settings } from '../../platform/settings';
import type { MatchChange } from '../../records/matches/editing';
import type { StoredMatch } from '../../records/matches/reading';
import type { LeagueWriting } from '../../records/writing';
import { updateBench } from './bench';
import { readDugout } from './dugout';
import { ofSide } from './sides';
import { checkIns } from './tables';

function checkArrival(match: Match, dugout: Dugout, memberId: string) {
  if (isOver(match) || match.abandonedAt)
    throw conflict('wrong_status', 'This match has ended, so check-in is closed.');
  if (match.calledOff) throw conflict('called_off', `This match is ${match.calledOff.kind}.`);
  if (!currentSquad(dugout).some(({ id }) => id === memberId)) {
    throw invalid("You can check in only your own club's players.");
  }
}

export async function checkIn(
  writing: LeagueWriting,
  match: StoredMatch,
  dugout: Dugout,
  memberId: string,
): Promise<Dugout> {
  const { db, announce } = writing;
  refuseIf(banProblem(dugout, [memberId]));
  if (checkInOf(dugout, memberId)) return dugout;
  checkArrival(match, dugout, memberId);
  const arrival = { matchId: match.id, clubId: dugout.clubId, memberId, at: new Date().toISOString() };
  await db
    .insert(checkIns)
    .values(arrival)
    .onConflictDoUpdate({ target: [checkIns.matchId, checkIns.clubId, checkIns.memberId], set: arrival });
  announce('stale', { topics: ['team'], clubIds: [dugout.clubId] });
  return updateBench(writing, match, dugout, { ...dugout, checkIns: [...dugout.checkIns, arrival] });
}

export async function undoCheckIn(
  writing: LeagueWriting,
  match: StoredMatch,
  dugout: Dugout,
  memberId: string,
): Promise<Dugout> {
  const { db, announce } = writing;
  checkArrival(match, dugout, memberId);
  await db.delete(checkIns).where(and(ofSide(checkIns, dugout), eq(checkIns.memberId, memberId)));
  announce('stale', { topics: ['team'], clubIds: [dugout.clubId] });
  const others = dugout.checkIns.filter((arrival) => arrival.memberId !== memberId);
  return updateBench(writing, match, dugout, { ...dugout, checkIns: others });
}

/** Having come on one night says nothing of the night to which the match is moved. */
export const clearCheckInsWhenMoved =
  ({ TIME_ZONE }: Settings) =>
  async (changes: MatchChange[], writing: LeagueWriting) => {
    const moves = changes.filter(
      ({ before, after }) =>
        after.status === 'scheduled' && before.scheduledKickoff !== after.scheduledKickoff,
    );
    if (moves.length === 0) return;
    const { db, announce } = writing;
    const movedIds = moves.map(({ after }) => after.id);
    const sides = await db
      .selectDistinct({ matchId: checkIns.matchId, clubId: checkIns.clubId })
      .from(checkIns)
      .where(isAmong(checkIns.matchId, movedIds));
    for (const { before, after } of moves) {
      for (const { clubId } of sides.filter(({ matchId }) => matchId === after.id)) {
        if (isOnMatchDay(before.scheduledKickoff, after, TIME_ZONE)) continue;
        const dugout = await readDugout(db, after, clubId);
        await db.delete(checkIns).where(ofSide(checkIns, dugout));
        await updateBench(writing, after, dugout, { ...dugout, checkIns: [] });
        announce('stale', { topics: ['team'], clubIds: [clubId] });
      }
    }
  };
