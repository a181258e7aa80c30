import type { Club } from '../clubs';
import { byResultDate, involves, type Match, type Sides } from '../matches';
import type { Adjustment, TableRow } from './contract';
import { resultFor, type Outcome } from './outcome';

export const FORM_LENGTH = 5;

const POINTS: Record<Outcome, number> = { W: 3, D: 1, L: 0 };
const COLUMNS = { W: 'won', D: 'drawn', L: 'lost' } as const;

export const goalDifference = (row: Pick<TableRow, 'goalsFor' | 'goalsAgainst'>) =>
  row.goalsFor - row.goalsAgainst;

/** Until a result is signed, positions say nothing but the order of the alphabet. */
export const hasResults = (rows: readonly TableRow[]) => rows.some(({ played }) => played > 0);

type TableClub = Pick<Club, 'id' | 'name' | 'withdrawal'>;

/** A void match counts in no table row and no form guide. Its players keep their stats. */
export const isVoid = (match: Sides, clubs: readonly TableClub[]) =>
  clubs.some(({ id, withdrawal }) => withdrawal === 'void' && involves(match, id));

const NO_RESULTS = { played: 0, won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0, points: 0 };

/** A table that is given its signed results one by one, oldest first. */
export function startTable(clubs: readonly TableClub[]) {
  const records = new Map(
    clubs.map((club) => [club.id, { club, totals: { ...NO_RESULTS }, outcomes: new Array<Outcome>() }]),
  );

  function addResult(match: Match) {
    if (isVoid(match, clubs)) return;
    for (const clubId of [match.homeId, match.awayId]) {
      const record = records.get(clubId);
      if (!record) continue;
      const { totals, outcomes } = record;
      const { outcome, scored, conceded } = resultFor(match, clubId);
      outcomes.push(outcome);
      totals.played++;
      totals[COLUMNS[outcome]]++;
      totals.goalsFor += scored;
      totals.goalsAgainst += conceded;
      totals.points += POINTS[outcome];
    }
  }

  /** Ranks by points, goal difference, goals for, then name, with withdrawn clubs last. */
  const rows = (adjustments: readonly Adjustment[]): TableRow[] =>
    [...records.values()]
      .map(({ club: { id: clubId, name, withdrawal }, totals, outcomes }) => {
        const adjustment = adjustments
          .filter((made) => made.clubId === clubId)
          .reduce((sum, { points }) => sum + points, 0);
        const record = {
          clubId,
          ...totals,
          points: totals.points + adjustment,
          adjustment,
          withdrawn: Boolean(withdrawal),
          form: outcomes.slice(-FORM_LENGTH),
        };
        return { name, record };
      })
      .sort(
        (a, b) =>
          Number(a.record.withdrawn) - Number(b.record.withdrawn) ||
          b.record.points - a.record.points ||
          goalDifference(b.record) - goalDifference(a.record) ||
          b.record.goalsFor - a.record.goalsFor ||
          a.name.localeCompare(b.name, 'en'),
      )
      .map(({ record }, index) => ({ position: index + 1, ...record }));

  return { addResult, rows };
}

/** Takes matches of any status, in any order. */
export function tableOf(
  clubs: readonly TableClub[],
  matches: readonly Match[],
  adjustments: readonly Adjustment[] = [],
): TableRow[] {
  const table = startTable(clubs);
  matches
    .filter((match) => match.status === 'signed')
    .sort((a, b) => byResultDate(a, b) || a.week - b.week)
    .forEach(table.addResult);
  return table.rows(adjustments);
}
