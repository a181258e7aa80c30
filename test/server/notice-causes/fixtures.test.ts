import { deskRoutes } from '@floodlit/league/desk';
import { noticeRoutes } from '@floodlit/league/notices';
import { officeRoutes } from '@floodlit/league/office';
import { scheduleRoutes } from '@floodlit/league/schedule';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { FIXTURES } from '../imports/support';
import { inSeason } from '../office/fixtures';
import { ago, openDesk } from '../support';
import { names, test as base } from './support';

const plan = { firstDate: '2090-03-02', times: ['18:00'], legs: 2, skipDates: [] };

const test = base
  .extend('inA', ({ league }) => names(league.home.squad, league.away.squad))
  .extend('inB', ({ league }) => names(league.clubs[2].squad, league.clubs[3].squad))
  .extend(
    'toEachClub',
    ({ league }) =>
      (title) =>
        Object.fromEntries(league.clubs.map(({ name, squad }) => [`${title} for ${name}`, names(squad)])),
  );

test("a move tells both squads once, in the league's time, and outdates the last", async ({
  admin,
  league,
  desk,
  news,
  listOf,
  inA,
}) => {
  await desk.move('2090-06-01T18:00:00Z');
  expect(await news()).toEqual({ 'Ashby v Birch has moved': inA });
  await desk.move('2090-06-01T19:00:00+01:00');
  await admin.call(deskRoutes.move, { params: desk, body: { week: 4 } });
  expect(await news()).toEqual({});

  await admin.call(deskRoutes.move, { params: desk, body: { arena: 'B' } });
  expect(await listOf(league.member)).toMatchObject([
    {
      kind: 'matchMoved',
      body: 'It is on Thu 1 Jun at 19:00, Arena B. It was due on Thu 1 Jun at 19:00, Arena A.',
      link: `/match/${desk.id}`,
      isOutdated: false,
    },
    { isOutdated: true },
  ]);
});

test('a slip corrected at once is told against the date that each player knew', async ({
  member,
  league,
  desk,
  news,
  listOf,
}) => {
  await desk.move('2090-06-01T18:00:00Z');
  await news();
  await desk.move('2090-06-02T08:00:00Z');
  await member.call(noticeRoutes.markRead, { body: { ids: idsOf(await listOf(league.member)) } });
  await desk.move('2090-06-02T18:00:00Z');
  expect((await listOf(league.captain))[0].body).toBe(
    'It is on Fri 2 Jun at 19:00, Arena A. It was due on Thu 1 Jun at 19:00, Arena A. Can you play on the new day?',
  );
  expect((await listOf(league.member))[0].body).toBe(
    'It is on Fri 2 Jun at 19:00, Arena A. It was due on Fri 2 Jun at 09:00, Arena A.',
  );
});

test('a night is postponed and re-dated, for whoever is at the club each time', async ({
  admin,
  office,
  league,
  side,
  news,
  inA,
  inB,
}) => {
  const matchIds = idsOf([league.matchA, league.matchB]);
  const postpone = () => admin.call(deskRoutes.postponeNight, { body: { matchIds, reason: 'Frost' } });
  await postpone();
  expect(await news()).toEqual({ 'Ashby v Birch is postponed': inA, 'Cedar v Dover is postponed': inB });
  await postpone();
  expect(await news()).toEqual({});

  await office.edit(side.cal, { clubId: league.clubs[2].id });
  await news();
  await admin.call(deskRoutes.moveNight, { body: { matchIds, date: '2090-06-01' } });
  expect(await news()).toEqual({
    'Ashby v Birch has a new date': inA.filter((name) => name !== side.cal.name),
    'Cedar v Dover has a new date': [...inB, side.cal.name].sort(),
  });
});

test('a call-off undone at once leaves nothing, and one that was read is corrected', async ({
  admin,
  league,
  desk,
  news,
  listOf,
  inA,
}) => {
  await desk.callOff('cancelled', 'Frost');
  await admin.call(deskRoutes.reinstate, { params: desk });
  expect(await listOf(league.member)).toEqual([]);
  await desk.callOff('cancelled', 'Frost');
  expect(await news()).toEqual({ 'Ashby v Birch is cancelled': inA });
  await admin.call(deskRoutes.reinstate, { params: desk });
  expect(await news()).toEqual({ 'Ashby v Birch is back on': inA });
});

test('a slot swap, longer halves and a deletion each tell the clubs that they affect', async ({
  admin,
  office,
  league,
  desk,
  news,
  listOf,
  inA,
  inB,
}) => {
  const second = { arena: 'A', scheduledKickoff: '2090-06-01T19:00:00.000Z' };
  await desk.move('2090-06-01T18:00:00Z');
  await admin.call(deskRoutes.move, { params: league.matchB, body: second });
  await news();
  await admin.call(scheduleRoutes.swapSlots, {
    params: desk,
    body: { otherId: league.matchB.id, ...second },
  });
  expect(await news()).toEqual({ 'Ashby v Birch has moved': inA, 'Cedar v Dover has moved': inB });
  await office.changeRules({ periodMinutes: 40 });
  expect(await news()).toEqual({ 'Ashby v Birch has moved': inA });
  await admin.call(deskRoutes.delete, { params: desk });
  expect(await news()).toEqual({ 'Ashby v Birch is off': inA });
  expect((await listOf(league.member))[0]).toMatchObject({ kind: 'matchCalledOff', link: '/fixtures' });
  await admin.call(officeRoutes.deleteClub, { params: league.clubs[3] });
  expect(await news()).toEqual({ 'Cedar v Former club is off': names(league.clubs[2].squad) });
});

test('a withdrawal and its undoing make one notice for each club', async ({ office, league, news }) => {
  const [ashby, birch, cedar] = league.clubs;
  await league.addMatch({ week: 2, awayId: cedar.id });
  const told = (outcome) => ({
    '2 matches have changed for Ashby': names(ashby.squad),
    [`Ashby v Birch ${outcome}`]: names(birch.squad),
    [`Ashby v Cedar ${outcome}`]: names(cedar.squad),
  });
  await office.withdraw(ashby, 'award');
  expect(await news()).toEqual(told("won't be played"));
  await office.withdraw(ashby, 'void');
  expect(await news()).toEqual({});
  await office.putBack(ashby);
  expect(await news()).toEqual(told('is back on'));
});

test('a generated programme is one notice for each player, and none when repeated', async ({
  admin,
  news,
  toEachClub,
}) => {
  await admin.call(scheduleRoutes.generate, { body: plan });
  expect(Object.values(await news()).flat()).toHaveLength(36);
  await admin.call(scheduleRoutes.generate, { body: plan });
  expect(await news()).toEqual({});
  await admin.call(scheduleRoutes.generate, { body: { ...plan, times: ['19:00'] } });
  expect(await news()).toEqual(toEachClub('6 matches have changed'));
});

test('an import tells of what is new or changed, and never of a result', async ({ office, league, news }) => {
  const inWeeks = (weeks) => ago({ weeks: -weeks }).slice(0, 10);
  const file = (time) => [
    FIXTURES,
    `2,${inWeeks(-2)},19:00,A,Cedar,Ashby,2,0`,
    `3,${inWeeks(3)},19:00,A,Ashby,Dover`,
    `4,${inWeeks(4)},${time},A,Dover,Ashby`,
  ];
  await office.import('fixtures', file('19:00'));
  expect(await news()).toEqual({
    '2 new matches for Ashby': names(league.home.squad),
    '2 new matches for Dover': names(league.clubs[3].squad),
  });
  await office.import('fixtures', file('19:00'));
  expect(await news()).toEqual({});
  await office.import('fixtures', file('20:00'));
  expect(await news()).toEqual({
    'Dover v Ashby has moved': names(league.home.squad, league.clubs[3].squad),
  });
});

test('a draft says nothing until it opens, and then one notice to each who returns', async ({
  admin,
  office,
  league,
  side,
  desk,
  news,
  listOf,
}) => {
  const draft = await office.startSeason({ draft: true });
  const { matches } = await admin.call(scheduleRoutes.generate, { ...inSeason(draft), body: plan });
  await admin.call(deskRoutes.move, {
    params: matches.at(-1),
    body: { scheduledKickoff: '2090-09-07T18:00:00Z' },
  });
  await office.edit(side.cal, { clubId: null }, draft);
  await office.edit(side.eli, { clubId: league.away.id }, draft);
  expect(await news()).toEqual({});

  // The opening cancels this match, so its move is no longer news.
  await desk.move('2090-06-01T18:00:00Z');
  await office.open(draft);
  const returning = league.clubs.flatMap(({ squad }) => squad).filter(({ id }) => id !== side.cal.id);
  expect(await news()).toEqual({ 'The 2027/28 season has opened': names(returning) });
  expect((await listOf(side.eli))[0].body).toMatch(
    /^Your first match is .*Birch.*2 Mar at 18:00.* Last season's unplayed match is cancelled.$/,
  );
});

test("playing a match, and tidying a past one, tell nobody, but abandoning it and its replay's date do", async ({
  admin,
  league,
  live,
  news,
  listOf,
  inA,
}) => {
  const past = await league.addMatch({ week: 2, scheduledKickoff: ago({ days: 2 }) });
  await (await openDesk(admin.call, past.id)).callOff('cancelled', 'Nobody came');
  await live.goal('home');
  expect(await news()).toEqual({});
  const { replayId } = await live.callOff('abandoned', 'Floodlights');
  expect(await news()).toEqual({ 'Ashby v Birch is abandoned': inA });
  expect((await listOf(league.member))[0]).toMatchObject({
    kind: 'matchCalledOff',
    body: "Floodlights. Its score doesn't count. You'll be told the date of any replay.",
  });
  await (await openDesk(admin.call, replayId)).move('2090-06-01T18:00:00Z');
  expect(await news()).toEqual({ 'Ashby v Birch has a new date': inA });
});

test('an abandonment undone at once leaves nothing, and one that was read is corrected', async ({
  admin,
  league,
  live,
  news,
  listOf,
  inA,
}) => {
  await live.callOff('abandoned', 'Floodlights');
  await admin.call(deskRoutes.reinstate, { params: live });
  expect(await listOf(league.member)).toEqual([]);
  await live.callOff('abandoned', 'Floodlights');
  await news();
  await admin.call(deskRoutes.acceptScore, { params: live, body: {} });
  expect(await news()).toEqual({ 'Ashby v Birch is no longer abandoned': inA });
});
