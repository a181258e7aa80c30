import { findClashes, type FixtureEntry, type Move } from '@floodlit/league/desk';
import {
  isToBePlayed,
  NEW_MATCH,
  NO_ADMIN_RESULT,
  type CalledOff,
  type Match,
} from '@floodlit/league/matches';
import { and, eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { insertMany } from '../../platform/database/bulk';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { conflict, refuseIf } from '../../platform/http/refusal';
import { mapPaced } from '../../platform/pacing';
import { readClubs } from '../clubs/reading';
import { audit } from '../history/audit';
import type { SeasonRow } from '../seasons/tables';
import { readArenaNames } from '../settings/leagueSettings';
import type { LeagueWriting } from '../writing';
import { aboutMatch, matchFields } from './auditing';
import { changeMatches, type MatchEdit, type MatchPatch } from './editing';
import { lockMatches, selectMatches, type StoredMatch } from './reading';
import { matches } from './tables';

// The programme is changed only here, and only in `writeInTurn`, so that two writers can't take one slot.

declare module '../writing' {
  interface FollowedChanges {
    matchesAdded: StoredMatch[];
    matchesDeleted: StoredMatch[];
  }
}

interface FixturePlan {
  added?: StoredMatch[];
  edits?: MatchEdit[];
}

export const UNPLAYED = { status: 'scheduled', homeGoals: 0, awayGoals: 0, ...NO_ADMIN_RESULT } as const;

export const newFixture = (season: SeasonRow, id: string, entry: FixtureEntry): StoredMatch => ({
  ...{ id, rev: 0, season: season.name, seasonId: season.id, periodMinutes: season.periodMinutes },
  ...NEW_MATCH,
  ...entry,
  scheduledKickoff: new Date(entry.scheduledKickoff).toISOString(),
});

function refuseIfPlayed({ status }: Match, verb: string) {
  if (status !== 'scheduled')
    throw conflict('wrong_status', `Only a match that hasn't started can be ${verb}.`);
}

/** Giving a postponed match a date puts it back on. */
export function moved(match: Match, { seen, scheduledKickoff, ...slot }: Move): MatchPatch {
  refuseIfPlayed(match, 'moved');
  if (match.calledOff?.kind === 'cancelled')
    throw conflict('called_off', "A cancelled match can't be moved.");
  const dated = scheduledKickoff && {
    scheduledKickoff: new Date(scheduledKickoff).toISOString(),
    calledOff: null,
  };
  return { ...slot, ...dated, movedByAdmin: true };
}

export function calledOff(match: Match, { kind, reason }: CalledOff): MatchPatch {
  refuseIfPlayed(match, kind);
  return { calledOff: { kind, reason } };
}

/** Each match that the plan would put into a slot that it can't have, and why. */
export async function fixtureProblems(
  db: Database,
  season: SeasonRow,
  { added = [], edits = [] }: FixturePlan,
) {
  const edited = edits.map(({ before, patch }) => ({ before, after: { ...before, ...patch } }));
  const takesSlot = ({ before, after }: (typeof edited)[number]) =>
    !isToBePlayed(before) ||
    before.arena !== after.arena ||
    before.scheduledKickoff !== after.scheduledKickoff;
  const placed = [...added, ...edited.filter(takesSlot).map(({ after }) => after)].filter(isToBePlayed);
  if (placed.length === 0) return [];

  const stored = await selectMatches(
    db,
    and(eq(matches.seasonId, season.id), eq(matches.status, 'scheduled')),
  );
  const programme = new Map(
    [...stored, ...added, ...edited.map(({ after }) => after)].map((match) => [match.id, match]),
  );
  const clubs = new Map((await readClubs(db, season.id)).map((club) => [club.id, club]));
  const arenaName = await readArenaNames(db);
  const nameOf = ({ week, homeId, awayId, arena }: Match) =>
    `${clubs.get(homeId)?.name} v ${clubs.get(awayId)?.name} (week ${week}, ${arenaName(arena)})`;

  const withdrawn = placed.flatMap(({ id, homeId, awayId }) => {
    const club = [clubs.get(homeId), clubs.get(awayId)].find((side) => side?.withdrawal);
    return club ? { id, code: 'withdrawn', message: `${club.name} has withdrawn from this season.` } : [];
  });
  const clashes = findClashes([...programme.values()], new Set(placed.map(({ id }) => id))).map(
    ({ match, other }) => ({ id: match.id, code: 'clash', message: `This clashes with ${nameOf(other)}.` }),
  );
  return [...withdrawn, ...clashes];
}

/** Adds and changes matches together, so that two can change places. */
export async function saveFixtures(writing: LeagueWriting, season: SeasonRow, plan: FixturePlan) {
  const { added = [], edits = [] } = plan;
  refuseIf((await fixtureProblems(writing.db, season, plan))[0]);
  await changeMatches(writing, edits, { isDraft: season.state === 'draft' });
  if (added.length === 0) return;
  await insertMany(writing.db, matches, await mapPaced(added, (match) => omit(match, ['rev', 'season'])));
  await audit(
    writing,
    await mapPaced(added, (match) => ({ after: matchFields(match), ...aboutMatch(match) })),
  );
  writing.announce('everything', null);
  await writing.followUp('matchesAdded', added);
  await writing.followUp('programme', { seasonId: season.id });
}

/** For undoing an award or a withdrawal, which must not be refused: a match that has lost its slot is postponed. */
export async function restoreFixtures(
  writing: LeagueWriting,
  season: SeasonRow,
  { edits: wanted = [] }: FixturePlan,
) {
  const problems = await fixtureProblems(writing.db, season, { edits: wanted });
  const postponed = { calledOff: { kind: 'postponed', reason: 'It needs a new date.' } } as const;
  const edits = wanted.map(({ before, patch }) => ({
    before,
    patch: problems.some(({ id }) => id === before.id) ? { ...patch, ...postponed } : patch,
  }));
  await saveFixtures(writing, season, { edits });
}

/** A draft's results are only imported, and no member has seen them. */
export const mayBeDeleted = (match: Match, season: SeasonRow) =>
  match.status === 'scheduled' || season.state === 'draft';

/** Takes locked matches. Their lineups and availability go with them. */
export async function deleteFixtures(writing: LeagueWriting, season: SeasonRow, deleted: StoredMatch[]) {
  if (deleted.length === 0) return;
  for (const match of deleted) if (!mayBeDeleted(match, season)) refuseIfPlayed(match, 'deleted');
  const replayed = await lockMatches(
    writing.db,
    isAmong(
      matches.replayId,
      deleted.map(({ id }) => id),
    ),
  );
  await changeMatches(
    writing,
    replayed.map((before) => ({ before, patch: { replayId: null } })),
  );
  await writing.db.delete(matches).where(
    isAmong(
      matches.id,
      deleted.map(({ id }) => id),
    ),
  );
  await audit(
    writing,
    await mapPaced(deleted, (match) => ({ before: matchFields(match), ...aboutMatch(match) })),
  );
  writing.announce('everything', null);
  await writing.followUp('matchesDeleted', deleted);
  await writing.followUp('programme', { seasonId: season.id });
}
