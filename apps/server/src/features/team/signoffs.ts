import type { Member } from '@floodlit/league/accounts';
import {
  signoffOf,
  signoffProblem,
  stageAfter,
  voidsSignatures,
  type OpenResult,
  type ResultSignoff,
  type Verdict,
} from '@floodlit/league/team';
import { and, eq, getTableColumns, inArray, isNull, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { members } from '../../records/members/tables';
import type { Writing } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Database } from '../../platform/database/store';
import type { MatchChange } from '../../records/matches/editing';
import { selectMatches, THIS_SEASON, type StoredMatch } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { audit } from '../../records/history/audit';
import { aboutMatch } from '../../records/matches/auditing';
import type { LeagueWriting } from '../../records/writing';
import { conflict, refuseIf } from '../../platform/http/refusal';
import { addNotes } from './notes';
import { withdrawRequestsToSign } from './notices/duties';
import { ownClubIn, tellCaptainsAndAdmins } from './sides';
import { signoffs } from './tables';

export const readSignoffs = prepared((db, matchIds: Given<string[]>) =>
  db
    .select({ ...getTableColumns(signoffs), signedByName: members.name })
    .from(signoffs)
    .innerJoin(members, eq(members.id, signoffs.signedBy))
    .where(isAmong(signoffs.matchId, matchIds))
    .orderBy(signoffs.at, signoffs.clubId),
);

/** A club learns that the other disputes, but not why. */
export const asSeenBy = (clubId: string, rows: ResultSignoff[]) =>
  rows.map((row) => (row.clubId === clubId ? row : { ...row, reason: null }));

export async function readOpenResults(db: Database, filter?: SQL): Promise<OpenResult[]> {
  const open = await selectMatches(
    db,
    and(THIS_SEASON, inArray(matches.status, ['fulltime', 'disputed']), isNull(matches.calledOff), filter),
  );
  const rows = await readSignoffs(
    db,
    open.map(({ id }) => id),
  );
  return open.map((match) => ({ match, signoffs: rows.filter(({ matchId }) => matchId === match.id) }));
}

export async function signOff(writing: LeagueWriting, match: StoredMatch, captain: Member, verdict: Verdict) {
  const { db } = writing;
  const clubId = ownClubIn(match, captain);
  const earlier = await readSignoffs(db, [match.id]);
  const own = signoffOf(earlier, clubId);
  refuseIf(signoffProblem(match, verdict, own?.decision));
  if (earlier.some((signoff) => signoff.signedBy === captain.id && signoff.clubId !== clubId)) {
    throw conflict(
      'signed_for_other_club',
      'You signed this match for the other club, so someone else must sign for this one.',
    );
  }
  const { decision } = verdict;
  const reason = decision === 'disputed' ? verdict.reason : null;
  const signature = { decision, reason, signedBy: captain.id, at: new Date().toISOString() };
  await db
    .insert(signoffs)
    .values({ ...signature, matchId: match.id, clubId })
    .onConflictDoUpdate({ target: [signoffs.matchId, signoffs.clubId], set: signature });
  if (decision === 'confirmed')
    await addNotes(db, { matchId: match.id, clubId }, captain, [{ memberId: null, note: verdict.reason }]);
  if (!own) await withdrawRequestsToSign(writing, match, clubId);
  // The history keeps a dispute's reason, which settling it would otherwise lose.
  const fields = {
    before: own && { clubId, decision: own.decision },
    after: { clubId, decision, ...(reason && { reason }) },
  };
  await audit(writing, [{ ...aboutMatch(match), item: 'signoff', identifiedBy: ['clubId'], ...fields }]);
  await tellCaptainsAndAdmins(writing, [match.homeId, match.awayId]);
  const status = stageAfter(await readSignoffs(db, [match.id]));
  // A new status is announced as a change to `fixtures`, which all who follow `signoffs` follow too.
  if (status !== match.status) return { status };
  writing.announce('stale', { topics: ['signoffs'], news: { about: 'match', id: match.id } });
  return null;
}

/** The matches, as they now are, whose signatures these changes void. */
export const withVoidSignatures = (changes: MatchChange[]) =>
  changes.flatMap(({ before, after }) => (voidsSignatures(before, after) ? after : []));

export async function clearVoidSignatures(changes: MatchChange[], writing: Writing) {
  const voided = withVoidSignatures(changes);
  if (voided.length === 0) return;
  const ids = voided.map(({ id }) => id);
  await writing.db.delete(signoffs).where(isAmong(signoffs.matchId, ids));
  await tellCaptainsAndAdmins(writing, uniq(voided.flatMap(({ homeId, awayId }) => [homeId, awayId])));
}
