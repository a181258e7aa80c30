import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes } from '@floodlit/league/matches';
import { tableRoutes } from '@floodlit/league/table';
import { expect } from 'vitest';
import { FIXTURES, test } from './support';

const inWeek = async (caller, week) => (await caller.call(matchRoutes.list, { query: { week } })).matches;
const dated = (...dates) => [
  FIXTURES,
  ...dates.map((date, index) => `${index + 2},"${date}",19:30,A,Ashby,Birch`),
];
const timed = (...times) => [
  FIXTURES,
  ...times.map((time, index) => `${index + 2},2026-09-03,${time},A,Ashby,Birch`),
];
const kickoffs = ({ rows }) => rows.map(({ note }) => note.split(' · ')[0]);

test("times are the league's, results are signed, and a corrected row reaches open apps", async ({
  imports,
  member,
}) => {
  await imports.apply('fixtures', [
    FIXTURES,
    '2,2026-10-22,19:00,A,Ashby,Cedar,2,0',
    '3,2026-10-29,19:00,b,Cedar,Ashby',
  ]);
  const [[result], [fixture]] = [await inWeek(member, 2), await inWeek(member, 3)];
  expect(result).toMatchObject({
    scheduledKickoff: '2026-10-22T18:00:00.000Z',
    status: 'signed',
    homeGoals: 2,
    accepted: true,
    awardReason: null,
  });
  expect(fixture).toMatchObject({
    scheduledKickoff: '2026-10-29T19:00:00.000Z',
    status: 'scheduled',
    arena: 'B',
  });

  const socket = await member.watch(fixture.id);
  const { rows } = await imports.apply('fixtures', [
    FIXTURES,
    '2,2026-10-22,19:00,A,Ashby,Cedar,,',
    '3,2026-10-29,19:00,A,Cedar,Ashby,0,1',
  ]);
  expect(rows).toMatchObject([{ outcome: 'unchanged' }, { note: 'arena: B → A; score: none → 0–1' }]);
  expect(await inWeek(member, 2)).toEqual([result]);
  await expect
    .poll(() => socket.latest(fixture.id))
    .toMatchObject({ arena: 'A', status: 'signed', awayGoals: 1 });
});

test('a match that has started, or that the admin moved or awarded, is left alone', async ({
  imports,
  admin,
  league,
  live: _kickedOff,
  fingerprint,
}) => {
  const walkover = await league.addMatch({ week: 2 });
  await admin.call(deskRoutes.award, {
    params: walkover,
    body: { homeGoals: 3, awayGoals: 0, reason: 'Walkover' },
  });
  for (const week of [5, 7]) await admin.call(deskRoutes.move, { params: league.matchB, body: { week } });

  const before = await fingerprint();
  const { rows } = await imports.apply('fixtures', [
    FIXTURES,
    '1,2026-09-03,19:00,A,Ashby,Birch,9,9',
    '2,2026-09-10,19:00,A,Ashby,Birch,9,9',
    ...[1, 5, 7].map((week) => `${week},2026-09-03,19:00,B,Cedar,Dover`),
  ]);
  expect(rows.map(({ outcome, note }) => `${outcome}: ${note}`)).toEqual([
    'kept: This match has started.',
    'kept: The admin awarded this match.',
    ...Array(3).fill('kept: The admin moved this match.'),
  ]);
  expect(await fingerprint()).toEqual(before);
});

test('a result counts in the table at once', async ({ imports, member, league }) => {
  const leader = async () => (await member.call(tableRoutes.table)).rows[0];
  expect(await leader()).toMatchObject({ points: 0 });
  await imports.apply('fixtures', [FIXTURES, '1,2020-01-02,19:00,A,Birch,Dover,2,0']);
  expect(await leader()).toMatchObject({ clubId: league.away.id, points: 3 });
});

test('rows that clash are named, and two matches may change places', async ({ imports }) => {
  const file = (first, second) => [
    FIXTURES,
    `2,2090-09-07,${first},A,Ashby,Birch`,
    `2,2090-09-07,${second},A,Cedar,Dover`,
  ];
  expect(await imports.problems('fixtures', file('19:00', '19:45'))).toEqual([
    '2 This clashes with Cedar v Dover (week 2, Arena A).',
    '3 This clashes with Ashby v Birch (week 2, Arena A).',
  ]);
  await imports.apply('fixtures', file('19:00', '19:50'));
  expect((await imports.apply('fixtures', file('19:50', '19:00'))).counts.changed).toBe(2);
});

test('dates and times may be spelt in many ways', async ({ imports }) => {
  const dates = [
    '2026/9/3',
    '46268',
    '3 Sep 2026',
    '03-SEP-26',
    'September 3, 2026',
    'Thu 3rd Sept 2026',
    '2026-09-03 00:00:00',
  ];
  const times = ['19:30:00', '19.30', '7:30 PM', '7.30pm', '7:30:00 p.m.'];
  for (const file of [dated(...dates), timed(...times)]) {
    // One at a time, since together they would clash.
    for (const row of file.slice(1)) {
      expect(kickoffs(await imports.preview('fixtures', [FIXTURES, row])), row).toEqual([
        'Thu 3 Sep 2026, 19:30',
      ]);
    }
  }
});

test('day and month are never guessed', async ({ imports }) => {
  const firstDay = async (file, order) => kickoffs(await imports.preview('fixtures', file, order))[0];
  const unclear = dated('03/09/2026', '10/09/2026', '2026-09-17');
  expect((await imports.send('fixtures', unclear)).body.code).toBe('ambiguous_date');
  expect(await imports.preview('fixtures', unclear)).toMatchObject({
    rows: [],
    ambiguousDate: {
      text: '03/09/2026',
      readings: { 'day-first': '3 September 2026', 'month-first': '9 March 2026' },
    },
  });
  expect(await firstDay(unclear, 'day-first')).toContain('3 Sep');
  expect(await firstDay(unclear, 'month-first')).toContain('9 Mar');
  expect(await firstDay(dated('03.09.26', '17.09.26'))).toContain('3 Sep');
  expect(await firstDay(dated('3/9/2026', '3/16/2026'))).toContain('9 Mar');
  expect(await imports.problems('fixtures', dated('17/09/2026', '09/24/2026'))).toEqual([
    '3 date “09/24/2026” has the month first, but row 2 has the day first.',
  ]);
  expect(await imports.problems('fixtures', dated('17/09/2026'), 'month-first')).toEqual([
    '2 date “17/09/2026” has the day first, but you chose the month first.',
  ]);
});

test('what is no certain date or time is refused', async ({ imports }) => {
  for (const file of [
    dated(
      '31/02/2026',
      '2026-13-01',
      '3 Sep',
      'Sep 2026',
      'tomorrow',
      'in 2 weeks 3 days',
      '3-4 Sep 2026',
      '2026-09-02T23:00:00Z',
    ),
    timed('7', '25:00', '19:75', '0.8125', '19:00 CET', '19:00-20:00', 'evening', 'TBC'),
  ]) {
    const { problems } = await imports.preview('fixtures', file);
    expect(problems.map(({ row }) => file[row - 1])).toEqual(file.slice(1));
  }
});

test('rows that make no match are named', async ({ imports }) => {
  expect(
    await imports.problems('fixtures', [
      FIXTURES,
      '2,2026-03-29,01:30,A,Ashby,Birch',
      '3,2026-04-05,19:00,A,Ashby,ashby',
      '4,2026-04-12,19:00,A,Ashby,Birch,1,',
      '4,2026-04-13,19:00,B,Ashby,Birch',
      '5,2062-04-19,19:00,A,Ashby,Birch',
      '0,2026-04-26,,C,Ashby,Birch',
    ]),
  ).toEqual([
    '2 time There is no 01:30 on 2026-03-29 in Europe/London: the clocks go forward.',
    "3 away A club can't play itself.",
    "4 away_goals A result needs both clubs' goals.",
    '5 “Week 4: Ashby v Birch” is also in row 4.',
    '6 date “2062-04-19” reads as 19 April 2062, over a year from the other fixtures. Check the year, 2062.',
    "7 week “0” can't be used. The week must be a whole number from 1 to 999.",
    "7 time This cell can't be empty.",
    "7 arena “C” can't be used. Write A or B.",
  ]);
});
