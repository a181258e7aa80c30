import { randomUUID } from 'node:crypto';
import { inboxRoutes, teamRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { ago } from '../support';
import { ROUTES } from '../support/routes';
import { refused, test } from './fixtures';

const NOTE = 'Torn ligament, scan on Friday';

const save = ({ call, params }, { id }, row, about) =>
  call(teamRoutes.saveAvailability, { params, body: { players: [{ memberId: id, ...row }], ...about } });
const seenByAdmin = async (admin, { params }) =>
  (await admin.call(inboxRoutes.availability, { params })).players;

test('a save changes only its rows and keeps an old note, and each club sees only its own', async ({
  captain,
  vice,
  rival,
  admin,
  side,
  league,
}) => {
  await captain.mark([side.cal], 'injured', NOTE);
  await captain.mark([side.dee], 'confirmed');
  await rival.mark([league.rival], 'not_coming');
  await vice.mark([side.cal], 'unsure', ' ');

  expect(await seenByAdmin(admin, captain)).toMatchObject([
    { name: 'Ada Birch', state: 'not_coming', note: null },
    { name: 'Cal Ashby', state: 'unsure', updatedBy: side.ben.id, note: NOTE, notedByName: 'Ada Ashby' },
    { name: 'Dee Ashby', state: 'confirmed', hasNote: false },
  ]);
  const read = async ({ call, params }) => (await call(teamRoutes.availability, { params })).players;
  expect(await read(rival)).toMatchObject([{ memberId: league.rival.id }]);
  expect(await read(captain)).toContainEqual(
    expect.objectContaining({ memberId: side.cal.id, hasNote: true }),
  );
});

test("neither a repeated save nor a late one overwrites the vice's later change", async ({
  captain,
  vice,
  admin,
  side,
}) => {
  const writeId = randomUUID();
  await save(captain, side.cal, { state: 'unsure' }, { writeId });
  await vice.mark([side.cal], 'confirmed');
  await save(captain, side.cal, { state: 'unsure' }, { writeId });
  await save(captain, side.cal, { state: 'injured', note: NOTE }, { savedAt: ago({ hours: 2 }) });
  expect(await seenByAdmin(admin, captain)).toMatchObject([{ state: 'confirmed', note: NOTE }]);

  await vice.mark([side.cal], 'confirmed', 'Fit again');
  await save(captain, side.cal, { state: 'injured', note: NOTE }, { savedAt: ago({ hours: 1 }) });
  expect(await seenByAdmin(admin, captain)).toMatchObject([{ state: 'confirmed', note: 'Fit again' }]);

  await save(captain, side.cal, { state: 'injured' }, { savedAt: ago({ days: -30 }) });
  await vice.mark([side.cal], 'unsure');
  expect(await seenByAdmin(admin, captain)).toMatchObject([{ state: 'unsure' }]);
});

test('a bad row refuses the whole save', async ({ captain, side, league }) => {
  for (const args of [
    [[side.cal, league.rival], 'confirmed'],
    [[side.cal, league.pending], 'confirmed'],
    [[side.cal, side.cal], 'confirmed'],
    [[side.cal], 'asleep'],
    [[side.cal], 'injured', 'x'.repeat(501)],
    [[side.cal], 'injured', 'nul\0'],
  ]) {
    expect(await captain.mark(...args)).toMatchObject(refused('invalid', 400));
  }
  expect((await captain.dugout()).availability).toEqual([]);
  expect((await captain.mark([side.cal], 'injured', 'x'.repeat(500))).players).toHaveLength(1);
});

test("a note's text is in no answer or socket message outside the admin's routes", async ({
  captain,
  rival,
  member,
  admin,
  side,
  league,
}) => {
  const callers = [captain, rival, member, admin];
  const sockets = await Promise.all(callers.map((caller) => caller.watch(league.matchA.id)));
  const seen = [
    await captain.mark([side.cal], 'injured', NOTE),
    await captain.mark([side.cal], 'injured', NOTE.repeat(30)),
  ];
  const messages = await Promise.all(sockets.map((socket) => socket.drain()));
  expect(messages.map((told) => told.flatMap(({ stale }) => stale))).toEqual([
    ['team'],
    [],
    ['team'],
    ['team'],
  ]);

  for (const route of ROUTES.filter(({ method, access }) => method === 'GET' && access !== 'admin')) {
    for (const { id } of route.params ? [league.matchA, league.home, side.cal] : [{}]) {
      seen.push(await Promise.all(callers.map((caller) => caller.send(route, { params: { id } }))));
    }
  }
  expect(JSON.stringify(seen)).toContain('"hasNote":true');
  expect(JSON.stringify([seen, messages])).not.toContain(NOTE);
  expect((await admin.call(inboxRoutes.notes)).notes).toMatchObject([
    { note: NOTE, name: 'Cal Ashby', match: { id: league.matchA.id } },
  ]);
});
