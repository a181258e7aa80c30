import { randomUUID } from 'node:crypto';
import { hashPassword } from '@floodlit/server/features/accounts/passwords';
import { members, passwords } from '@floodlit/server/records/members/tables';
import { clubs } from '@floodlit/server/records/clubs/tables';
import type { Database } from '@floodlit/server/platform/database/store';
import { lineups } from '@floodlit/server/records/matches/lineupTables';
import { matches, matchEvents } from '@floodlit/server/records/matches/tables';
import { seasons } from '@floodlit/server/records/seasons/tables';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { ago } from '../../support/desk';

export const PASSWORD = 'under the floodlights';
export const SEASON = '2026/27';

const KIT = { primary: '#1144aa', secondary: '#ffffff', pattern: 'hoops' } as const;

// The first seven are a legal lineup with exactly two women.
const SQUAD = [
  { name: 'Ada', gender: 'F', position: 'MID', role: 'captain' },
  { name: 'Ben', gender: 'M', position: 'DEF', role: 'vice' },
  { name: 'Cal', gender: 'M', position: 'FWD' },
  { name: 'Dee', gender: 'F', position: 'FWD' },
  { name: 'Eli', gender: 'M', position: 'MID' },
  { name: 'Fin', gender: 'M', position: 'DEF' },
  { name: 'Gus', gender: 'M', position: 'GK' },
  { name: 'Hana', gender: 'F', position: 'DEF' },
  { name: 'Ivo', gender: 'M', position: 'MID' },
] as const;

const hash = await hashPassword(PASSWORD);

/** Four clubs of nine and a scheduled match in each arena. Every account has the same password. */
export async function seedSmallLeague(db: Database) {
  let accounts = 0;

  async function addMembers(...rows: Partial<typeof members.$inferInsert>[]) {
    const account = (number: number) => ({
      name: `Member ${number}`,
      email: `member${number}@example.com`,
      memberNo: `NO-${1000 + number}`,
      season: SEASON,
      ...({ gender: 'F', position: 'MID', status: 'approved' } as const),
    });
    const added = await db
      .insert(members)
      .values(rows.map((row) => ({ ...account(++accounts), ...row })))
      .returning();
    await db.insert(passwords).values(added.map(({ id }) => ({ memberId: id, hash })));
    return added;
  }

  async function addClub(name: string) {
    const shortName = name.slice(0, 3).toUpperCase();
    const [club] = await db.insert(clubs).values({ name, shortName, kit: KIT }).returning();
    const squad = SQUAD.map((player) => ({ ...player, name: `${player.name} ${name}`, clubId: club.id }));
    return { ...club, squad: await addMembers(...squad) };
  }

  await db.insert(seasons).values({ name: SEASON });
  const allClubs = await Promise.all(['Ashby', 'Birch', 'Cedar', 'Dover'].map(addClub));
  const [home, away, third, fourth] = allClubs;

  async function addMatch(fields: Partial<typeof matches.$inferInsert> = {}) {
    const fixture = { season: SEASON, week: 1, homeId: home.id, awayId: away.id, periodMinutes: 25 };
    const scheduledKickoff = addDays(new Date(), 7 * (fields.week ?? 1)).toISOString();
    const [match] = await db
      .insert(matches)
      .values({ ...fixture, arena: 'A', scheduledKickoff, ...fields })
      .returning();
    return match;
  }

  async function addLineup(match: { id: string }, club: typeof home) {
    const ids = club.squad.map(({ id }) => id);
    const sheet = { starters: ids.slice(0, 7), bench: ids.slice(7), submittedAt: new Date().toISOString() };
    await db.insert(lineups).values({ ...sheet, matchId: match.id, clubId: club.id });
    return sheet;
  }

  /** Fills a timeline with the home captain's goals, in one statement. */
  async function addGoals({ id }: { id: string }, homeGoals: number) {
    const goal = {
      matchId: id,
      type: 'goal',
      clubId: home.id,
      playerId: home.squad[0].id,
      minute: 1,
    } as const;
    const goals = Array.from({ length: homeGoals }, (_, seconds) => ({
      ...goal,
      id: randomUUID(),
      recordedAt: ago({ seconds }),
    }));
    await db.insert(matchEvents).values(goals);
    await db.update(matches).set({ homeGoals }).where(eq(matches.id, id));
  }

  const [admin, pending, rejected] = await addMembers(
    { role: 'admin' },
    { status: 'pending', clubId: home.id },
    { status: 'rejected', clubId: home.id },
  );
  const [captain, vice, member] = home.squad;

  return {
    ...{ admin, captain, vice, member, rival: away.squad[0], pending, rejected },
    ...{ clubs: allClubs, home, away },
    matchA: await addMatch(),
    matchB: await addMatch({ arena: 'B', homeId: third.id, awayId: fourth.id }),
    ...{ addMembers, addClub, addMatch, addLineup, addGoals },
  };
}
