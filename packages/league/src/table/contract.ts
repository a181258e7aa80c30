import { z } from 'zod';
import { defineRoutes, Id } from '../api';
import { Outcome } from './outcome';

const Count = z.int().min(0);

export const TableRow = z.object({
  position: z.int().positive(),
  clubId: Id,
  played: Count,
  won: Count,
  drawn: Count,
  lost: Count,
  goalsFor: Count,
  goalsAgainst: Count,
  points: Count,
  /** The last five signed results, oldest first. */
  form: z.array(Outcome),
});
export type TableRow = z.infer<typeof TableRow>;

export const tableRoutes = defineRoutes({
  table: {
    method: 'GET',
    path: '/table',
    summary: "This season's table, from signed results only",
    access: 'member',
    answer: z.object({ rows: z.array(TableRow) }),
    follows: ['table', 'clubs', 'rules'],
  },
});
