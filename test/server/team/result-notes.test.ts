import { matchRoutes } from '@floodlit/league/matches';
import { inboxRoutes, teamRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { ROUTES } from '../support/routes';
import { refused, test as base } from './fixtures';

const NOTE = 'Dee scored, not Cal';

const test = base.extend('goal', async ({ desk, kickOff, side }) => {
  await kickOff();
  await desk.goal('home', { playerId: side.cal.id });
  await desk.whistle('fulltime');
  return (await desk.snapshot()).events[0];
});

const confirmWith = ({ send, params }, reason, homeGoals = 1) =>
  send(teamRoutes.signOff, { params, body: { decision: 'confirmed', reason, homeGoals, awayGoals: 0 } });
const inboxOf = async (admin) => (await admin.call(inboxRoutes.notes)).notes;

test('a confirmation with a note signs the result, and only the admin reads the note', async ({
  captain,
  vice,
  rival,
  admin,
  desk,
  goal,
  side,
}) => {
  const { params } = captain;
  const socket = await rival.watch(params.id);
  expect(await inboxOf(admin)).toEqual([]);
  await confirmWith(captain, NOTE);
  await confirmWith(captain, NOTE);
  await confirmWith(rival, '  ');

  const note = { memberId: null, note: NOTE, notedByName: 'Ada Ashby' };
  expect(await inboxOf(admin)).toMatchObject([{ ...note, readAt: null, match: { status: 'signed' } }]);
  expect((await vice.dugout()).notes).toMatchObject([{ memberId: null, notedBy: side.ada.id }]);
  expect((await rival.dugout()).notes).toEqual([]);
  const seen = [await socket.drain()];
  for (const route of ROUTES.filter(({ method }) => method === 'GET'))
    for (const caller of [vice, rival]) seen.push(await caller.send(route, { params }));
  expect(JSON.stringify(seen)).not.toContain(NOTE);

  await desk.correct(goal.id, { playerId: side.dee.id });
  expect(await rival.call(matchRoutes.one, { params })).toMatchObject({
    status: 'signed',
    events: [{ playerId: side.dee.id }],
  });
  expect((await admin.call(inboxRoutes.availability, { params })).notes).toMatchObject([note]);
});

test('a refused confirmation or a dispute leaves no note, and only its writer withdraws one', async ({
  captain,
  vice,
  rival,
  admin,
  goal: _scored,
}) => {
  expect((await confirmWith(captain, NOTE, 2)).status).toBe(409);
  expect((await confirmWith(captain, 'x'.repeat(501))).status).toBe(400);
  expect(await inboxOf(admin)).toEqual([]);

  const [{ noteId }] = (await confirmWith(captain, NOTE)).body.notes;
  await rival.dispute('It was offside');
  const params = { ...captain.params, noteId };
  expect(await vice.refusal(teamRoutes.withdrawNote, { params })).toMatchObject(refused('forbidden', 403));
  await captain.call(teamRoutes.withdrawNote, { params });
  expect(await inboxOf(admin)).toEqual([]);
});
