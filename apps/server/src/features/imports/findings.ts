import type { ImportProblem, ImportReport, RowOutcome } from '@floodlit/league/imports';
import { Refusal } from '../../platform/http/refusal';

const PROBLEMS_LISTED = 100;
const PROBLEMS_IN_A_REFUSAL = 3;
const LONGEST_QUOTE = 60;

export function quoted(text: string) {
  const start = [...text.slice(0, 2 * LONGEST_QUOTE)].slice(0, LONGEST_QUOTE).join('');
  return `“${start}${start === text ? '' : '…'}”`;
}

function inWords({ row, column, cause }: ImportProblem) {
  if (row === null) return cause;
  return `Row ${row}${column ? `, column ${column}` : ''}: ${cause}`;
}

/** A record as the admin reads it, by column. */
type Shown = Record<string, string | number | null | undefined>;

/** Such as "club: Ashby → Birch; role: member → vice". Empty when nothing differs. */
export const differences = (before: Shown, after: Shown) =>
  Object.keys(after)
    .filter((column) => before[column] !== after[column])
    .map((column) => `${column}: ${before[column] ?? 'none'} → ${after[column] ?? 'none'}`)
    .join('; ');

/** What an import has learnt about its file so far. */
export class Findings {
  ambiguousDate: ImportReport['ambiguousDate'] = null;
  private readonly rows: RowOutcome[] = [];

  constructor(
    readonly problems: ImportProblem[] = [],
    private readonly ignoredColumns: string[] = [],
  ) {}

  problem(row: number | null, column: string | null, cause: string) {
    this.problems.push({ row, column, cause });
  }

  hasProblems() {
    return this.problems.length > 0;
  }

  outcome(row: number, label: string, outcome: RowOutcome['outcome'], note = '') {
    this.rows.push({ row, label, outcome, note: note || null });
  }

  /** Gives a check that no two rows share a key. */
  onlyOnce(column: string | null) {
    const firstRows = new Map<string, number>();
    return (row: number, key: string, shown = key) => {
      const first = firstRows.get(key);
      if (first) this.problem(row, column, `${quoted(shown)} is also in row ${first}.`);
      else firstRows.set(key, row);
    };
  }

  report(applied: boolean): ImportReport {
    const rows = this.problems.length > 0 ? [] : this.rows;
    const counts = { added: 0, changed: 0, unchanged: 0, kept: 0 };
    for (const { outcome } of rows) counts[outcome]++;
    return {
      applied,
      counts,
      rows,
      ignoredColumns: this.ignoredColumns,
      problems: this.problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)).slice(0, PROBLEMS_LISTED),
      problemCount: this.problems.length,
      ambiguousDate: this.ambiguousDate,
    };
  }
}

export function faultyFile({ problems, problemCount, ambiguousDate }: ImportReport) {
  const named = problems.slice(0, PROBLEMS_IN_A_REFUSAL).map(inWords);
  if (problemCount > named.length) named.push(`There are ${problemCount} problems in all.`);
  return new Refusal(
    400,
    ambiguousDate ? 'ambiguous_date' : 'invalid_file',
    `Nothing was imported. ${named.join(' ')}`,
  );
}
