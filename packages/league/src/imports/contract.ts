import { z } from 'zod';
import { defineRoutes, InSeason } from '../api';
import { DateOrder, ImportAnswers, ImportQuestion, StandingAnswers } from './answers';

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
/** Room for the largest file in base64, and its answers. */
export const MAX_GUIDED_IMPORT_BYTES = 3 * 1024 * 1024;
export const MAX_IMPORT_ROWS = { clubs: 200, members: 10_000, fixtures: 3_000 };

const ImportKind = z.enum(['clubs', 'members', 'fixtures']);
export type ImportKind = z.infer<typeof ImportKind>;

/** `row` is the number that a spreadsheet shows beside it. Null means the whole row, or the whole file. */
const ImportProblem = z.object({
  row: z.int().nullable(),
  column: z.string().nullable(),
  cause: z.string(),
  /** The question whose answer would settle it. */
  questionId: z.string().optional(),
});
export type ImportProblem = z.infer<typeof ImportProblem>;

const RowOutcome = z.object({
  row: z.int(),
  /** The club, member or match that the row is about. */
  label: z.string(),
  /** A `kept` record differs from its row, and is left alone for the reason in `note`. */
  outcome: z.enum(['added', 'changed', 'unchanged', 'kept']),
  /** What changes, or why nothing does. */
  note: z.string().nullable(),
});
export type RowOutcome = z.infer<typeof RowOutcome>;

const FileColumn = z.object({
  heading: z.string(),
  /** Its first cell that holds anything. */
  example: z.string(),
  /** What it is read as. */
  column: z.string().nullable(),
});
export type FileColumn = z.infer<typeof FileColumn>;

const ImportReport = z.object({
  /** False for a preview. */
  applied: z.boolean(),
  counts: z.record(RowOutcome.shape.outcome, z.int()),
  rows: z.array(RowOutcome),
  /** Headings that name no column of this import, whose cells were not read. */
  ignoredColumns: z.array(z.string()),
  /** The first hundred. A file with any is not imported, and `rows` is then empty. */
  problems: z.array(ImportProblem),
  problemCount: z.int(),
  /** The cells of the rows in `problems`, by row and then by column. */
  faultyCells: z.record(z.string(), z.record(z.string(), z.string())),
  /** The first hundred that are unanswered. Each also counts as a problem. */
  questions: z.array(ImportQuestion),
  fileColumns: z.array(FileColumn),
  /** No row can be read until the admin says what the columns hold. */
  needsColumns: z.boolean(),
  /** Set when day and month can't be told apart: one of the dates, and both of its readings. */
  ambiguousDate: z.object({ text: z.string(), readings: z.record(DateOrder, z.string()) }).nullable(),
});
export type ImportReport = z.infer<typeof ImportReport>;

// Strict, so that a misspelt `preview` can't import.
const ImportQuery = z.strictObject({
  ...InSeason.shape,
  preview: z.union([z.boolean(), z.stringbool()]).optional(),
});

/** A preview lists a file's problems in its answer; an import refuses the file and names the first few. */
const upload = {
  method: 'POST',
  access: 'admin',
  query: z.strictObject({ ...ImportQuery.shape, ...StandingAnswers.shape }),
  fileType: 'text/csv',
  body: z.instanceof(Uint8Array, { error: 'Send a CSV file, with the content type text/csv.' }),
  answer: ImportReport,
} as const;

export const importRoutes = defineRoutes({
  clubs: { ...upload, path: '/admin/import/clubs', summary: 'Import clubs from a CSV or .xlsx file' },
  members: { ...upload, path: '/admin/import/members', summary: 'Import members from a CSV or .xlsx file' },
  fixtures: {
    ...upload,
    path: '/admin/import/fixtures',
    summary: 'Import fixtures and results from a CSV or .xlsx file',
  },
});

export const guidedImportRoutes = defineRoutes({
  run: {
    method: 'POST',
    path: '/admin/import',
    summary: "Import a file, with answers to its preview's questions and problems",
    access: 'admin',
    query: ImportQuery,
    body: z.object({ kind: ImportKind, file: z.base64(), answers: ImportAnswers }),
    answer: ImportReport,
  },
});
