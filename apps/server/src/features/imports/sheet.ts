import {
  columnProblems,
  IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  readableColumns,
  tidyCell,
  type FileColumn,
  type ImportAnswers,
  type ImportKind,
} from '@floodlit/league/imports';
import { mapValues } from 'es-toolkit';
import { readCsv } from './csv';
import { MAX_COLUMNS, MAX_LINE_LENGTH, overLimit, UnreadableFile, type FileRow } from './files';
import { Findings, quoted, shortened, type SheetRow } from './findings';
import { headingReader, kindOfFile, plainWord } from './headings';
import { withWholeName } from './names';
import { textOf } from './text';
import { isWorkbook, readWorkbook } from './workbook';

export interface SentFile {
  kind: ImportKind;
  bytes: Uint8Array;
  answers: ImportAnswers;
  /** Sent as it stands, and not through the console's preview. */
  isScripted: boolean;
}

const NOTHING_READ = { rows: [] as SheetRow[], fileColumns: [] as FileColumn[], needsColumns: false };

/** The table's rows, headings first. Undefined while a question about the whole file is open. */
async function readTable({ kind, bytes, isScripted }: SentFile, findings: Findings) {
  if (isWorkbook(bytes)) return readWorkbook(kind, bytes, findings);
  const text = textOf(bytes, findings, isScripted);
  return text === undefined ? undefined : readCsv(kind, text, MAX_IMPORT_ROWS[kind] + 1);
}

/** What each of the file's columns is read as: the admin's word, or else its heading's. */
function readColumns({ kind, answers }: SentFile, header: FileRow, rows: FileRow[]): FileColumn[] {
  const lastFilled = Math.max(...[header, ...rows].map(({ cells }) => cells.findLastIndex(Boolean)));
  const headings = header.cells.slice(0, lastFilled + 1);
  if (headings.length > MAX_COLUMNS) throw overLimit(MAX_COLUMNS, 'columns');
  // Microsoft Forms has an Email column of its own, which says this of every reply.
  const examples = headings.map(
    (_, index) => rows.find(({ cells }) => cells[index] && cells[index] !== 'anonymous')?.cells[index] ?? '',
  );
  const columns =
    answers.columns ?? headingReader(kind).columnsOf(headings, (index) => examples[index] !== '');
  return examples.map((example, index) => ({
    heading: shortened(headings[index] ?? ''),
    example: shortened(example),
    column: readableColumns(kind).find((column) => column === columns[index]) ?? null,
  }));
}

function checkColumns(
  { kind, answers }: SentFile,
  header: FileRow,
  columns: (string | null)[],
  findings: Findings,
) {
  const { missing, repeated } = columnProblems(kind, columns);
  const expected = `A ${kind} file has the headings ${IMPORT_COLUMNS[kind].required.join(', ')}.`;
  const seemsToBe = kindOfFile(header.cells) ?? kind;
  if (!answers.columns && seemsToBe !== kind && seemsToBe !== 'clubs') {
    findings.problem(null, null, `This looks like a file of ${seemsToBe}, not of ${kind}.`);
  } else if (!columns.some(Boolean)) {
    findings.problem(null, null, `No row of headings was found. ${expected}`);
  } else if (missing.length > 0) {
    findings.problem(header.row, null, `There is no heading for ${missing.join(', ')}. ${expected}`);
  } else if (repeated) {
    findings.problem(header.row, repeated, 'Two headings name this column. Keep one of them.');
  }
}

/** Why a row's cells can't be trusted to lie under their headings. */
function layoutProblem({ cells, isMisquoted }: FileRow, header: FileRow) {
  if (isMisquoted) return 'A cell opens with a quotation mark and does not end with one.';
  const stray = cells.slice(header.cells.length).find(Boolean);
  if (stray) return `${quoted(stray)} is past the last heading. A cell with a comma needs quotation marks.`;
  const long = cells.find((cell) => cell.length > MAX_LINE_LENGTH);
  return long && `${quoted(long)} is too long. Check its quotation marks.`;
}

/** Half a name would rename a known member. A dash in the other half says that there is no more. */
const nameProblem = ({ name, first_name, last_name, email }: SheetRow['cells']) =>
  email?.includes('@') && !name && !first_name !== !last_name && 'This row has only a first or a last name.';

async function readRows(file: SentFile, findings: Findings) {
  const { kind, answers } = file;
  const table = await readTable(file, findings);
  if (!table) return NOTHING_READ;
  const [header] = table;
  if (!header) throw new UnreadableFile('This file is empty.');
  const below = answers.hasNoHeadings ? table : table.slice(1);
  if (below.length > MAX_IMPORT_ROWS[kind]) throw overLimit(MAX_IMPORT_ROWS[kind], 'rows');

  const fileColumns = readColumns(file, header, below);
  const columns = fileColumns.map(({ column }) => column);
  checkColumns(file, header, columns, findings);
  if (findings.hasProblems()) return { rows: [], fileColumns, needsColumns: true };
  if (below.length === 0) findings.problem(null, null, 'There are no rows below the headings.');

  const byColumn = ({ cells }: FileRow): SheetRow['cells'] =>
    Object.fromEntries(
      columns.flatMap((column, index) => (column && cells[index] ? [[column, cells[index]]] : [])),
    );
  // Long printed lists repeat their headings.
  const isHeadings = ({ cells }: FileRow) =>
    !answers.hasNoHeadings &&
    columns.every(
      (column, index) => !column || plainWord(cells[index] ?? '') === plainWord(header.cells[index] ?? ''),
    );
  const skipped = new Set(answers.skippedRows);

  const rows = below.flatMap((fileRow): SheetRow | [] => {
    const { row, isMisquoted } = fileRow;
    const [cells, fix] = [byColumn(fileRow), answers.fixes?.[row]];
    const problem = layoutProblem(fileRow, header) ?? nameProblem(cells);
    // An open quotation swallows the rows below it, so skipping or fixing this one would lose them.
    if (problem && isMisquoted) {
      findings.problem(row, null, problem);
      return [];
    }
    if (skipped.has(row)) return [];
    if (fix) return { row, cells: { ...withWholeName(cells), ...mapValues(fix, tidyCell) } };
    if (problem) {
      findings.problem(row, null, problem);
      return { row, cells: withWholeName(mapValues(cells, shortened)), isFaulty: true };
    }
    return Object.keys(cells).length === 0 || isHeadings(fileRow) ? [] : { row, cells: withWholeName(cells) };
  });
  return { rows, fileColumns, needsColumns: false };
}

/** The records in a CSV file or a workbook. A file that can't be read as a table gives none, and a problem. */
export async function readSheet(file: SentFile) {
  const findings = new Findings(file.answers.choices);
  const sheet = await readRows(file, findings).catch((error: unknown) => {
    if (!(error instanceof UnreadableFile)) throw error;
    findings.problem(null, null, error.message);
    return NOTHING_READ;
  });
  return { ...sheet, found: findings.found };
}
