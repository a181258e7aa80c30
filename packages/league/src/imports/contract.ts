import { z } from 'zod';
import { defineRoutes, InSeason } from '../api';

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
export const MAX_IMPORT_ROWS = { clubs: 200, members: 10_000, fixtures: 3_000 };

export const DateOrder = z.enum(['day-first', 'month-first']);
export type DateOrder = z.infer<typeof DateOrder>;

/** `row` is the number that a spreadsheet shows beside it. Null means the whole row, or the whole file. */
const ImportProblem = z.object({ row: z.int().nullable(), column: z.string().nullable(), cause: z.string() });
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
  /** Set when day and month can't be told apart: one of the dates, and both of its readings. */
  ambiguousDate: z.object({ text: z.string(), readings: z.record(DateOrder, z.string()) }).nullable(),
});
export type ImportReport = z.infer<typeof ImportReport>;

/** A preview lists a file's problems in its answer; an import refuses the file and names the first few. */
const upload = {
  method: 'POST',
  access: 'admin',
  // Strict, so that a misspelt `preview` can't import.
  query: z.strictObject({
    ...InSeason.shape,
    preview: z.union([z.boolean(), z.stringbool()]).optional(),
    dateOrder: DateOrder.optional(),
  }),
  fileType: 'text/csv',
  body: z.instanceof(Uint8Array, { error: 'Send a CSV file, with the content type text/csv.' }),
  answer: ImportReport,
} as const;

export const importRoutes = defineRoutes({
  clubs: { ...upload, path: '/admin/import/clubs', summary: 'Import clubs from a CSV file' },
  members: { ...upload, path: '/admin/import/members', summary: 'Import members from a CSV file' },
  fixtures: {
    ...upload,
    path: '/admin/import/fixtures',
    summary: 'Import fixtures and results from a CSV file',
  },
});
export type ImportKind = keyof typeof importRoutes;
