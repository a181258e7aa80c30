import { involves, isToBePlayed, opponentOf } from '../matches';
import type { TableRow } from './contract';
import { hasResults } from './standings';
import type { SeasonWeek } from './weeks';

export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const RATED_WEEKS = 5;

/** How hard it is to play a club, from its place in the table. */
export function difficultyOf(rows: readonly TableRow[], opponentId: string): Difficulty {
  const position = rows.find(({ clubId }) => clubId === opponentId)?.position;
  if (!position || !hasResults(rows)) return 3;
  if (position <= 3) return 5;
  if (position <= 6) return 4;
  if (position <= 10) return 3;
  return position <= 13 ? 2 : 1;
}

/** What a club has yet to play in a week: usually one match, but after a move none or two. */
export const ratedFixtures = (rows: readonly TableRow[], { matches }: SeasonWeek, clubId: string) =>
  matches
    .filter((match) => isToBePlayed(match) && involves(match, clubId))
    .map((match) => {
      const opponentId = opponentOf(match, clubId);
      return { matchId: match.id, opponentId, difficulty: difficultyOf(rows, opponentId) };
    });
