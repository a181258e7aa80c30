import type {
  FileColumn,
  ImportAnswers,
  ImportProblem,
  ImportQuestion,
  ImportReport,
  RowOutcome,
} from '@floodlit/league/imports';
import { sortBy } from 'es-toolkit';
import { Refusal } from '../../platform/http/refusal';

const MOST_LISTED = 100;
const PROBLEMS_IN_A_REFUSAL = 3;
const LONGEST_QUOTE = 60;

export function shortened(text: string) {
  const start = [...text.slice(0, 2 * LONGEST_QUOTE)].slice(0, LONGEST_QUOTE).join('');
  return start === text ? text : `${start}…`;
}

export const quoted = (text: string) => `“${shortened(text)}”`;

export const either = new Intl.ListFormat('en-GB', { type: 'disjunction' });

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

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  /** By column. */
  cells: Record<string, string>;
  /** It already has a problem, so its cells are shown for fixing but not read. */
  isFaulty?: boolean;
}

/** Findings as plain data, which can come back from the worker. */
interface Found {
  problems: ImportProblem[];
  questions: Map<string, ImportQuestion>;
  ambiguousDate: ImportReport['ambiguousDate'];
}

/** What an import has learnt about its file so far. */
export class Findings {
  readonly found: Found = { problems: [], questions: new Map(), ambiguousDate: null };
  private readonly rows: RowOutcome[] = [];

  constructor(readonly choices: ImportAnswers['choices'] = {}) {}

  problem(row: number | null, column: string | null, cause: string) {
    this.found.problems.push({ row, column, cause });
  }

  /** The admin's answer to this question, or else to all of its kind. */
  answerTo(questionId: string) {
    return this.choices?.[questionId] ?? this.choices?.[questionId.replace(/:.*/s, '')];
  }

  /** The option that the admin chose. Until there is one, the question is listed and its problem stands. */
  ask(question: ImportQuestion, problem: ImportProblem) {
    const answer = this.answerTo(question.id);
    if (question.options.some(({ value }) => value === answer)) return answer;
    if (this.found.questions.size < MOST_LISTED) this.found.questions.set(question.id, question);
    this.found.problems.push({ ...problem, questionId: question.id });
    return undefined;
  }

  add({ problems, questions, ambiguousDate }: Found) {
    for (const problem of problems) this.found.problems.push(problem);
    for (const [id, question] of questions) this.found.questions.set(id, question);
    this.found.ambiguousDate ??= ambiguousDate;
  }

  hasProblems() {
    return this.found.problems.length > 0;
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
      return !first;
    };
  }

  report(
    sheet: { rows: SheetRow[]; fileColumns: FileColumn[]; needsColumns: boolean },
    applied: boolean,
  ): ImportReport {
    const { fileColumns, needsColumns } = sheet;
    const rows = this.hasProblems() ? [] : this.rows;
    const counts = { added: 0, changed: 0, unchanged: 0, kept: 0 };
    for (const { outcome } of rows) counts[outcome]++;
    const problems = sortBy(this.found.problems, [({ row }) => row ?? 0]).slice(0, MOST_LISTED);
    const faulty = new Set(problems.map(({ row }) => row));
    return {
      ...{ applied, counts, rows, problems, fileColumns, needsColumns },
      ignoredColumns: fileColumns.flatMap(({ heading, column }) => (heading && !column ? heading : [])),
      problemCount: this.found.problems.length,
      faultyCells: Object.fromEntries(
        sheet.rows.filter(({ row }) => faulty.has(row)).map(({ row, cells }) => [row, cells]),
      ),
      questions: [...this.found.questions.values()],
      ambiguousDate: this.found.ambiguousDate,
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
