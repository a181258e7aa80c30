import { randomUUID } from 'node:crypto';
import type { Gender, Member, Position } from '@floodlit/league/accounts';
import type { Database } from '@floodlit/server/platform/database/store';
import { clubs, seasonClubs } from '@floodlit/server/records/clubs/tables';
import { lineups, matches, matchEvents, matchPlayers } from '@floodlit/server/records/matches/tables';
import { passwords } from '@floodlit/server/records/members/loginTables';
import { members, registrations } from '@floodlit/server/records/members/tables';
import { seasons } from '@floodlit/server/records/seasons/tables';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { ago } from '../../support/desk';
import { cheapHash } from '../../support/passwords';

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

type Details = Partial<
  Pick<Member, 'name' | 'email' | 'status' | 'photoUrl' | 'memberNo' | 'role' | 'clubId' | 'shirtNumber'> & {
    gender: Gender;
    position: Position;
    startingTenths: number;
    isScorer: boolean;
  }
>;

/** Four clubs of nine and a scheduled match in each arena. Every account has the same password. */
export async function seedSmallLeague(db: Database, hash = cheapHash(PASSWORD)) {
  const [season] = await db.insert(seasons).values({ name: SEASON }).returning();
  const seasonId = season.id;
  let accounts = 0;

  async function addMembers(...rows: Details[]) {
    const account = (number: number) => ({
      ...{ id: randomUUID() as string, authId: randomUUID() as string, photoUrl: null, clubId: null },
      name: `Member ${number}`,
      shirtNumber: null,
      email: `member${number}@example.com`,
      memberNo: `NO-${1000 + number}`,
      ...({ gender: 'F', position: 'MID', status: 'approved', role: 'member' } as const),
    });
    const added = rows.map((row) => ({ ...account(++accounts), ...row }));
    await db.insert(members).values(added.map((member) => ({ ...member, isAdmin: member.role === 'admin' })));
    await db.insert(passwords).values(added.map(({ id }) => ({ memberId: id, hash })));
    const registered = added.flatMap(({ id, clubId, role, status, ...details }) => {
      const startedAt = status === 'approved' ? ago({ years: 1 }) : null;
      const clubRole = role === 'admin' ? 'member' : role;
      return clubId ? { ...details, seasonId, memberId: id, clubId, startedAt, role: clubRole } : [];
    });
    if (registered.length > 0) await db.insert(registrations).values(registered);
    return added.map(({ startingTenths, isScorer = false, ...member }) => ({
      ...{ ...member, season: SEASON, formerClubId: null },
      ...(!member.clubId && ({ gender: null, position: null } as object)),
      grants: { admin: member.role === 'admin', scorer: isScorer },
    }));
  }

  async function addClub(name: string) {
    const [{ id }] = await db.insert(clubs).values({}).returning();
    const details = { name, shortName: name.slice(0, 3).toUpperCase(), crestUrl: null, kit: KIT };
    await db.insert(seasonClubs).values({ ...details, seasonId, clubId: id });
    const squad = SQUAD.map((player) => ({ ...player, name: `${player.name} ${name}`, clubId: id }));
    return { id, ...details, squad: await addMembers(...squad) };
  }

  const allClubs = await Promise.all(['Ashby', 'Birch', 'Cedar', 'Dover'].map(addClub));
  const [home, away, third, fourth] = allClubs;

  /** An earlier season, closed, with the same clubs and squads. Give its id to `addMatch`. */
  async function addClosedSeason(name = '2025/26') {
    const row = { name, state: 'closed', sequence: 0, amendedAt: ago({ years: 1 }) } as const;
    const [closed] = await db.insert(seasons).values(row).returning();
    const itsClubs = await db.select().from(seasonClubs).where(eq(seasonClubs.seasonId, seasonId));
    await db.insert(seasonClubs).values(itsClubs.map((club) => ({ ...club, seasonId: closed.id })));
    const squads = await db.select().from(registrations).where(eq(registrations.seasonId, seasonId));
    await db.insert(registrations).values(squads.map(({ id, ...own }) => ({ ...own, seasonId: closed.id })));
    return closed;
  }

  async function addMatch(fields: Partial<typeof matches.$inferInsert> = {}) {
    const fixture = { seasonId, week: 1, homeId: home.id, awayId: away.id, periodMinutes: 25 };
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
    const side = { matchId: match.id, clubId: club.id };
    await db.insert(lineups).values({ ...side, submittedAt: sheet.submittedAt });
    const players = club.squad.map(({ id, position }, index) => ({
      ...{ ...side, memberId: id, position, slot: index % 7 },
      place: index < 7 ? ('starter' as const) : ('bench' as const),
    }));
    await db.insert(matchPlayers).values(players);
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
    const scorer = {
      matchId: id,
      memberId: goal.playerId,
      clubId: home.id,
      position: home.squad[0].position,
    };
    await db.insert(matchPlayers).values(scorer).onConflictDoNothing();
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
    ...{ season, clubs: allClubs, home, away },
    matchA: await addMatch(),
    matchB: await addMatch({ arena: 'B', homeId: third.id, awayId: fourth.id }),
    ...{ addMembers, addClub, addClosedSeason, addMatch, addLineup, addGoals },
  };
}
