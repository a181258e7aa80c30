import { randomUUID } from 'node:crypto';
import { fromTenths, toTenths } from '@floodlit/league/fantasy';
import { tidyCell } from '@floodlit/league/imports';
import { compact } from 'es-toolkit';
import { forEachPaced } from '../../platform/pacing';
import { readClubs } from '../../records/clubs/reading';
import { saveMembers } from '../../records/members/editing';
import { planMembers, type MemberPatch } from '../../records/members/planning';
import { memberProblems } from '../../records/members/problems';
import { readMembers, type MemberRecord } from '../../records/members/reading';
import { EMPTY, readCells } from './cells';
import { differences } from './findings';
import type { Importer } from './importer';
import { memberCells } from './memberCells';
import { memberMatcher } from './memberMatching';
import { personKey } from './names';

const COLUMNS: Partial<Record<keyof MemberRecord, string>> = {
  clubId: 'club',
  shirtNumber: 'shirt_no',
  startingTenths: 'price',
};

/** Stored text may hold invisible marks, which no cell keeps. */
const ifDifferent = (cell?: string, stored?: string) =>
  cell && stored && tidyCell(cell) === tidyCell(stored) ? undefined : cell;

export const importMembers: Importer = async ({ season, rows, findings }, writing) => {
  const { db } = writing;
  const clubs = await readClubs(db, season.id);
  const clubNames = new Map<string | null, string>(clubs.map(({ id, name }) => [id, name]));
  const entries = await readCells(rows, memberCells(clubs), findings);
  const known = await readMembers(db, season.id);
  const memberOf = await memberMatcher(entries, known, findings);

  const listed = new Map<string, { row: number; patch: MemberPatch }>();
  await forEachPaced(entries, (entry) => {
    const { row, name, email, gender, club, position, role, status, price } = entry;
    const account = memberOf(entry);
    if (!account && !name) findings.problem(row, 'name', EMPTY);
    const id = account?.id ?? randomUUID();
    // `member` always ends the admin grant, whatever the stored role, so that a second import changes nothing.
    const isDemoted = role === 'member' && season.state === 'current';
    const grants = account && isDemoted ? { admin: false, scorer: account.grants.scorer } : undefined;
    const patch = {
      id,
      email,
      gender,
      position,
      status,
      grants,
      clubId: club?.id,
      name: ifDifferent(name, account?.name),
      memberNo: ifDifferent(entry.member_no, account?.memberNo),
      photoUrl: entry.photo_url,
      shirtNumber: entry.shirt_no,
      startingTenths: price && toTenths(price),
      role: role === 'admin' ? role : undefined,
      clubRole: role === 'admin' ? undefined : role,
    };
    listed.set(id, { row, patch });
  });

  const changes = await planMembers(
    db,
    season,
    [...listed.values()].map(({ patch }) => patch),
    known,
  );
  for (const { id, field, refusal } of await memberProblems(db, season, changes)) {
    findings.problem(listed.get(id)?.row ?? null, COLUMNS[field] ?? field, refusal.message);
  }

  const shown = ({
    name,
    email,
    gender,
    clubId,
    position,
    role,
    grants,
    status,
    memberNo,
    photoUrl,
    shirtNumber,
    startingTenths,
  }: MemberRecord) => ({
    name,
    email,
    gender,
    club: clubNames.get(clubId),
    position,
    role: grants.admin && role !== 'admin' ? `${role} and admin` : role,
    status,
    number: memberNo,
    photo: photoUrl,
    shirt: shirtNumber && `#${shirtNumber}`,
    price: startingTenths && fromTenths(startingTenths).toFixed(1),
  });
  const rowOfName = new Map<string, number>();
  const steppedDown = changes.filter(({ after }) => !listed.has(after.id));

  await forEachPaced(changes, ({ before, after }) => {
    const { row, patch } = listed.get(after.id) ?? {};
    if (!row) return;
    if (patch?.clubRole === 'captain' && after.clubId && after.role !== 'captain') {
      findings.problem(
        row,
        'role',
        `This file gives ${clubNames.get(after.clubId)} two captains. Make one a vice.`,
      );
    }
    const now = shown(after);
    const own = before
      ? differences(shown(before), now)
      : [after.email, now.club, now.position, now.shirt, now.role, now.status, now.price]
          .filter(Boolean)
          .join(' · ');
    const replaced = steppedDown.filter(
      (other) => after.role === 'captain' && other.after.clubId === after.clubId,
    );
    // Perhaps someone who sent the form twice, from two addresses.
    const key = personKey(after.name);
    const namesakeRow = before ? undefined : rowOfName.get(key);
    rowOfName.set(key, row);
    const note = compact([
      own,
      ...replaced.map((other) => `${other.after.name} steps down`),
      namesakeRow && `row ${namesakeRow} has the same name`,
    ]).join('; ');
    findings.outcome(row, after.name, before ? (note ? 'changed' : 'unchanged') : 'added', note);
  });

  return () => saveMembers(writing, season, changes);
};
