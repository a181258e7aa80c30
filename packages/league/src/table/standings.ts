import type { Club } from '../clubs';
import { byKickoff, involves, type Match } from '../matches';
import type { TableRow } from './contract';
import { resultFor, type Outcome } from './outcome';

export const FORM_LENGTH = 5;

const POINTS: Record<Outcome, number> = { W: 3, D: 1, L: 0 };

export const goalDifference = (row: Pick<TableRow, 'goalsFor' | 'goalsAgainst'>) =>
  row.goalsFor - row.goalsAgainst;

/** Until a result is signed, positions say nothing but the order of the alphabet. */
export const hasResults = (rows: readonly TableRow[]) => rows.some(({ played }) => played > 0);

function recordOf(clubId: string, signed: readonly Match[]): Omit<TableRow, 'position'> {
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
    points: outcomes.reduce((sum, outcome) => sum + POINTS[outcome], 0),
    form: outcomes.slice(-FORM_LENGTH),
  };
}

/** Ranks by points, goal difference, goals for, then name. Takes matches of any status, in any order. */
export function tableOf(clubs: readonly Pick<Club, 'id' | 'name'>[], matches: readonly Match[]): TableRow[] {
  const signed = matches
    .filter(({ status }) => status === 'signed')
    .sort((a, b) => byKickoff(a, b) || a.week - b.week);
  return clubs
    .map(({ id, name }) => ({ name, record: recordOf(id, signed) }))
    .sort(
      (a, b) =>
        b.record.points - a.record.points ||
        goalDifference(b.record) - goalDifference(a.record) ||
        b.record.goalsFor - a.record.goalsFor ||
        a.name.localeCompare(b.name, 'en'),
    )
    .map(({ record }, index) => ({ position: index + 1, ...record }));
}
