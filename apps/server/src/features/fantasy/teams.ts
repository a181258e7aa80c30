import type { TeamHistory } from '@floodlit/league/fantasy';
import {
  and,
  eq,
  getTableColumns,
  gte,
  sql,
  type Column,
  type InferColumnsDataTypes,
  type SQL,
} from 'drizzle-orm';
import { isEqual, memoize, pick } from 'es-toolkit';
import { insertMany, updateMany } from '../../platform/database/bulk';
import { isAmong } from '../../platform/database/columns';
import { asObject } from '../../platform/database/json';
import { readTogether, type Database } from '../../platform/database/store';
import { readChanged, versionsBy, type Versioned } from '../../platform/database/versioned';
import { forEachPaced } from '../../platform/pacing';
import { members } from '../../records/members/tables';
import { fantasySquads, fantasyTeams, fantasyTransfers } from './tables';

export interface Team extends TeamHistory {
  id: string;
  ownerId: string;
  name: string;
  /** The owner's name. */
  manager: string;
  version: number;
}

const IS_OWNER = eq(members.id, fantasyTeams.ownerId);

// Neither renaming a manager nor erasing a name from a team's changes its version.
const VERSION = sql`concat_ws(' ', ${fantasyTeams.version}, ${members.name}, ${fantasyTeams.name})`;

/** Selects a team's rows as one value, since thousands of rows take several times as long to decode. */
function ownRows<Columns extends Record<string, Column> & { teamId: Column }>(
  { teamId, ...columns }: Columns,
  order: Column,
) {
  const rows = sql`select ${asObject(columns)} from ${teamId.table} where ${teamId} = ${fantasyTeams.id}`;
  return sql<Omit<InferColumnsDataTypes<Columns>, 'teamId'>[]>`to_json(array(${rows} order by ${order}))`;
}

const SQUADS = ownRows(getTableColumns(fantasySquads), fantasySquads.week);
const TRANSFERS = ownRows(getTableColumns(fantasyTransfers), fantasyTransfers.ordinal);

export const ownedBy = (seasonId: string, memberId: string) =>
  and(eq(fantasyTeams.seasonId, seasonId), eq(fantasyTeams.ownerId, memberId));

/** Teams with all that their managers have done. */
export async function readTeams(db: Database, filter: SQL | undefined): Promise<Team[]> {
  const teams = await db
    .select({
      ...pick(getTableColumns(fantasyTeams), ['id', 'ownerId', 'name', 'version']),
      manager: members.name,
      squads: SQUADS,
      transfers: TRANSFERS,
    })
    .from(fantasyTeams)
    .innerJoin(members, IS_OWNER)
    .where(filter);
  // A few hundred ids recur in thousands of squads: one string for each saves memory, and time in scoring.
  const shared = memoize((playerId: string) => playerId);
  await forEachPaced(teams, ({ squads, transfers }) => {
    for (const squad of squads) squad.players = squad.players.map((playerId) => shared(playerId));
    for (const made of transfers) [made.outId, made.inId] = [shared(made.outId), shared(made.inId)];
  });
  return teams;
}

/** All of a season's teams. Those of `outdated` that haven't changed aren't read. */
export const readSeasonTeams = (db: Database, seasonId: string, outdated: Versioned<Team>[] = []) =>
  readTogether(db, async (moment) => {
    const versions = await moment
      .select(versionsBy(fantasyTeams.id, VERSION))
      .from(fantasyTeams)
      .innerJoin(members, IS_OWNER)
      .where(eq(fantasyTeams.seasonId, seasonId));
    return readChanged(outdated, versions, (ids) => readTeams(moment, isAmong(fantasyTeams.id, ids)));
  });

interface TeamEdit {
  before: Team;
  after: Team;
}

/** The earliest week in which two lists of a team's rows differ, or Infinity. */
function firstChangedWeek(before: { week: number }[], after: { week: number }[]) {
  const changedIn = (rows: typeof before, others: typeof before) =>
    rows.find((row, index) => !isEqual(row, others[index]))?.week ?? Infinity;
  return Math.min(changedIn(before, after), changedIn(after, before));
}

/** Stores each team as its next version, rewriting only the weeks from the first that changed. */
export async function saveTeams(db: Database, edits: TeamEdit[]) {
  const teams = edits.map(({ before, after }) => ({
    ...after,
    fromWeek: Math.min(
      firstChangedWeek(before.squads, after.squads),
      firstChangedWeek(before.transfers, after.transfers),
    ),
  }));
  await updateMany(
    db,
    fantasyTeams,
    teams.map(({ id, name, version }) => ({ id, name, version: version + 1 })),
  );
  for (const fromWeek of new Set(teams.map((team) => team.fromWeek).filter(Number.isFinite))) {
    const changed = teams.filter((team) => team.fromWeek === fromWeek);
    const ids = changed.map(({ id }) => id);
    for (const table of [fantasySquads, fantasyTransfers]) {
      await db.delete(table).where(and(isAmong(table.teamId, ids), gte(table.week, fromWeek)));
    }
    await insertHistories(db, changed, fromWeek);
  }
}

export async function insertHistories(db: Database, teams: (TeamHistory & { id: string })[], fromWeek = 1) {
  const isWanted = ({ week }: { week: number }) => week >= fromWeek;
  const squads = teams.flatMap(({ id, squads }) => squads.map((squad) => ({ ...squad, teamId: id })));
  const transfers = teams.flatMap(({ id, transfers }) =>
    transfers.map((transfer, ordinal) => ({ ...transfer, teamId: id, ordinal })),
  );
  await insertMany(db, fantasySquads, squads.filter(isWanted));
  await insertMany(db, fantasyTransfers, transfers.filter(isWanted));
}
