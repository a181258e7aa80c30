import { z } from 'zod';

export const DateOrder = z.enum(['day-first', 'month-first']);
export type DateOrder = z.infer<typeof DateOrder>;

/** What spreadsheets save CSV in, the commonest 8-bit ones first. UTF-16 announces itself. */
export const Encoding = z.enum([
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1254',
  'windows-1257',
  'windows-1251',
  'windows-1253',
  'utf-8',
]);

/** Answers that a script can give in the query, each for every question of its kind. */
export const StandingAnswers = z.object({
  encoding: Encoding.optional(),
  sheet: z.string().max(100).optional(),
  dateOrder: DateOrder.optional(),
  bareTimes: z.enum(['am', 'pm']).optional(),
  lookalikes: z.enum(['same', 'different']).optional(),
});

/** The answer to a question about an unknown value that leaves its rows out. */
export const SKIP_ROWS = 'skip';

/** Something that only the file's author can settle. */
export const ImportQuestion = z.object({
  /** Its kind, then after a colon what it is about. */
  id: z.string(),
  title: z.string(),
  detail: z.string(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
});
export type ImportQuestion = z.infer<typeof ImportQuestion>;

const Text = z.string().max(2000);

/** What the admin has told the preview about a file. */
export const ImportAnswers = z.object({
  /** An option's value, by its question's id or kind. */
  choices: z.record(Text, Text.optional()).optional(),
  /** What each of the file's columns holds, from the left. An empty name leaves one unread. */
  columns: z.array(Text).max(1000).optional(),
  /** The table starts with a record. */
  hasNoHeadings: z.boolean().optional(),
  /** Cells to use in place of the file's, by row and then by column. */
  fixes: z.record(Text, z.record(Text, Text)).optional(),
  skippedRows: z.array(z.int()).max(10_000).optional(),
});
export type ImportAnswers = z.infer<typeof ImportAnswers>;
