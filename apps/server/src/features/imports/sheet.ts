import {
  IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  type ImportKind,
  type ImportProblem,
} from '@floodlit/league/imports';
import Papa from 'papaparse';
import { quoted } from './findings';
import { columnFinder } from './headings';
import { textOf } from './text';

const MAX_TITLE_ROWS = 30;
const MAX_LINES = 100_000;
const MAX_LINE_LENGTH = 20_000;
const IGNORED_COLUMNS_LISTED = 100;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  /** By column. Empty cells are left out. */
  cells: Partial<Record<string, string>>;
}

interface Sheet {
  rows: SheetRow[];
  ignoredColumns: string[];
  problems: ImportProblem[];
}

const lineBreaksIn = (text: string) => text.split('\n').length - 1;

const tidy = (cell: string) =>
  cell
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^"([^"]*)"$/, '$1')
    .normalize();

/** How many lines lie above the one that names the most columns. Negative if none names any. */
function titleLength(lines: string[], isHeading: (cell: string) => unknown) {
  const scores = lines
    .slice(0, MAX_TITLE_ROWS + 1)
    .map((line) => line.split(/[,;\t|]/).filter(isHeading).length);
  return scores.indexOf(Math.max(1, ...scores));
}

/** The rows that hold anything, numbered from `firstRow`. It stops at the first past `limit`. */
function splitRows(text: string, firstRow: number, limit: number) {
  const rows: { row: number; cells: string[]; isMisquoted: boolean }[] = [];
  let [row, position] = [firstRow - 1, 0];
  Papa.parse<string[]>(text, {
    newline: '\n',
    skipEmptyLines: 'greedy',
    step({ data, errors, meta: { cursor } }, parser) {
      // Skipped rows count, and a line break inside a cell doesn't.
      row += 1 + lineBreaksIn(text.slice(position, cursor - 1)) - lineBreaksIn(data.join(''));
      position = cursor;
      const isMisquoted = errors.some(({ type }) => type === 'Quotes');
      if (rows.push({ row, cells: data.map(tidy), isMisquoted }) > limit) parser.abort();
    },
  });
  return rows;
}

/** The rows below a CSV file's headings. A file that can't be read as a table gives none, and a problem. */
export function readSheet({ kind, bytes }: { kind: ImportKind; bytes: Uint8Array }): Sheet {
  const unusable = (row: number | null, column: string | null, cause: string) => ({
    rows: [],
    ignoredColumns: [],
    problems: [{ row, column, cause }],
  });
  const overLimit = (most: number, of: string) =>
    unusable(null, null, `A ${kind} file can have at most ${most.toLocaleString('en')} ${of}.`);
  const text = textOf(bytes);
  if (text === null) {
    return unusable(
      null,
      null,
      "This isn't a CSV file. In your spreadsheet, choose Save As, then CSV UTF-8.",
    );
  }
  if (!text.trim()) return unusable(null, null, 'This file is empty.');

  const { required, optional } = IMPORT_COLUMNS[kind];
  const expected = `A ${kind} file has the headings ${required.join(', ')}.`;
  const columnNamed = columnFinder([...required, ...optional]);
  const lines = text.split(/\r\n?|\n/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) return overLimit(MAX_LINES, 'lines, empty ones included');
  if (lines.some((line) => line.length > MAX_LINE_LENGTH))
    return overLimit(MAX_LINE_LENGTH, 'characters in a line');
  const skipped = titleLength(lines, columnNamed);
  const limit = MAX_IMPORT_ROWS[kind];
  const [header, ...rows] =
    skipped < 0 ? [] : splitRows(lines.slice(skipped).join('\n').trimEnd(), skipped + 1, limit + 1);
  if (!header) return unusable(null, null, `No row of headings was found. ${expected}`);

  const columns = header.cells.map(columnNamed);
  const missing = required.filter((column) => !columns.includes(column));
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (missing.length > 0)
    return unusable(header.row, null, `There is no heading for ${missing.join(', ')}. ${expected}`);
  if (repeated) return unusable(header.row, repeated, 'Two headings name this column. Remove or rename one.');
  if (rows.length === 0) return unusable(null, null, 'There are no rows below the headings.');
  if (rows.length > limit) return overLimit(limit, 'rows');
  const ignored = header.cells.filter((heading) => heading && !columnNamed(heading));

  const problems: ImportProblem[] = [];
  const usable = rows.flatMap(({ row, cells, isMisquoted }) => {
    const faulty = (column: string | null, cause: string) => {
      problems.push({ row, column, cause });
      return [];
    };
    if (isMisquoted) return faulty(null, 'A cell opens with a quotation mark and does not end with one.');
    const stray = cells.slice(columns.length).find(Boolean);
    if (stray) {
      return faulty(
        null,
        `${quoted(stray)} is past the last heading. A cell with a comma needs quotation marks.`,
      );
    }
    const filled = cells.flatMap((cell, index) =>
      cell && columns[index] ? [[columns[index], cell] as const] : [],
    );
    const [column, long] = filled.find(([, cell]) => cell.length > MAX_LINE_LENGTH) ?? [];
    if (column && long) return faulty(column, `${quoted(long)} is too long. Check its quotation marks.`);
    // Long printed lists repeat their headings.
    const isHeadings =
      filled.length >= required.length && filled.every(([column, cell]) => columnNamed(cell) === column);
    return filled.length === 0 || isHeadings ? [] : { row, cells: Object.fromEntries(filled) };
  });
  return { rows: usable, ignoredColumns: ignored.slice(0, IGNORED_COLUMNS_LISTED), problems };
}
