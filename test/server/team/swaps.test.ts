import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes } from '@floodlit/league/matches';
import { teamRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { refused, test } from './fixtures';

test('swaps are logged with a minute, for every member to see, while the match is in play', async ({
  captain,
  vice,
  member,
  side,
  desk,
  kickOff,
}) => {
  expect(await captain.swap(side.cal, side.ivo)).toMatchObject(refused('wrong_status'));
  await kickOff();
  const socket = await vice.watch(desk.id);
  await captain.swap(side.cal, side.ivo, randomUUID(), 9);
  expect((await socket.drain()).flatMap(({ stale }) => stale ?? [])).toEqual(['lineups', 'team']);
  await desk.whistle('halftime');
  for (const minute of [8, 14])
    expect(await vice.swap(side.eli, side.cal, randomUUID(), minute)).toMatchObject(refused('wrong_minute'));
  await vice.swap(side.eli, side.cal);
  await desk.whistle('live');
  await desk.whistle('fulltime');
  expect(await captain.swap(side.fin, side.eli)).toMatchObject(refused('wrong_status'));
  expect(await captain.checkIn(side.eli)).toMatchObject(refused('wrong_status'));

  expect((await member.call(matchRoutes.lineups, { params: captain.params })).substitutions).toMatchObject([
    { offId: side.cal.id, onId: side.ivo.id, minute: 9 },
    { offId: side.eli.id, onId: side.cal.id, minute: 13 },
  ]);
});

test('the quota and red cards refuse a swap, and its undoing alike', async ({
  captain,
  side,
  desk,
  kickOff,
}) => {
  await kickOff();
  const sendOff = ({ id }) => desk.record({ type: 'red', clubId: desk.home.id, playerId: id });
  expect(await captain.swap(side.ada, side.ivo)).toMatchObject(refused('quota'));
  const thirdWomanOn = randomUUID();
  await captain.swap(side.cal, side.hana, thirdWomanOn);
  await sendOff(side.ada);
  expect(await captain.swap(side.ada, side.ivo)).toMatchObject(refused('sent_off'));
  expect(await captain.undo(thirdWomanOn)).toMatchObject(refused('quota'));
  await sendOff(side.dee);
  expect((await captain.swap(side.eli, side.ivo)).substitutions).toHaveLength(2);
});

test('only the last swap can be undone, and a late retry never brings it back', async ({
  captain,
  rival,
  side,
  league,
  kickOff,
}) => {
  await league.addLineup(league.matchA, league.away);
  await kickOff();
  const [first, second] = [randomUUID(), randomUUID()];
  await captain.swap(side.cal, side.ivo, first);
  await captain.swap(side.ada, side.hana, second);
  expect(await captain.undo(first)).toMatchObject(refused('not_last'));
  expect(await rival.undo(second)).toMatchObject(refused('not_found', 404));
  expect(await rival.swap(league.away.squad[1], league.away.squad[8], second)).toMatchObject(
    refused('id_taken'),
  );

  for (const repeat of [
    () => captain.undo(second),
    () => captain.undo(second),
    () => captain.swap(side.ada, side.hana, second),
    () => captain.swap(side.eli, side.cal, first),
  ]) {
    expect((await repeat()).substitutions).toMatchObject([{ id: first, offId: side.cal.id }]);
  }
});

test('a late arrival can come on only while checked in', async ({
  captain,
  member,
  side,
  league,
  kickOff,
}) => {
  const [late] = await league.addMembers({ clubId: league.home.id });
  await kickOff();
  for (const outsider of [league.rival, league.pending]) {
    expect(await captain.checkIn(outsider)).toMatchObject(refused('invalid', 400));
  }
  const { checkIns } = await captain.checkIn(late);
  expect((await captain.checkIn(late)).checkIns).toEqual(checkIns);
  await captain.call(teamRoutes.undoCheckIn, { params: { ...captain.params, memberId: late.id } });
  expect(await captain.swap(side.cal, late)).toMatchObject(refused('not_eligible'));

  await captain.checkIn(late);
  await captain.swap(side.cal, late);
  const { players } = await member.call(matchRoutes.lineups, { params: captain.params });
  expect(players.map(({ id }) => id)).toContain(late.id);
});

test('undoing the kick-off unlocks the lineup and undoes its swaps', async ({
  captain,
  admin,
  side,
  kickOff,
}) => {
  await kickOff();
  await captain.swap(side.cal, side.ivo);
  await admin.call(deskRoutes.undoWhistle, { params: { ...captain.params, whistle: 'kickoff' } });
  expect(await captain.dugout()).toMatchObject({ lineup: { locked: false }, substitutions: [] });
});
