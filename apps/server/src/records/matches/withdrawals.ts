import type { Seen } from '@floodlit/league/api';
import type { Club, Withdrawal } from '@floodlit/league/clubs';
import { walkoverScore } from '@floodlit/league/desk';
import { involves, isOutstanding, opponentOf, type Match } from '@floodlit/league/matches';
import { and, eq, type SQL } from 'drizzle-orm';
import { conflict, refuseIfChanged } from '../../platform/http/refusal';
import { saveClubs } from '../clubs/editing';
import { readClub, readClubs } from '../clubs/reading';
import type { MatchChange, MatchPatch } from './editing';
import { restoreFixtures, UNPLAYED } from './fixtures';
import { playedBy, lockMatches } from './reading';
import { matches } from './tables';
import type { SeasonRow } from '../seasons/tables';
import type { LeagueWriting } from '../writing';

const withdrawnFrom = (match: Match, clubs: Club[]) =>
  clubs.filter(({ id, withdrawal }) => withdrawal && involves(match, id));

/** What its clubs' withdrawals make of an unplayed match, if either has withdrawn. */
function outcomeOf(match: Match, clubs: Club[], now: string): MatchPatch | undefined {
  const [gone, alsoGone] = withdrawnFrom(match, clubs);
  if (!gone) return undefined;
  const reason = alsoGone ? 'Both clubs withdrew' : `${gone.name} withdrew`;
  if (alsoGone || gone.withdrawal === 'void')
    return { ...UNPLAYED, calledOff: { kind: 'cancelled', reason } };
  return {
    ...walkoverScore(match, opponentOf(match, gone.id)),
    status: 'signed',
    calledOff: null,
    awardReason: reason,
    awardedAt: match.awardedAt ?? now,
  };
}

/** Withdraws a club, or with null puts it back. A match that has kicked off is finished and signed as usual. */
export async function setWithdrawal(
  writing: LeagueWriting,
  season: SeasonRow,
  id: string,
  form: { withdrawal: Withdrawal | null; seen?: Seen },
) {
  const { db } = writing;
  const before = await readClub(db, season.id, id);
  refuseIfChanged(before, form);
  if (before.withdrawal === form.withdrawal) return before;
  const club = { ...before, withdrawal: form.withdrawal };
  await saveClubs(writing, season.id, [club]);

  await applyWithdrawals(writing, season, playedBy([id]));
  return club;
}

/** Awards, cancels or restores the unplayed matches that pass `filter`, as their clubs' withdrawals require. */
export async function applyWithdrawals(writing: LeagueWriting, season: SeasonRow, filter: SQL | undefined) {
  const { db } = writing;
  const clubs = await readClubs(db, season.id);
  const isTheirs = and(eq(matches.seasonId, season.id), filter);
  const theirs = await lockMatches(db, isTheirs);
  const marks = await db
    .select({ id: matches.id, was: matches.beforeWithdrawal })
    .from(matches)
    .where(isTheirs);
  const now = new Date().toISOString();
  const edits = theirs.flatMap((match) => {
    const isOpen = isOutstanding(match);
    const was = marks.find((mark) => mark.id === match.id)?.was ?? (isOpen && { calledOff: match.calledOff });
    if (!was) return [];
    const outcome = outcomeOf(match, clubs, now);
    return {
      before: match,
      patch: outcome ? { ...outcome, beforeWithdrawal: was } : { ...UNPLAYED, ...was },
    };
  });
  await restoreFixtures(writing, season, { edits });
}

/** Undoing a kick-off would give a withdrawn club an unplayed match that is neither awarded nor cancelled. */
export async function refuseUndoAfterWithdrawal({ before, after }: MatchChange, { db }: LeagueWriting) {
  if (!before.actualKickoff || after.actualKickoff) return;
  const [gone] = withdrawnFrom(after, await readClubs(db, after.seasonId));
  if (gone)
    throw conflict('withdrawn', `${gone.name} has withdrawn. Undo that before undoing this kick-off.`);
}
