import type { Club } from '../clubs';
import { byResultDate, involves, type Match, type Sides } from '../matches';
import type { Adjustment, TableRow } from './contract';
import { resultFor, type Outcome } from './outcome';

export const FORM_LENGTH = 5;

const POINTS: Record<Outcome, number> = { W: 3, D: 1, L: 0 };

export const goalDifference = (row: Pick<TableRow, 'goalsFor' | 'goalsAgainst'>) =>
  row.goalsFor - row.goalsAgainst;

/** Until a result is signed, positions say nothing but the order of the alphabet. */
export const hasResults = (rows: readonly TableRow[]) => rows.some(({ played }) => played > 0);

type TableClub = Pick<Club, 'id' | 'name' | 'withdrawal'>;

/** A void match counts in no table row and no form guide. Its players keep their stats. */
export const isVoid = (match: Sides, clubs: readonly TableClub[]) =>
  clubs.some(({ id, withdrawal }) => withdrawal === 'void' && involves(match, id));

function recordOf(
  { id: clubId, withdrawal }: TableClub,
  signed: readonly Match[],
  adjustments: readonly Adjustment[],
): Omit<TableRow, 'position'> {
  const adjustment = adjustments
    .filter((made) => made.clubId === clubId)
    .reduce((sum, { points }) => sum + points, 0);
  const results = signed.filter((match) => involves(match, clubId)).map((match) => resultFor(match, clubId));
  const outcomes = results.map(({ outcome }) => outcome);
  const count = (wanted: Outcome) => outcomes.filter((outcome) => outcome === wanted).length;
  return {
    clubId,
    played: results.length,
    won: count('W'),
    drawn: count('D'),
    lost: count('L'),
    goalsFor: results.reduce((sum, { scored }) => sum + scored, 0),
    goalsAgainst: results.reduce((sum, { conceded }) => sum + conceded, 0),
    points: outcomes.reduce((sum, outcome) => sum + POINTS[outcome], adjustment),
    adjustment,
    withdrawn: Boolean(withdrawal),
    form: outcomes.slice(-FORM_LENGTH),
  };
}

/**
 * Ranks by points, goal difference, goals for, then name, with withdrawn clubs last. Takes matches of any
 * status, in any order.
 */
export function tableOf(
  clubs: readonly TableClub[],
  matches: readonly Match[],
  adjustments: readonly Adjustment[] = [],
): TableRow[] {
  const signed = matches
    .filter((match) => match.status === 'signed' && !isVoid(match, clubs))
    .sort((a, b) => byResultDate(a, b) || a.week - b.week);
  return clubs
    .map((club) => ({ name: club.name, record: recordOf(club, signed, adjustments) }))
    .sort(
      (a, b) =>
        Number(a.record.withdrawn) - Number(b.record.withdrawn) ||
        b.record.points - a.record.points ||
        goalDifference(b.record) - goalDifference(a.record) ||
        b.record.goalsFor - a.record.goalsFor ||
        a.name.localeCompare(b.name, 'en'),
    )
    .map(({ record }, index) => ({ position: index + 1, ...record }));
}
