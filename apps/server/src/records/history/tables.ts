import { AuditItem, AuditSubject } from '@floodlit/league/office';
import { bigint, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../../platform/database/columns';

/** It has no foreign keys, because an entry outlives a deleted match, club or draft. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    authorId: uuid(),
    seasonId: uuid(),
    subject: oneOf(AuditSubject).notNull(),
    subjectId: uuid().notNull(),
    item: oneOf(AuditItem),
    before: jsonb().$type<Record<string, unknown>>(),
    after: jsonb().$type<Record<string, unknown>>(),
  },
  (table) => [index('audit_entries_of_subject').on(table.subjectId, table.id)],
);
