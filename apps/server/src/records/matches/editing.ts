import type { Topic } from '@floodlit/league/api';
import type { SnapshotPatch } from '@floodlit/league/desk';
import type { News } from '@floodlit/league/live';
import { isInPlay, isLive, isToBePlayed, Match, type Snapshot } from '@floodlit/league/matches';
import { groupBy, isEqual, pick, uniq } from 'es-toolkit';
import { MAX_ANNOUNCED } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import { brokenConstraint } from '../../platform/database/errors';
import type { Database } from '../../platform/database/store';
import { conflict, found } from '../../platform/http/refusal';
import { flatMapPaced, mapPaced } from '../../platform/pacing';
import { audit } from '../history/audit';
import { readArenaNames } from '../settings/leagueSettings';
import type { LeagueWriting } from '../writing';
import { auditedChanges } from './auditing';
import { addDistinctNames } from './namesakes';
import { lockMatch, readPitchRules, type StoredSnapshot } from './reading';
import { NEXT_REV } from './revs';
import { matches, ONE_MATCH_IN_PLAY } from './tables';

declare module '../../platform/changes/changes' {
  interface ChangeKinds {
    match: { id: string; newEventId?: string; local?: Snapshot };
  }
}

declare module '../writing' {
  interface FollowedChanges {
    match: MatchChange;
    /** The same changes together, for the steps that would otherwise make a query for each of hundreds. */
    matches: MatchChange[];
  }
}

const MAX_ROW_BYTES = 6_000;

/** The fields to change. The edit has itself written the rows of `events` and `ruledOut`. */
export type MatchPatch = SnapshotPatch &
  Partial<Pick<typeof matches.$inferSelect, 'movedByAdmin' | 'beforeWithdrawal'>>;

/** `before` must be locked. */
export interface MatchEdit {
  before: StoredSnapshot;
  patch: MatchPatch;
  isLate?: boolean;
}

export interface MatchChange {
  before: StoredSnapshot;
  after: StoredSnapshot;
  /** The desk made it minutes before it arrived, so it is no longer news. */
  isLate: boolean;
}

/** Stores one patch in each of these matches, and gives their new `rev`s. */
async function update(db: Database, ids: string[], { before, patch }: MatchEdit) {
  const { events, ruledOut, beforeWithdrawal, ...fields } = patch;
  const hidden = {
    // Once the admin has decided a match's fate, undoing a withdrawal leaves it alone.
    beforeWithdrawal: beforeWithdrawal ?? ('status' in fields || 'calledOff' in fields ? null : undefined),
    ...(fields.actualKickoff !== undefined && {
      pitchRules: fields.actualKickoff ? await readPitchRules(db, before.id) : null,
    }),
  };
  // Read ahead for the refusal below, since a transaction can read nothing after a failed update.
  const arena =
    fields.status &&
    !isInPlay(before) &&
    isInPlay({ ...before, ...fields }) &&
    (await readArenaNames(db))(before.arena);
  try {
    return await db
      .update(matches)
      .set({ ...fields, ...hidden, rev: NEXT_REV })
      .where(isAmong(matches.id, ids))
      .returning({ id: matches.id, rev: matches.rev });
  } catch (error) {
    if (brokenConstraint(error) !== ONE_MATCH_IN_PLAY) throw error;
    throw conflict('arena_busy', `${arena} already has a match in play. End that one first.`);
  }
}

/** Matches that change alike, as in a withdrawal or at a season's end, take one statement. */
async function save(db: Database, edits: MatchEdit[]) {
  const revs = new Map<string, number>();
  for (const alike of Object.values(groupBy(edits, ({ patch }) => JSON.stringify(patch)))) {
    const ids = alike.map(({ before }) => before.id);
    for (const { id, rev } of await update(db, ids, found(alike, 'match'))) revs.set(id, rev);
  }
  return mapPaced(edits, ({ before, patch, isLate = false }): MatchChange => {
    const {
      events = before.events,
      ruledOut = before.ruledOut,
      movedByAdmin,
      beforeWithdrawal,
      ...fields
    } = patch;
    const rev = revs.get(before.id) ?? before.rev;
    return { before, after: { ...before, ...fields, events, ruledOut, rev }, isLate };
  });
}

function staleTopics({ before, after }: MatchChange) {
  const topics: Topic[] = [];
  // Every app subscribes to the matches in play, so a goal need not make them all refetch their lists.
  if (!isLive(before, Date.now()) || !isLive(after, Date.now())) topics.push('fixtures');
  if (before.status === 'signed' || after.status === 'signed') topics.push('table');
  if (!before.actualKickoff !== !after.actualKickoff) topics.push('lineups');
  return topics;
}

/** One match's new row, unless it has moved in the programme or its notes would overfill a NOTIFY. */
function newsOf([change, ...others]: MatchChange[]): News | undefined {
  if (!change || others.length > 0) return undefined;
  const row = Match.parse(change.after);
  const slotOf = (match: Match) => pick(match, ['week', 'scheduledKickoff', 'arena', 'homeId', 'awayId']);
  const fits = Buffer.byteLength(JSON.stringify(row)) <= MAX_ROW_BYTES;
  return fits && isEqual(slotOf(change.before), slotOf(row))
    ? { about: 'match', id: row.id, row }
    : undefined;
}

function announceAll({ announce }: LeagueWriting, changes: MatchChange[], isDraft: boolean) {
  if (isDraft) return announce('stale', { topics: ['fixtures'] });
  if (changes.length > MAX_ANNOUNCED) return announce('everything', null);
  for (const { before, after, isLate } of changes) {
    const newEvent = after.events.find((event) => !before.events.some(({ id }) => id === event.id));
    announce('match', { id: after.id, newEventId: isLate ? undefined : newEvent?.id, local: after });
  }
  const topics = uniq(changes.flatMap(staleTopics));
  if (topics.length > 0) announce('stale', { topics, news: newsOf(changes) });
}

const placeInProgramme = (match: Snapshot) => [
  match.week,
  match.scheduledKickoff,
  match.actualKickoff,
  match.abandonedAt,
  isToBePlayed(match),
];

/** The one way to change a season's matches: scored from their events, given a new `rev`, audited and broadcast. */
export async function changeMatches(writing: LeagueWriting, edits: MatchEdit[], { isDraft = false } = {}) {
  if (edits.length === 0) return [];
  const changes = await save(writing.db, edits);
  await audit(writing, await flatMapPaced(changes, ({ before, after }) => auditedChanges(before, after)));
  announceAll(writing, changes, isDraft);
  for (const change of changes) await writing.followUp('match', change);
  await writing.followUp('matches', changes);
  const moved = changes.find(
    ({ before, after }) => !isEqual(placeInProgramme(before), placeInProgramme(after)),
  );
  if (moved) await writing.followUp('programme', { seasonId: moved.after.seasonId });
  return changes;
}

/** Locks and changes a match of the current season. `edit` gives null when there is nothing to change. */
export async function editMatch(
  writing: LeagueWriting,
  id: string,
  edit: (match: StoredSnapshot) => Promise<MatchPatch | null> | MatchPatch | null,
  { isLate = false } = {},
) {
  const before = await lockMatch(writing.db, id);
  const patch = await edit(before);
  const edited = { ...before, ...patch };
  await addDistinctNames(writing.db, [before, edited]);
  if (!patch) return before;
  const named = { ...patch, ...pick(edited, ['events', 'ruledOut']) };
  return found(await changeMatches(writing, [{ before, patch: named, isLate }]), 'match').after;
}
