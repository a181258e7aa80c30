import { FORMER_MEMBER } from '@floodlit/league/accounts';
import { surnameOf } from '@floodlit/league/timeline';
import { and, eq, isNotNull, isNull, ne, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { cloneDeepWith, escapeRegExp, isEqual, isString, uniq } from 'es-toolkit';
import type { Database } from '../../../platform/database/store';
import { flatMapPaced } from '../../../platform/pacing';
import { banRulings } from '../../../records/bans/tables';
import { adjustments } from '../../../records/clubs/tables';
import { auditEntries } from '../../../records/history/tables';
import { matches } from '../../../records/matches/tables';
import { receipts } from '../../../records/members/loginTables';
import type { MemberRecord } from '../../../records/members/reading';
import { members } from '../../../records/members/tables';
import { notices } from '../../../records/notices/tables';
import { alerts } from '../../alerts/tables';
import { events } from '../../events/tables';
import { fantasyTeams } from '../../fantasy/tables';
import { announcements } from '../../notices/tables';
import { notes, signoffs } from '../../team/tables';

/** A shorter member number can't be told from a score or a minute. */
const SHORTEST_NUMBER = 4;

/** The fields of stored JSON that hold someone's words. */
const WORDED_FIELDS = [
  'reason',
  'awardReason',
  'resultNote',
  'stoppage',
  'title',
  'body',
  'venue',
  'message',
];

type Reword = (text: string) => string;

/** Rewrites a text column, or these fields of a JSON one. */
async function rewrite<Table extends PgTable>(
  db: Database,
  table: Table,
  names: (keyof Table['_']['columns'] & keyof Table)[],
  reword: Reword,
  fields = WORDED_FIELDS,
  filter?: SQL,
) {
  for (const name of names) {
    const column = table[name] as PgColumn;
    const stored = await db
      .selectDistinct({ value: column })
      .from(column.table)
      .where(and(isNotNull(column), filter));
    const changes = await flatMapPaced(stored, ({ value }) => {
      const reworded = cloneDeepWith(value, (part, field) =>
        isString(part) && (field === undefined || fields.includes(String(field))) ? reword(part) : undefined,
      );
      return isEqual(value, reworded) ? [] : [{ value, reworded }];
    });
    for (const { value, reworded } of changes)
      await db
        .update(column.table)
        .set({ [name]: reworded })
        .where(and(eq(column, value), filter));
  }
}

/** A pattern for any of these as whole words, the longest first. */
function anyOf(terms: string[]) {
  const spellings = uniq(terms.flatMap((term) => [term.normalize('NFC'), term.normalize('NFD')]))
    .sort((a, b) => b.length - a.length)
    .map((term) => escapeRegExp(term).replace(/\s+/g, '\\s+').replace(/['’]/g, "['’]"));
  return `(?<![\\p{L}\\p{N}])(?:${spellings.join('|') || '(?!)'})(?![\\p{L}\\p{N}])`;
}

/** Every name, address and number that the history knows a member by. */
async function readIdentities(db: Database, member: MemberRecord) {
  const entries = await db
    .select()
    .from(auditEntries)
    .where(and(eq(auditEntries.subjectId, member.id), isNull(auditEntries.item)));
  const versions = [member, ...entries.flatMap(({ before, after }) => [before, after])];
  const all = (field: 'name' | 'email' | 'memberNo') =>
    uniq(versions.map((version) => version?.[field]).filter(isString));
  return { names: all('name'), emails: all('email'), numbers: all('memberNo') };
}

/** Takes a member out of what others wrote. It must run while the history still has their earlier names. */
export async function eraseMentions(db: Database, member: MemberRecord) {
  const { names, emails, numbers } = await readIdentities(db, member);
  const terms = [...names, ...emails, ...numbers.filter(({ length }) => length >= SHORTEST_NUMBER)];
  const inFull = new RegExp(anyOf(terms), 'giu');
  const withoutThem: Reword = (text) => text.replace(inFull, FORMER_MEMBER);

  // A first name or a surname alone is theirs only if no other member has it.
  const others = await db.select({ name: members.name }).from(members).where(ne(members.id, member.id));
  const otherNames = others.map(({ name }) => name).join();
  const ownParts = names
    .flatMap((name) => [...name.split(' ', 1), surnameOf(name)])
    .filter((part) => part.length > 2 && !new RegExp(anyOf([part]), 'u').test(otherNames));
  const inPart = new RegExp(anyOf(ownParts), 'gu');
  const withoutAnyPart: Reword = (text) => withoutThem(text).replace(inPart, FORMER_MEMBER);

  await rewrite(db, notes, ['note'], withoutAnyPart);
  await rewrite(db, signoffs, ['reason'], withoutAnyPart);
  await rewrite(db, auditEntries, ['after'], withoutAnyPart, ['reason'], eq(auditEntries.item, 'signoff'));
  await rewrite(db, banRulings, ['reason'], withoutAnyPart);
  await rewrite(db, adjustments, ['reason'], withoutThem);
  await rewrite(
    db,
    matches,
    ['awardReason', 'resultNote', 'calledOff', 'stoppages', 'beforeWithdrawal'],
    withoutThem,
  );
  await rewrite(db, events, ['title', 'venue'], withoutThem);
  await rewrite(db, notices, ['title', 'body'], withoutThem);
  await rewrite(db, announcements, ['title', 'body'], withoutThem);
  await rewrite(db, fantasyTeams, ['name', 'lastChange'], withoutThem, ['name']);
  await rewrite(db, receipts, ['skipped'], withoutThem);
  await rewrite(db, auditEntries, ['before', 'after'], withoutThem);

  // An alert ends with a form of the surname and a minute: "· B. Smith 29'".
  const inAlert = new RegExp(`· [^·]*${anyOf(names.map(surnameOf))}[^·]*? (?=\\d+'[^·]*$)`, 'u');
  await rewrite(db, alerts, ['body'], (body) => body.replace(inAlert, '· '));
}
