import { randomUUID } from 'node:crypto';
import { inboxRoutes, isEligible, teamRoutes } from '@floodlit/league/team';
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
  expect(await seenByAdmin(admin, captain)).toMatchObject([
    { state: 'confirmed', note: `${NOTE}\n\nFit again` },
  ]);

  await save(captain, side.cal, { state: 'injured' }, { savedAt: ago({ days: -30 }) });
  await vice.mark([side.cal], 'unsure');
  expect(await seenByAdmin(admin, captain)).toMatchObject([{ state: 'unsure' }]);
});

test("a note, or a mark made without seeing the vice's Injured, leaves the player injured", async ({
  captain,
  vice,
  admin,
  side,
}) => {
  await vice.mark([side.cal], 'injured');
  expect((await save(captain, side.cal, { note: NOTE })).skipped).toEqual([]);
  const players = side.all.map(({ id }) => ({ memberId: id, state: 'confirmed', seen: null }));
  const confirmEveryone = [
    teamRoutes.saveAvailability,
    { params: captain.params, body: { players, writeId: randomUUID() } },
  ];
  const skipped = [
    {
      memberId: side.cal.id,
      code: 'changed_meanwhile',
      message: 'Ben Ashby marked Cal Ashby injured meanwhile, so that stays.',
    },
  ];
  expect((await captain.call(...confirmEveryone)).skipped).toEqual(skipped);
  // The author is told also when the first answer was lost.
  expect((await captain.call(...confirmEveryone)).skipped).toEqual(skipped);
  const rows = await seenByAdmin(admin, captain);
  expect(rows).toHaveLength(side.all.length);
  expect(rows.filter(({ state }) => state !== 'confirmed')).toMatchObject([{ state: 'injured', note: NOTE }]);
});

test('notes add up, whichever arrives first, and only its writer can withdraw one', async ({
  captain,
  vice,
  rival,
  admin,
  side,
}) => {
  const inbox = async () => (await admin.call(inboxRoutes.notes)).notes.map(({ note }) => note);
  await save(vice, side.cal, { note: 'Fit again' });
  await save(captain, side.cal, { note: NOTE }, { savedAt: ago({ hours: 1 }) });
  expect(await inbox()).toEqual(['Fit again', NOTE]);
  expect((await admin.call(inboxRoutes.availability, { params: captain.params })).notes).toMatchObject([
    { note: NOTE, notedByName: 'Ada Ashby' },
    { note: 'Fit again', notedByName: 'Ben Ashby' },
  ]);

  const [{ noteId }] = (await captain.dugout()).notes;
  const withdrawal = [teamRoutes.withdrawNote, { params: { ...captain.params, noteId } }];
  expect(await vice.refusal(...withdrawal)).toMatchObject(refused('forbidden', 403));
  await rival.call(...withdrawal);
  expect(await inbox()).toHaveLength(2);
  await captain.call(...withdrawal);
  expect((await captain.call(...withdrawal)).notes).toMatchObject([{ notedBy: side.ben.id }]);
  expect(await inbox()).toEqual(['Fit again']);
});

test('between a check-in and a mark, the one made later counts', async ({ captain, vice, side }) => {
  const mayPlay = async () => isEligible(await captain.dugout(), side.cal.id);
  await vice.checkIn(side.cal);
  await save(captain, side.cal, { state: 'not_coming' }, { savedAt: ago({ hours: 1 }) });
  expect(await mayPlay()).toBe(true);
  await captain.mark([side.cal], 'injured');
  expect(await mayPlay()).toBe(false);
  expect((await captain.dugout()).checkIns).toEqual([]);
  await vice.checkIn(side.cal);
  expect(await mayPlay()).toBe(true);
});

test('a bad row refuses the whole save', async ({ captain, side, league }) => {
  for (const args of [
    [[side.cal, league.rival], 'confirmed'],
    [[side.cal, league.pending], 'confirmed'],
    [[side.cal, side.cal], 'confirmed'],
    [[side.cal], 'asleep'],
    [[side.cal], undefined],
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
