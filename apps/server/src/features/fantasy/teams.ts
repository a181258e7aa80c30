import type { Entry } from '@floodlit/league/fantasy';
import { eq, sql, type SQL } from 'drizzle-orm';
import { groupBy, memoize } from 'es-toolkit';
import type { Context } from '../../context';
import { isAmong } from '../../platform/database/columns';
import { readTogether, type Database } from '../../platform/database/store';
import { CURRENT_SEASON } from '../../records/seasons/reading';
import { fantasySquads, fantasyTeams, fantasyTransfers } from './tables';

const { id, ownerId, name, version } = fantasyTeams;

export interface Team extends Entry {
  id: string;
  ownerId: string;
  name: string;
  version: number;
}

export const OF_THIS_SEASON = eq(fantasyTeams.season, CURRENT_SEASON);

/** Teams with all that their managers have done. Needs them locked, or `readTogether`. */
export async function readTeams(db: Database, filter: SQL | undefined): Promise<Team[]> {
  const teams = await db.select({ id, ownerId, name, version }).from(fantasyTeams).where(filter);
  const ids = teams.map((team) => team.id);
  const squads = await db
    .select()
    .from(fantasySquads)
    .where(isAmong(fantasySquads.teamId, ids))
    .orderBy(fantasySquads.week);
  const deals = await db
    .select()
    .from(fantasyTransfers)
    .where(isAmong(fantasyTransfers.teamId, ids))
    .orderBy(fantasyTransfers.ordinal);
  // A few hundred ids recur in thousands of squads: one string for each saves memory, and time in scoring.
  const shared = memoize((playerId: string) => playerId);
  for (const squad of squads) squad.players = squad.players.map((playerId) => shared(playerId));
  const squadsOf = groupBy(squads, ({ teamId }) => teamId);
  const dealsOf = groupBy(deals, ({ teamId }) => teamId);
  return teams.map((team) => ({ ...team, squads: squadsOf[team.id] ?? [], deals: dealsOf[team.id] ?? [] }));
}

/** Gives this season's teams. After one manager's change, only that team is read again. */
export function followTeams({ db, derive }: Context) {
  const memory = derive<Map<string, Team>>(['rules'], 1);
  const current = derive<Team[]>(['fantasy', 'rules'], 1);

  async function catchUp(moment: Database) {
    const held = await memory('', async () => new Map());
    // As one value, since thousands of rows take several times as long to arrive.
    const byId = sql<Record<string, number> | null>`json_object_agg(id, version order by id)`;
    const [versions] = await moment.select({ byId }).from(fantasyTeams).where(OF_THIS_SEASON);
    const listed = Object.entries(versions?.byId ?? {});
    const isNews = (teamId: string, seen: number) => seen > (held.get(teamId)?.version ?? 0);
    const changedIds = listed.filter((team) => isNews(...team)).map(([teamId]) => teamId);
    for (const team of await readTeams(moment, isAmong(id, changedIds))) {
      if (isNews(team.id, team.version)) held.set(team.id, team);
    }
    return listed.flatMap(([teamId]) => held.get(teamId) ?? []);
  }

  return () => current('', () => readTogether(db, catchUp));
}
