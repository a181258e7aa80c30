import { randomUUID } from 'node:crypto';
import type { Member } from '@floodlit/league/accounts';
import {
  applyChange,
  openWeekFor,
  pickTeam,
  type FirstPick,
  type TeamChange,
} from '@floodlit/league/fantasy';
import { sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { conflict } from '../../platform/http/refusal';
import { demandAccess } from '../../records/members/access';
import { readRegistrations } from '../../records/members/players';
import { lockMember } from '../../records/members/reading';
import { markFirstPick } from '../../records/seasons/editing';
import { readOpenSeason } from '../../records/seasons/reading';
import type { LeagueWriting } from '../../records/writing';
import { lockDeadlines, readWeeks } from './deadlines';
import { claimTeamName } from './names';
import { describeTeam } from './ownTeam';
import { playersOf, pricesOf, type Game } from './players';
import { fantasyTeams } from './tables';
import { ownedBy, readTeams, saveTeams, type Team } from './teams';

interface TeamRequest {
  seasonId: string;
  member: Member;
  body: FirstPick | TeamChange;
}

const newTeam = (owner: Member, name: string): Team => ({
  ...{ id: randomUUID(), ownerId: owner.id, name, manager: owner.name },
  ...{ version: 0, squads: [], transfers: [] },
});

function refuseIfOutdated(body: TeamRequest['body'], team: Team | undefined, week: number) {
  if (body.week !== undefined && body.week !== week) {
    const advice = `Changes now count for week ${week}: check them and confirm again.`;
    throw conflict('week_locked', `Week ${body.week} isn't open any more. ${advice}`);
  }
  if (team && 'players' in body) {
    throw conflict('team_exists', 'You already have a team. Change it with transfers.');
  }
  if (team && 'version' in body && body.version !== team.version) {
    throw conflict('stale_team', 'Your team has changed since you last saw it. Check it and try again.');
  }
}

/** Carries out a first pick or a change. A repeat of the last one changes nothing, and gets the team. */
export async function manageTeam(
  { db, announce }: LeagueWriting,
  { seasonId, member, body }: TeamRequest,
  { prices }: Game,
) {
  // A member who is being erased must not name a team just after its name was blanked.
  demandAccess(await lockMember(db, member.id), 'member');
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('fantasy manager'), hashtext(${member.id}))`);
  await lockDeadlines(db);
  const { squadSize, fantasyBudgetTenths: budgetTenths } = await readOpenSeason(db, seasonId);
  const [stored] = await db.select().from(fantasyTeams).where(ownedBy(seasonId, member.id));
  const [team] = await readTeams(db, ownedBy(seasonId, member.id));
  const open = openWeekFor(team, await readWeeks(db, seasonId), Date.now());
  if (team && isEqual(stored?.lastChange, body)) return describeTeam(team, open, prices.priceOf);
  if (!open) throw conflict('season_over', "The season's last deadline has passed.");
  refuseIfOutdated(body, team, open.week);

  const name = await claimTeamName(db, {
    seasonId,
    managerName: member.name,
    current: team?.name,
    asked: body.name,
  });
  const before = team ?? newTeam(member, name);
  const context = { ...prices, week: open.week, squadSize, budgetTenths };
  const result = 'players' in body ? pickTeam(body, context) : applyChange(before, body, context);
  if (result.problem) throw conflict(result.problem.code, result.problem.message);
  const after = { ...before, ...result.history, name };
  await db
    .insert(fantasyTeams)
    .values({ ...before, seasonId, lastChange: body })
    .onConflictDoUpdate({ target: fantasyTeams.id, set: { lastChange: body } });
  await saveTeams(db, [{ before, after }]);
  announce('stale', { topics: ['fantasy'], memberIds: [member.id] });
  if (name !== team?.name) announce('stale', { topics: ['managers'] });
  return describeTeam({ ...after, version: before.version + 1 }, open, prices.priceOf);
}

/**
 * As `manageTeam`, for a season that may have no team yet. Its first team fixes the rules and starting prices,
 * so this runs in `writeInTurn`, where neither can be changing, and reads them there.
 */
export async function manageFirstTeam(writing: LeagueWriting, request: TeamRequest, game: Game) {
  const season = await markFirstPick(writing, await readOpenSeason(writing.db, request.seasonId));
  const players = playersOf(season, await readRegistrations(writing.db, season.id));
  return manageTeam(writing, request, { ...game, prices: pricesOf(players, game.programme.matches) });
}
