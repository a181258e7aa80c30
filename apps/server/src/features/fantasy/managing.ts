import { randomUUID } from 'node:crypto';
import type { Member } from '@floodlit/league/accounts';
import {
  changeEntry,
  enterGame,
  openRound,
  suggestedTeamName,
  type Entry,
  type FirstPick,
  type Ruling,
  type TeamChange,
} from '@floodlit/league/fantasy';
import { and, eq, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import { conflict } from '../../platform/http/refusal';
import { seasons } from '../../records/seasons/tables';
import { holdDeadlines, readRounds } from './locks';
import { describeTeam } from './ownTeam';
import type { Prices } from './prices';
import { fantasySquads, fantasyTeams, fantasyTransfers } from './tables';
import { OF_THIS_SEASON, readTeams, type Team } from './teams';

export const ownedBy = (memberId: string) => and(OF_THIS_SEASON, eq(fantasyTeams.ownerId, memberId));

const seasonOver = () => conflict('season_over', "The season's last deadline has passed.");

/** Holds the rules, the manager's other requests and the deadlines still, in that order, and gives the rules. */
async function holdStill(db: Database, memberId: string) {
  const [season] = await db.select().from(seasons).where(eq(seasons.isCurrent, true)).for('share');
  if (!season) throw seasonOver();
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('fantasy manager'), hashtext(${memberId}))`);
  await holdDeadlines(db);
  return season;
}

function allowed(ruling: Ruling): Entry {
  if (ruling.problem) throw conflict(ruling.problem.code, ruling.problem.message);
  return ruling.entry;
}

async function save(
  db: Database,
  { squads, deals, ...team }: Team & { season: string; lastChange: unknown },
  savedDeals: number,
) {
  const teamId = team.id;
  await db.insert(fantasyTeams).values(team).onConflictDoUpdate({ target: fantasyTeams.id, set: team });
  for (const squad of squads.slice(-1)) {
    await db
      .insert(fantasySquads)
      .values({ ...squad, teamId })
      .onConflictDoUpdate({ target: [fantasySquads.teamId, fantasySquads.week], set: squad });
  }
  const added = deals.map((deal, ordinal) => ({ ...deal, teamId, ordinal })).slice(savedDeals);
  if (added.length > 0) await db.insert(fantasyTransfers).values(added);
}

/** Carries out a first pick or a change. A repeat of the last one changes nothing, and gets the team. */
export async function manageTeam(
  { db, announce }: Writing,
  member: Member,
  request: FirstPick | TeamChange,
  { priceOf, forSale }: Prices,
) {
  const { name: season, squadSize, fantasyBudgetTenths: budgetTenths } = await holdStill(db, member.id);
  const [stored] = await db.select().from(fantasyTeams).where(ownedBy(member.id));
  const [team] = await readTeams(db, ownedBy(member.id));
  const rounds = await readRounds(db);
  const now = Date.now();
  if (team && isEqual(stored?.lastChange, request)) return describeTeam(team, rounds, now, priceOf);

  const round = openRound(rounds, now, team);
  if (!round) throw seasonOver();
  if (request.week !== undefined && request.week !== round.week) {
    const advice = `Changes now count for week ${round.week}: check them and confirm again.`;
    throw conflict('week_locked', `Week ${request.week} isn't open any more. ${advice}`);
  }
  if (team && 'players' in request)
    throw conflict('team_exists', 'You already have a team. Change it with transfers.');
  if (team && 'version' in request && request.version !== team.version) {
    throw conflict('stale_team', 'Your team has changed since you last saw it. Check it and try again.');
  }

  const terms = { round, squadSize, budgetTenths, priceOf, isForSale: (id: string) => forSale.has(id) };
  const before = team ?? {
    id: randomUUID(),
    ownerId: member.id,
    name: suggestedTeamName(member.name),
    version: 0,
    squads: [],
    deals: [],
  };
  const entry = allowed(
    'players' in request ? enterGame(request, terms) : changeEntry(before, request, terms),
  );
  const after = { ...before, ...entry, name: request.name ?? before.name, version: before.version + 1 };
  await save(db, { ...after, season, lastChange: request }, before.deals.length);
  announce('stale', { topics: ['fantasy'], memberId: member.id });
  return describeTeam(after, rounds, now, priceOf);
}
