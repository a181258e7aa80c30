import { randomUUID } from 'node:crypto';
import type { Member } from '@floodlit/league/accounts';
import { fromTenths, toTenths } from '@floodlit/league/fantasy';
import { gapsInRecord } from '@floodlit/league/office';
import { lockAdmins } from '../../records/members/editing';
import { members } from '../../records/members/tables';
import type { Writing } from '../../platform/changes/changes';
import { clubs } from '../../records/clubs/tables';
import { insertMany, updateMany } from '../../platform/database/bulk';
import { isAmong } from '../../platform/database/columns';
import { startingPrices } from '../fantasy/tables';
import { restampMatches } from '../../records/matches/revs';
import { memberNumbers } from '../../records/members/numbers';
import { readRules } from '../../records/seasons/reading';
import { EMPTY, readCells } from './cells';
import { differences, quoted, type Findings } from './findings';
import type { Importer } from './importer';
import { memberCells } from './memberCells';

interface Edit {
  row: number;
  before: Member | undefined;
  after: Member;
  price: number | undefined;
}

const canAdminister = ({ role, status }: Member) => role === 'admin' && status === 'approved';

function checkAnAdminStays(known: Member[], edits: Edit[], findings: Findings) {
  const afterwards = new Map(
    [...known, ...edits.map(({ after }) => after)].map((member) => [member.id, member]),
  );
  if ([...afterwards.values()].some(canAdminister)) return;
  for (const { row, before, after } of edits) {
    if (!before || !canAdminister(before)) continue;
    findings.problem(
      row,
      after.role === 'admin' ? 'status' : 'role',
      'This would leave the league without an admin.',
    );
  }
}

async function save(writing: Writing, edits: Edit[]) {
  const { db, announce } = writing;
  const changed = edits.filter(({ before }) => before);
  const prices = edits.flatMap(({ after, price }) =>
    price ? { memberId: after.id, tenths: toTenths(price) } : [],
  );
  // Timelines carry names. On 'everything', each instance also checks its sessions and sockets again.
  if (changed.some(({ before, after }) => before?.name !== after.name)) await restampMatches(writing);
  else if (changed.length > 0) announce('everything', null);
  else announce('stale', { topics: ['members'] });

  await updateMany(
    db,
    members,
    changed.map(({ after }) => after),
  );
  await insertMany(
    db,
    members,
    edits.flatMap(({ before, after }) => (before ? [] : after)),
  );
  await db.delete(startingPrices).where(
    isAmong(
      startingPrices.memberId,
      prices.map(({ memberId }) => memberId),
    ),
  );
  await insertMany(db, startingPrices, prices);
}

export const importMembers: Importer = async ({ rows, findings }, writing) => {
  const { db } = writing;
  // Every other change to a member takes this lock, so none can slip in between the reading and the saving.
  await lockAdmins(db);
  const { season } = await readRules(db);
  const allClubs = await db.select().from(clubs);
  const known = await db.select().from(members);
  const prices = new Map(
    (await db.select().from(startingPrices)).map(({ memberId, tenths }) => [memberId, fromTenths(tenths)]),
  );
  const clubNames = new Map<string | null, string>(allClubs.map(({ id, name }) => [id, name]));
  const byEmail = new Map(known.map((member) => [member.email, member]));
  const byNumber = new Map(known.map((member) => [member.memberNo, member]));

  const entries = readCells(rows, memberCells(allClubs), findings);
  const nextNumber = memberNumbers(season, [
    ...byNumber.keys(),
    ...entries.flatMap((entry) => entry.member_no ?? []),
  ]);
  const [emailOnce, numberOnce] = [findings.onlyOnce('email'), findings.onlyOnce('member_no')];
  const shown = (
    { name, gender, clubId, position, role, status, memberNo, photoUrl }: Member,
    price?: number,
  ) => ({
    ...{ name, gender, club: clubNames.get(clubId), position, role, status },
    ...{ number: memberNo, photo: photoUrl, price: price?.toFixed(1) },
  });

  const edits = entries.flatMap(({ row, email, price, ...cells }): Edit[] => {
    const before = byEmail.get(email);
    const after: Member = {
      ...(before ?? { id: randomUUID(), authId: randomUUID(), email, season }),
      name: cells.name ?? before?.name ?? '',
      gender: cells.gender ?? before?.gender ?? null,
      clubId: cells.club?.id ?? before?.clubId ?? null,
      position: cells.position ?? before?.position ?? null,
      role: cells.role ?? before?.role ?? 'member',
      status: cells.status ?? before?.status ?? 'approved',
      memberNo: cells.member_no ?? before?.memberNo ?? nextNumber(),
      photoUrl: cells.photo_url ?? before?.photoUrl ?? null,
    };

    emailOnce(row, email);
    if (cells.member_no) numberOnce(row, cells.member_no);
    const holder = byNumber.get(after.memberNo);
    if (holder && holder !== before) {
      findings.problem(
        row,
        'member_no',
        `${quoted(after.memberNo)} belongs to ${holder.name} (${holder.email}).`,
      );
    }
    if (!after.name) findings.problem(row, 'name', EMPTY);
    for (const { field, message } of gapsInRecord(after)) {
      findings.problem(row, field === 'clubId' ? 'club' : field, message);
    }

    const now = shown(after, price ?? prices.get(after.id));
    const note = before
      ? differences(shown(before, prices.get(before.id)), now)
      : [email, now.club, now.position, now.role, now.status, now.price].filter(Boolean).join(' · ');
    findings.outcome(row, after.name, before ? (note ? 'changed' : 'unchanged') : 'added', note);
    return note ? [{ row, before, after, price }] : [];
  });
  checkAnAdminStays(known, edits, findings);

  return () => save(writing, edits);
};
