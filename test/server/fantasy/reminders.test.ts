import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import { noticeRoutes } from '@floodlit/league/notices';
import { expect } from 'vitest';
import { sendEmails } from '../notices/support';
import { ago } from '../support';
import { ENVIRONMENT } from '../support/environment';
import { jobsDone, queueQuietly } from '../support/jobs';
import { test as base } from './game';

const { TIME_ZONE } = ENVIRONMENT;

const test = base
  .extend('hourlyJob', ({ db, startServer }) => async () => {
    await queueQuietly(db, 'remind fantasy managers', [null, null]);
    await startServer();
    await jobsDone(db);
  })
  .extend('remindersOf', ({ server }) => async (account) => {
    const { notices } = await (await server.as(account)).call(noticeRoutes.list);
    return notices.filter(({ kind }) => kind === 'fantasyDeadline');
  })
  // Gives the title of that deadline's reminder.
  .extend('moveWeekOne', ({ game, league }) => async (hoursAhead) => {
    const scheduledKickoff = ago({ hours: -hoursAhead });
    for (const match of [league.matchA, league.matchB]) await game.move(match, { scheduledKickoff });
    return `Fantasy deadline: ${dayLabel(scheduledKickoff, TIME_ZONE)} at ${timeLabel(scheduledKickoff, TIME_ZONE)}`;
  });

const optIn = (caller) => caller.call(noticeRoutes.setEmailPrefs, { body: { fantasyDeadline: true } });

test('a day ahead, a manager who wants it is reminded once', async ({
  game,
  league,
  server,
  member,
  admin,
  hourlyJob,
  remindersOf,
  moveWeekOne,
  db,
  mail,
}) => {
  const title = await moveWeekOne(23);
  await Promise.all([game.enter(), optIn(member), optIn(await server.as(league.captain))]);
  await game.managerOf(admin).enter();
  expect(await remindersOf(league.member)).toEqual([]);

  await hourlyJob();
  await hourlyJob();
  expect(await remindersOf(league.member)).toMatchObject([{ title, link: '/fantasy' }]);
  for (const other of [league.admin, league.captain]) expect(await remindersOf(other)).toEqual([]);
  await sendEmails(admin, db);
  expect(mail.emails.filter(({ text }) => text.includes('choose your captain'))).toHaveLength(1);
});

test('a reminder follows a deadline that moves, and outlasts an early whistle', async ({
  game,
  league,
  member,
  remindersOf,
  moveWeekOne,
}) => {
  const reminders = () => remindersOf(league.member);
  await moveWeekOne(48);
  await Promise.all([game.enter(), optIn(member)]);
  await moveWeekOne(25);
  expect(await reminders()).toEqual([]);
  await moveWeekOne(5);
  const title = await moveWeekOne(8);
  const told = await reminders();
  expect(told).toMatchObject([{ title }]);
  await member.call(noticeRoutes.markRead, { body: { ids: [told[0].id] } });

  await moveWeekOne(72);
  expect(await reminders()).toMatchObject([{ title, isOutdated: true }]);
  const latest = await moveWeekOne(1);
  await game.kickOff(1);
  expect(await reminders()).toMatchObject([{ title: latest, isOutdated: false }, { title }]);
});

test('nobody is reminded of a deadline that has passed', async ({
  game,
  league,
  member,
  hourlyJob,
  remindersOf,
  moveWeekOne,
}) => {
  await game.enter();
  await moveWeekOne(-1);
  await optIn(member);
  await hourlyJob();
  expect(await remindersOf(league.member)).toEqual([]);
});
