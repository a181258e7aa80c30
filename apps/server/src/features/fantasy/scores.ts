import type { Topic } from '@floodlit/league/api';
import { scoreRound, scoringWeek, type Round, type ScoredMatch } from '@floodlit/league/fantasy';
import { byKickoff } from '@floodlit/league/matches';
import { notInArray } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';
import { keptByVersion } from '../../platform/changes/derived';
import type { Context } from '../../context';
import { readTogether, type Database } from '../../platform/database/store';
import { THIS_SEASON } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { readRounds } from './locks';
import { readHauls, SIGNED_TOPICS, type Prices } from './prices';

export const SCORE_TOPICS = [...SIGNED_TOPICS, 'fixtures', 'lineups'] as const;
const CALENDAR_TOPICS: Topic[] = ['fixtures', 'rules'];

const UNSIGNED = notInArray(matches.status, ['scheduled', 'signed']);

/** A match and the week in which it scores. */
type Placed = ScoredMatch & { week: number | null };

async function readCalendar(db: Database) {
  const rounds = await readRounds(db);
  const rows = await db.select().from(matches).where(THIS_SEASON).orderBy(matches.id);
  const unscored = rows
    .sort(byKickoff)
    .map((match): Placed => ({ match, week: scoringWeek(match, rounds), hauls: new Map() }));
  return { rounds, unscored };
}

function scoresOf(rounds: Round[], programme: Placed[]) {
  const byWeek = groupBy(programme, ({ week }) => week ?? 0);
  const matchesOf = (week: number) => byWeek[week] ?? [];
  return { programme, matchesOf, rounds: rounds.map((round) => scoreRound(round, matchesOf(round.week))) };
}

export type Scores = ReturnType<typeof scoresOf>;

/** Every player's points in every match and week. After a goal, only the unsigned matches are read again. */
export function followScores({ db, derive, changes }: Context, prices: () => Promise<Prices>) {
  // `derive` would count each goal as a change of fixtures.
  let reschedulings = 0;
  changes.on('rescheduled', () => reschedulings++);
  changes.on(
    'stale',
    ({ topics }) => topics.some((topic) => CALENDAR_TOPICS.includes(topic)) && reschedulings++,
  );
  const calendar = keptByVersion<Awaited<ReturnType<typeof readCalendar>>>(changes, 1, () => reschedulings);

  async function readScores() {
    const { signed, positions } = await prices();
    const { rounds, unscored } = await calendar('', () => readTogether(db, readCalendar));
    const unsigned = await readTogether(db, (moment) => readHauls(moment, UNSIGNED, positions));
    const played = keyBy([...signed, ...unsigned], ({ match }) => match.id);
    return scoresOf(
      rounds,
      unscored.map((placed) => ({ ...placed, ...played[placed.match.id] })),
    );
  }

  const kept = derive<Scores>(SCORE_TOPICS, 1);
  return () => kept(String(reschedulings), readScores);
}
