import { z } from 'zod';
import { defineRoutes, Id, InSeason, Instant } from '../api';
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
  /** With the adjustments, so it can be below zero. */
  points: z.int(),
  /** The sum of the club's points adjustments. */
  adjustment: z.int().default(0),
  withdrawn: z.boolean().default(false),
  /** The last five signed results, oldest first. */
  form: z.array(Outcome),
});
export type TableRow = z.infer<typeof TableRow>;

/** A deduction is negative. */
export const Adjustment = z.object({
  id: Id,
  clubId: Id,
  points: z.int(),
  reason: z.string(),
  createdAt: Instant.optional(),
});
export type Adjustment = z.infer<typeof Adjustment>;

export const tableRoutes = defineRoutes({
  table: {
    method: 'GET',
    path: '/table',
    summary: "A season's table, from signed results only, and its points adjustments",
    access: 'member',
    query: InSeason,
    answer: z.object({ rows: z.array(TableRow), adjustments: z.array(Adjustment).default([]) }),
    follows: ['table', 'clubs', 'rules'],
  },
});
