import { NoticeKind, OPT_IN_KINDS, type EmailPrefs } from '@floodlit/league/notices';
import { eq, sql } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import { emailPrefs } from '../../records/notices/tables';

export async function readEmailPrefs(db: Database, memberId: string) {
  const chosen = await db.select().from(emailPrefs).where(eq(emailPrefs.memberId, memberId));
  return Object.fromEntries([
    ...NoticeKind.options.map((kind) => [kind, !OPT_IN_KINDS.includes(kind)]),
    ...chosen.map(({ kind, isOn }) => [kind, isOn]),
  ]) as EmailPrefs;
}

export async function saveEmailPrefs(
  { db, announce }: Writing,
  memberId: string,
  choices: Partial<EmailPrefs>,
) {
  const rows = NoticeKind.options.flatMap((kind) => {
    const isOn = choices[kind];
    return isOn === undefined ? [] : [{ memberId, kind, isOn }];
  });
  if (rows.length === 0) return;
  await db
    .insert(emailPrefs)
    .values(rows)
    .onConflictDoUpdate({
      target: [emailPrefs.memberId, emailPrefs.kind],
      set: { isOn: sql`excluded.is_on` },
    });
  announce('stale', { topics: ['alerts'], memberIds: [memberId] });
}
