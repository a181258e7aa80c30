import type { AuditEntry } from '@floodlit/league/office';
import { isEqual, pickBy } from 'es-toolkit';
import { insertMany } from '../../platform/database/bulk';
import { flatMapPaced } from '../../platform/pacing';
import type { LeagueWriting } from '../writing';
import { auditEntries } from './tables';

type Fields = Record<string, unknown>;

export interface AuditedChange extends Pick<AuditEntry, 'subject' | 'subjectId' | 'seasonId'> {
  item?: AuditEntry['item'];
  /** Other records are given by id, so that a person's name is only in that person's own entries. */
  before?: Fields;
  after?: Fields;
  /** Fields that say which item this is, and so are kept even if they didn't change. */
  identifiedBy?: string[];
}

/** Writes who changed what, in the change's own transaction. A change that changed nothing is left out. */
export async function audit({ db, authorId }: LeagueWriting, changes: AuditedChange[]) {
  const at = new Date().toISOString();
  const entries = await flatMapPaced(
    changes,
    ({ subject, subjectId, seasonId, item = null, before, after, identifiedBy = [] }) => {
      if (isEqual(before, after)) return [];
      const isKept = (_value: unknown, field: string) =>
        identifiedBy.includes(field) || !isEqual(before?.[field] ?? null, after?.[field] ?? null);
      const kept = (fields?: Fields) => (fields ? pickBy(fields, isKept) : null);
      return { at, authorId, seasonId, subject, subjectId, item, before: kept(before), after: kept(after) };
    },
  );
  await insertMany(db, auditEntries, entries);
}
