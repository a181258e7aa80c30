import {
  fantasyWeeksOf,
  lockedWeeks,
  moveChanges,
  newWeekFor,
  type FantasyWeek,
} from '@floodlit/league/fantasy';
import { and, eq, exists, getTableColumns, gte, inArray, isNotNull, or, sql } from 'drizzle-orm';
import { isEqual, pick, range } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import { insertMany } from '../../platform/database/bulk';
import { selectRows } from '../../platform/database/json';
import type { Database } from '../../platform/database/store';
import { matches } from '../../records/matches/tables';
import { readOpenSeasons, readSeason } from '../../records/seasons/reading';
import { countsIn } from './programme';
import { fantasySquads, fantasyTeams, fantasyWeeks } from './tables';
import { readTeams, saveTeams } from './teams';

const DEADLINES = sql`hashtext('fantasy deadlines')`;

/** Waits for any kick-off, move or change of season under way, and blocks the next until the transaction ends. */
export const lockDeadlines = (db: Database) =>
  db.execute(sql`select pg_advisory_xact_lock_shared(${DEADLINES})`);

export async function readWeeks(db: Database, seasonId: string): Promise<FantasyWeek[]> {
  const rows = await selectRows(
    db,
    pick(getTableColumns(fantasyWeeks), ['week', 'deadline', 'isFinal', 'matchIds']),
  )
    .from(fantasyWeeks)
    .where(eq(fantasyWeeks.seasonId, seasonId))
    .orderBy(fantasyWeeks.week);
  return rows.map(({ row }) => ({ ...row, deadline: Date.parse(row.deadline) }));
}

/** Rewrites the weeks from the first that differs. */
async function saveWeeks(db: Database, seasonId: string, before: FantasyWeek[], after: FantasyWeek[]) {
  const same = range(before.length).find((index) => !isEqual(before[index], after[index])) ?? before.length;
  const outdated = before[same];
  if (outdated) {
    await db
      .delete(fantasyWeeks)
      .where(and(eq(fantasyWeeks.seasonId, seasonId), gte(fantasyWeeks.week, outdated.week)));
  }
  const rows = after
    .slice(same)
    .map((week) => ({ ...week, seasonId, deadline: new Date(week.deadline).toISOString() }));
  await insertMany(db, fantasyWeeks, rows);
}

/** Moves what managers did for a week that has gone, or while an earlier one was wrongly locked. */
async function moveTeams(
  { db, announce }: Writing,
  seasonId: string,
  before: FantasyWeek[],
  after: FantasyWeek[],
) {
  const weekFor = newWeekFor(before, after, Date.now());
  const lastWeek = Math.max(before.at(-1)?.week ?? 0, after.at(-1)?.week ?? 0);
  const movedWeeks = range(1, lastWeek + 1).filter((week) => weekFor(week) !== week);
  if (movedWeeks.length === 0) return;
  const movedSquads = db
    .select()
    .from(fantasySquads)
    .where(and(eq(fantasySquads.teamId, fantasyTeams.id), inArray(fantasySquads.week, movedWeeks)));
  const teams = await readTeams(db, and(eq(fantasyTeams.seasonId, seasonId), exists(movedSquads)));
  const changes = teams
    .map((team) => ({ before: team, after: { ...team, ...moveChanges(team, weekFor) } }))
    .filter((change) => !isEqual(change.before, change.after));
  if (changes.length === 0) return;
  await saveTeams(db, changes);
  announce('stale', { topics: ['fantasy'] });
}

/** Brings a season's stored weeks in line with its programme. A closed season keeps only those that locked. */
export async function updateDeadlines({ seasonId }: { seasonId: string }, writing: Writing) {
  const { db } = writing;
  await db.execute(sql`select pg_advisory_xact_lock(${DEADLINES})`);
  const { state } = await readSeason(db, seasonId);
  const programme = await db
    .select(
      pick(getTableColumns(matches), ['id', 'week', 'scheduledKickoff', 'actualKickoff', 'movedByAdmin']),
    )
    .from(matches)
    // An abandoned match scores nothing, but its kick-off still made its week's deadline final.
    .where(or(countsIn(seasonId), and(eq(matches.seasonId, seasonId), isNotNull(matches.abandonedAt))))
    .orderBy(matches.id);
  const before = await readWeeks(db, seasonId);
  const weeks = fantasyWeeksOf(programme, before);
  const after =
    state === 'closed' ? lockedWeeks(weeks, Date.now()).map((week) => ({ ...week, isFinal: true })) : weeks;
  if (isEqual(before, after)) return;
  await saveWeeks(db, seasonId, before, after);
  await moveTeams(writing, seasonId, before, after);
}

/** Runs at start-up, to correct the deadlines that the upgrade from 0.1.0 could only estimate. */
export async function updateOpenDeadlines(writing: Writing) {
  for (const { id } of await readOpenSeasons(writing.db)) await updateDeadlines({ seasonId: id }, writing);
}
