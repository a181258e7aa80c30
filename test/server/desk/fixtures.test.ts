import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes } from '@floodlit/league/matches';
import { expect } from 'vitest';
import { test } from '../support';

test("a moved match leaves one week's list and joins another's", async ({
  admin,
  member,
  league: { matchA, matchB },
}) => {
  const idsOf = async (week) =>
    (await member.call(matchRoutes.list, { query: { week } })).matches.map(({ id }) => id);
  expect([await idsOf(1), await idsOf(5)]).toEqual([[matchA.id, matchB.id], []]);
  const socket = await member.watch();

  const body = { week: 5, arena: 'B', scheduledKickoff: '2030-06-06T20:00:00+01:00' };
  expect(await admin.call(deskRoutes.move, { params: matchA, body })).toMatchObject({
    ...body,
    scheduledKickoff: '2030-06-06T19:00:00.000Z',
  });
  expect((await socket.next('league.changed')).stale).toContain('fixtures');
  expect([await idsOf(1), await idsOf(5)]).toEqual([[matchB.id], [matchA.id]]);
});

test('a move changes only a time, arena or week that it names', async ({ admin, scheduled }) => {
  const before = await scheduled.snapshot();
  await admin.call(deskRoutes.move, { params: before, body: { arena: 'A', homeGoals: 9, status: 'signed' } });
  expect(await scheduled.snapshot()).toEqual({ ...before, arena: 'A', rev: expect.any(Number) });
});

test('a stream link reaches those watching, and so does its removal', async ({ admin, member, live }) => {
  const socket = await member.watch(live.id);
  for (const streamUrl of ['https://video.example.com/arena-a?t=1', null]) {
    await admin.call(deskRoutes.setStream, { params: { id: live.id }, body: { streamUrl } });
    expect(await socket.next('match.update')).toMatchObject({ streamUrl });
  }
});
