import type { Seen } from '@floodlit/league/api';
import { eq } from 'drizzle-orm';
import { omit, partition, pick } from 'es-toolkit';
import { MAX_ANNOUNCED } from '../../platform/changes/changes';
import { insertMany, updateMany } from '../../platform/database/bulk';
import { notFound, refuseIfChanged } from '../../platform/http/refusal';
import { mapPaced } from '../../platform/pacing';
import { audit } from '../history/audit';
import { readOpenSeason, readOpenSeasons } from '../seasons/reading';
import { seasons, type SeasonRow } from '../seasons/tables';
import type { LeagueWriting } from '../writing';
import { planMembers, withoutUnchanged, type MemberChange, type MemberPatch } from './planning';
import { memberProblems } from './problems';
import { lockMembers, readMember, readMembers, type MemberRecord } from './reading';
import { planInOtherSeason, saveRegistrations } from './registering';
import { members } from './tables';

declare module '../writing' {
  interface FollowedChanges {
    /** As the members stand in the current season. */
    members: MemberChange[];
  }
}

const accountOf = ({ after }: MemberChange) => ({
  isAdmin: after.grants.admin,
  isScorer: after.grants.scorer,
  ...pick(after, ['id', 'authId', 'email', 'name', 'status', 'photoUrl', 'memberNo']),
});

const auditedFields = (member: MemberRecord) => omit(member, ['id', 'authId', 'season', 'formerClubId']);

/** The one way to add or change members. Takes a plan that has no problems, in `writeInTurn`. */
export async function saveMembers(
  writing: LeagueWriting,
  season: SeasonRow,
  planned: MemberChange[],
  { draftFollows = true } = {},
) {
  const { db, announce } = writing;
  const changes = await withoutUnchanged(planned);
  if (changes.length === 0) return;
  const [edited, added] = partition(changes, ({ before }) => before !== undefined);
  const editedIds = edited.map(({ after }) => after.id);
  const [withNewKey, withSameKeys] = partition(
    edited,
    ({ before, after }) => before?.email !== after.email || before.memberNo !== after.memberNo,
  );

  await lockMembers(db, editedIds);
  await insertMany(db, members, await mapPaced(added, accountOf));
  await saveRegistrations(db, season, changes);
  const other = (await readOpenSeasons(db)).find(
    ({ id, state }) => id !== season.id && (draftFollows || state === 'current'),
  );
  const inOther = other ? await planInOtherSeason(db, other, edited) : [];
  if (other) await saveRegistrations(db, other, inOther);
  await updateMany(db, members, await mapPaced(withSameKeys, accountOf));
  await audit(
    writing,
    await mapPaced(changes, ({ before, after }) => ({
      subject: 'member',
      subjectId: after.id,
      seasonId: season.id,
      before: before && auditedFields(before),
      after: auditedFields(after),
    })),
  );

  // The follow-ups may lock matches and so delay a goal, which is why they come this late.
  await writing.followUp('members', season.state === 'current' ? changes : inOther);
  // Last, because a new address or number blocks goals that name the member, and a goal locks its match first.
  await updateMany(db, members, await mapPaced(withNewKey, accountOf));
  if (edited.length > MAX_ANNOUNCED) return announce('everything', null);
  for (const memberId of editedIds) announce('account', { memberId });
  announce('stale', { topics: ['members'] });
}

/** Plans and saves these changes, or refuses them all for the first problem. */
export async function patchMembers(writing: LeagueWriting, season: SeasonRow, patches: MemberPatch[]) {
  const changes = await planMembers(writing.db, season, patches);
  const [problem] = await memberProblems(writing.db, season, changes);
  if (problem) throw problem.refusal;
  await saveMembers(writing, season, changes);
}

/** Plans and saves one member's change. A patch with a name may add the member. */
export async function editMember(
  writing: LeagueWriting,
  form: MemberPatch & { seen?: Seen },
  seasonId?: string,
) {
  const { db } = writing;
  const season = await readOpenSeason(db, seasonId);
  const [known] = await readMembers(db, season.id, eq(members.id, form.id));
  if (known) refuseIfChanged(known, form);
  // An erased member keeps their row, which a form opened earlier must not fill again.
  else if (!form.name || (await db.$count(members, eq(members.id, form.id)))) throw notFound('member');
  // An unchanged number without `seen` comes from a program, not a form. It is no choice, so a new clubmate's wins.
  const isBroughtAlong = !form.seen && form.shirtNumber === known?.shirtNumber;
  const shirtNumber = isBroughtAlong ? undefined : form.shirtNumber;
  await patchMembers(writing, season, [{ ...omit(form, ['seen']), shirtNumber }]);
  return readMember(db, form.id, season.id);
}

/** A closed season shows today's names and photos, so phones must drop their copies of it when one changes. */
export async function amendClosedSeasons(changes: MemberChange[], { db, announce }: LeagueWriting) {
  const isShown = ({ before, after }: MemberChange) =>
    before && (before.name !== after.name || before.photoUrl !== after.photoUrl);
  if (!changes.some(isShown)) return;
  await db.update(seasons).set({ amendedAt: new Date().toISOString() }).where(eq(seasons.state, 'closed'));
  announce('stale', { topics: ['seasons'] });
}
