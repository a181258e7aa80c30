import { z } from 'zod';
import { defineRoutes, Id, Instant, wholeNumber } from '../api';

export const AuditSubject = z.enum(['match', 'member', 'club', 'season', 'event', 'announcement']);

/** What was changed, when it is something that belongs to the subject. */
export const AuditItem = z.enum(['matchEvent', 'lineup', 'substitution', 'signoff', 'adjustment', 'ban']);

const Fields = z.record(z.string(), z.unknown());

export const AuditEntry = z.object({
  id: z.int(),
  at: Instant,
  /** Null for the `floodlit` command. */
  authorId: Id.nullable(),
  seasonId: Id.nullable(),
  subject: AuditSubject,
  subjectId: Id,
  item: AuditItem.nullable(),
  /** The fields that changed, and any that say which item it was. Null when the record was added. */
  before: Fields.nullable(),
  /** Null when the record was deleted. */
  after: Fields.nullable(),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const HISTORY_PAGE = 50;

export const historyRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/history',
    summary: `Who changed what, newest first and ${HISTORY_PAGE} to a page, in the league or in one record`,
    access: 'admin',
    query: z.object({
      subjectId: Id.optional(),
      /** The `next` of the page before. */
      before: z.coerce
        .number<number>()
        .pipe(wholeNumber('The page', 1, Number.MAX_SAFE_INTEGER))
        .optional(),
    }),
    answer: z.object({
      entries: z.array(AuditEntry),
      /** By id, today's name of each record that the entries mention. */
      names: z.record(z.string(), z.string()),
      next: z.int().nullable(),
    }),
  },
});
