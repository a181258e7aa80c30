import {
  haulsOf,
  outingsOf,
  scoreRound,
  scoringWeek,
  STARTING_TENTHS,
  valuationOf,
  type ScoredMatch,
} from '@floodlit/league/fantasy';
import type { Position } from '@floodlit/league/accounts';
import { byKickoff } from '@floodlit/league/matches';
import { and, eq, notInArray, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { members } from '../accounts/tables';
import { readPlayers } from '../clubs/players';
import type { Context } from '../context';
import { readTogether, type Database } from '../database/store';
import { matches } from '../matches/tables';
import { readParts } from '../players/parts';
import { CURRENT_SEASON } from '../seasons/current';
import { readRounds } from './locks';
import { startingPrices } from './tables';

const THIS_SEASON = eq(matches.season, CURRENT_SEASON);
const SIGNED_TOPICS = ['table', 'members', 'rules'] as const;

export const RESULT_TOPICS = [...SIGNED_TOPICS, 'fixtures', 'lineups'] as const;

async function readHauls(db: Database, filter: SQL, positions: Map<string, Position | null>) {
  const played = await readParts(db, and(THIS_SEASON, filter));
  return played
    .map(({ match, parts }): ScoredMatch => ({ match, hauls: haulsOf(parts, (id) => positions.get(id)) }))
    .sort((a, b) => byKickoff(a.match, b.match));
}

async function readSigned(db: Database) {
  const { id, name, clubId, position, status } = members;
  const everyone = await db
    .select({ id, name, clubId, position, status, tenths: startingPrices.tenths })
    .from(members)
    .leftJoin(startingPrices, eq(startingPrices.memberId, id));
  const positions = new Map(everyone.map((member) => [member.id, member.position]));
  const signed = await readHauls(db, eq(matches.status, 'signed'), positions);
  const value = (member: (typeof everyone)[number]) => {
    const startingTenths = member.tenths ?? STARTING_TENTHS[member.position ?? 'MID'];
    return { startingTenths, ...valuationOf(startingTenths, outingsOf(member, signed)) };
  };
  // Also of those who have left, since their owners can still sell them.
  const valuations = new Map(everyone.map((member) => [member.id, value(member)]));
  const approved = everyone.filter((member) => member.status === 'approved');
  return {
    signed,
    positions,
    valuations,
    priceOf: (playerId: string) => valuations.get(playerId)?.tenths,
    forSale: new Map((await readPlayers(db)).map((player) => [player.id, player])),
    approvedNames: new Map(approved.map((member) => [member.id, member.name])),
  };
}

export type Prices = Awaited<ReturnType<typeof readSigned>>;

async function readScores(db: Database, { signed, positions }: Prices) {
  const unsigned = await readHauls(db, notInArray(matches.status, ['scheduled', 'signed']), positions);
  const hauls = new Map([...signed, ...unsigned].map((played) => [played.match.id, played.hauls]));
  const rounds = await readRounds(db);
  const rows = await db.select().from(matches).where(THIS_SEASON).orderBy(matches.id);
  const programme = rows.sort(byKickoff).map((match): ScoredMatch & { week: number | null } => ({
    match,
    week: scoringWeek(match, rounds),
    hauls: hauls.get(match.id) ?? new Map(),
  }));
  const byWeek = groupBy(programme, ({ week }) => week ?? 0);
  const matchesOf = (week: number) => byWeek[week] ?? [];
  return { programme, matchesOf, rounds: rounds.map((round) => scoreRound(round, matchesOf(round.week))) };
}

export type Scores = Awaited<ReturnType<typeof readScores>>;

/** `prices` stand on signed results, so a goal leaves them be; `scores` add the matches not yet signed. */
export function followResults({ db, derive }: Context) {
  const keptPrices = derive<Prices>(SIGNED_TOPICS, 1);
  const keptScores = derive<Scores>(RESULT_TOPICS, 1);
  const prices = () => keptPrices('', () => readTogether(db, readSigned));
  const scores = () =>
    keptScores('', async () => {
      const settled = await prices();
      return readTogether(db, (moment) => readScores(moment, settled));
    });
  return { prices, scores };
}

export type Results = ReturnType<typeof followResults>;
