import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@floodlit/league/accounts';
import { erasureRoutes } from '@floodlit/league/erasure';
import { historyRoutes, officeRoutes } from '@floodlit/league/office';
import { expect } from 'vitest';
import { refused, test } from './fixtures';

test("the last admin can't be erased, but one of two can", async ({ admin, office, league, fingerprint }) => {
  const before = await fingerprint();
  expect(await admin.refusal(erasureRoutes.erase, { params: league.admin })).toMatchObject(
    refused('last_admin'),
  );
  expect(await fingerprint()).toEqual(before);
  await office.edit(league.member, { role: 'admin' });
  await admin.call(erasureRoutes.erase, { params: league.admin });
  expect(await admin.refusal(accountRoutes.me)).toMatchObject({ status: 401 });
});

test("an erased member can't be brought back, but can join anew", async ({
  admin,
  office,
  league,
  fingerprint,
}) => {
  const { member } = league;
  await admin.call(erasureRoutes.erase, { params: member });
  const erased = await fingerprint();
  await admin.call(erasureRoutes.erase, { params: member });
  expect(await office.member(member)).toBeUndefined();
  for (const route of [officeRoutes.saveMember, accountRoutes.setStatus])
    expect(await admin.refusal(route, { params: member, body: member })).toMatchObject({ status: 404 });
  expect(await fingerprint()).toEqual(erased);

  await admin.call(officeRoutes.saveMember, { params: { id: randomUUID() }, body: member });
  await office.startSeason();
  expect(await office.squadOf(league.home)).toHaveLength(9);
});

test('a namesake keeps their name and its history', async ({ admin, office, side: { cal, ivo } }) => {
  await office.edit(ivo, { name: cal.name });
  await admin.call(erasureRoutes.erase, { params: cal });
  expect(await office.member(ivo)).toMatchObject({ name: cal.name });
  const { entries } = await admin.call(historyRoutes.list, { query: { subjectId: ivo.id } });
  expect(entries).toMatchObject([{ after: { name: cal.name } }]);
});

test("a first name goes from the history's copy of a dispute", async ({
  admin,
  office,
  captain,
  desk,
  kickOff,
  side: { cal },
}) => {
  await office.edit(cal, { name: 'Caspian Reed' });
  await kickOff();
  await desk.whistle('fulltime');
  await captain.dispute('Caspian scored');
  await admin.call(erasureRoutes.erase, { params: cal });
  const { entries } = await admin.call(historyRoutes.list, { query: { subjectId: desk.id } });
  expect(entries.find(({ item }) => item === 'signoff').after.reason).toBe('Former member scored');
});
