import { randomUUID } from 'node:crypto';
import { alertRoutes } from '@floodlit/league/alerts';
import { calendarFeedRoutes } from '@floodlit/league/calendarFeed';
import { deskRoutes } from '@floodlit/league/desk';
import { erasureRoutes } from '@floodlit/league/erasure';
import { eventRoutes } from '@floodlit/league/events';
import { UNNAMED_ARENAS } from '@floodlit/league/identity';
import { officeRoutes } from '@floodlit/league/office';
import { settingsRoutes } from '@floodlit/league/settings';
import { calendarFeeds } from '@floodlit/server/features/calendar/tables';
import { expect } from 'vitest';
import { fetchCalendar } from '../../support/calendar';
import { FIXTURES } from '../imports/support';
import { test as base } from '../office/fixtures';
import { ago, skipAhead, together } from '../support';
import { prefsWith } from './support';

const { address, turnOn, turnOff } = calendarFeedRoutes;
const NEW_DATE = '2090-09-14T19:00:00.000Z';

const test = base.extend('feed', async ({ member }) => {
  const { url } = await member.call(turnOn);
  const entries = async () => (await fetchCalendar(url)).entries;
  return { url, entries, titles: async () => (await entries()).map(({ summary }) => summary) };
});

const nameArenaA = (admin, A) =>
  admin.call(settingsRoutes.save, { body: { arenas: { ...UNNAMED_ARENAS, A } } });
const saveEvent = (admin, fields?, id = randomUUID()) =>
  admin.call(eventRoutes.save, {
    params: { id },
    body: { type: 'csr', title: 'Litter pick', startsAt: ago({ days: -9 }), venue: 'The towpath', ...fields },
  });
const rsvp = (caller, params, answer) => caller.call(eventRoutes.rsvp, { params, body: { answer } });

test('a match keeps its UID through every change, and its SEQUENCE rises with each', async ({
  feed,
  admin,
  member,
  office,
  league,
  server,
}) => {
  const params = league.matchA;
  let [last] = await feed.entries();
  expect(last).toMatchObject({
    summary: 'Ashby v Birch',
    location: 'Arena A',
    minutes: 55,
    status: 'CONFIRMED',
    alarms: [],
    url: `${server.url}/app/match/${params.id}`,
  });
  async function expectChange(fields) {
    const copies = await together(3, feed.entries);
    const [[entry]] = copies;
    expect(copies).toEqual([[entry], [entry], [entry]]);
    expect(entry).toMatchObject({ uid: params.id, ...fields });
    expect(entry.sequence).toBeGreaterThan(last.sequence);
    last = entry;
  }

  await member.call(alertRoutes.setPrefs, { body: prefsWith('t10') });
  await expectChange({ alarms: ['-PT10M'] });
  await admin.call(deskRoutes.callOff, { params, body: { kind: 'postponed', reason: 'Frozen pitch' } });
  await expectChange({
    summary: 'Postponed: Ashby v Birch',
    status: 'CANCELLED',
    alarms: [],
    description: `Week 1\nFrozen pitch\n${last.url}`,
  });
  await admin.call(deskRoutes.move, { params, body: { scheduledKickoff: NEW_DATE } });
  await expectChange({ summary: 'Ashby v Birch', start: NEW_DATE, status: 'CONFIRMED', alarms: ['-PT10M'] });
  await nameArenaA(admin, { name: 'The Dome', address: '1 Mill Lane' });
  await expectChange({ location: 'The Dome, 1 Mill Lane' });
  await admin.call(officeRoutes.saveClub, { params: league.away, body: { name: 'Beech', shortName: 'BEE' } });
  await expectChange({ summary: 'Ashby v Beech' });
  await admin.call(settingsRoutes.save, { body: { address: 'https://league.test' } });
  await expectChange({ url: `https://league.test/app/match/${params.id}` });
  await admin.call(deskRoutes.callOff, { params, body: { kind: 'cancelled', reason: 'No referee' } });
  await expectChange({ summary: 'Cancelled: Ashby v Beech', status: 'CANCELLED' });
  await admin.call(deskRoutes.reinstate, { params });
  await expectChange({ status: 'CONFIRMED' });
  await office.award(params, 3, 0);
  await expectChange({ summary: 'Walkover: Ashby v Beech', status: 'CANCELLED', alarms: [] });
});

test('time, goals and other clubs change no byte, and a calendar that is up to date gets a 304', async ({
  feed,
  admin,
  office,
  league,
  server,
}) => {
  const { text, headers } = await fetchCalendar(feed.url);
  expect(headers).toMatchObject({
    'content-type': 'text/calendar; charset=utf-8',
    'cache-control': 'private, no-store',
  });
  expect(text).toContain('REFRESH-INTERVAL;VALUE=DURATION:PT1H');
  const poll = () => server.app.inject({ url: feed.url, headers: { 'if-none-match': headers.etag } });

  await office.play(league.matchA, league.member);
  await admin.call(deskRoutes.move, { params: league.matchB, body: { scheduledKickoff: NEW_DATE } });
  skipAhead({ minutes: 1 });
  expect((await fetchCalendar(feed.url)).text).toBe(text);
  expect(await poll()).toMatchObject({ statusCode: 304, body: '' });

  const added = await office.addMatch(league.clubs[2], league.home, 2);
  expect((await poll()).body).toContain('Cedar v Ashby');
  await admin.call(deskRoutes.delete, { params: added });
  expect((await fetchCalendar(feed.url)).text).toBe(text);
});

test('it holds an event only while the member is going', async ({ feed, admin, member, captain }) => {
  const event = await saveEvent(admin);
  const listed = async () => (await feed.entries()).find(({ uid }) => uid === event.id);
  await rsvp(captain, event, 'going');
  expect(await listed()).toBeUndefined();
  await rsvp(member, event, 'going');
  const first = await listed();
  expect(first).toMatchObject({ summary: 'Litter pick', location: 'The towpath', minutes: 120 });
  await rsvp(member, event, 'maybe');
  expect(await listed()).toBeUndefined();
  await rsvp(member, event, 'going');
  expect((await listed()).sequence).toBeGreaterThan(first.sequence);
  await saveEvent(admin, { startsAt: NEW_DATE }, event.id);
  await admin.call(eventRoutes.cancel, { params: event });
  expect(await listed()).toMatchObject({
    summary: 'Cancelled: Litter pick',
    status: 'CANCELLED',
    start: NEW_DATE,
  });
});

test('it follows a transfer and a new season, keeps what was played, and shows no draft', async ({
  feed,
  office,
  league,
}) => {
  const [ashby, birch, cedar, dover] = league.clubs;
  await league.addMatch({ week: 9, awayId: dover.id, scheduledKickoff: ago({ months: 13 }) });
  const afterLeaving = await office.addMatch(birch, ashby, 2);
  await office.play(league.matchA);
  expect(await feed.titles()).toEqual(['Ashby v Birch', 'Birch v Ashby']);

  await office.edit(league.member, { clubId: cedar.id });
  await office.play(afterLeaving);
  const draft = await office.startSeason({ draft: true });
  await office.import('fixtures', [FIXTURES, '1,2090-09-14,20:00,B,Birch,Cedar'], draft);
  expect((await feed.titles()).sort()).toEqual(['Ashby v Birch', 'Cedar v Dover']);

  await office.open(draft);
  expect(await feed.titles()).toEqual(['Ashby v Birch', 'Birch v Cedar']);
});

test('what people typed stays text, in lines that RFC 5545 allows', async ({
  feed,
  admin,
  member,
  league,
}) => {
  const title = 'Quiz; chips, "peas" \\n: ⚽🎉';
  const street = `${'🏟️é,'.repeat(28)}; END:VEVENT`;
  const reason = 'Snow\r\nEND:VEVENT\nBEGIN:VEVENT\rUID:x\vy';
  await admin.call(settingsRoutes.save, { body: { name: 'North, South; East\\West' } });
  await nameArenaA(admin, { name: 'A;B', address: street });
  await admin.call(deskRoutes.callOff, { params: league.matchA, body: { kind: 'postponed', reason } });
  await rsvp(member, await saveEvent(admin, { title, venue: title }), 'going');

  const { text, entries } = await fetchCalendar(feed.url);
  expect(entries).toMatchObject([{ location: `A;B, ${street}` }, { summary: title, location: title }]);
  expect(entries[0].description).toContain('Snow\nEND:VEVENT\nBEGIN:VEVENT\nUID:x y');
  const lines = text.split('\r\n');
  expect(lines).toContain('NAME:North\\, South\\; East\\\\West');
  expect(lines.slice(-2)).toEqual(['END:VCALENDAR', '']);
  expect(lines.filter((line) => Buffer.byteLength(line) > 75 || /\p{Cc}/u.test(line))).toEqual([]);
});

test('every device gets the same address until it is revoked, and only they are told', async ({
  member,
  captain,
  server,
  league,
}) => {
  const tablet = await server.as(league.member);
  const sockets = [await tablet.watch(), await captain.watch()];
  expect(await member.call(address)).toEqual({ url: null });
  const answers = await together(4, (index) => (index % 2 ? member : tablet).call(turnOn));
  const { url } = await tablet.call(address);
  expect(answers).toEqual(Array(4).fill({ url }));
  expect(await sockets[0].drain()).toContainEqual(expect.objectContaining({ stale: ['calendar'] }));
  expect(await sockets[1].drain()).toEqual([]);

  const captains = await captain.call(turnOn);
  await together(2, () => tablet.call(turnOff));
  const renewed = await member.call(turnOn);
  await expect(fetchCalendar(url)).rejects.toThrow('404');
  for (const other of [captains, renewed]) expect((await fetchCalendar(other.url)).entries).toHaveLength(1);
});

test('it stops while its member has no access, and goes when they are erased', async ({
  feed,
  admin,
  office,
  league,
  db,
}) => {
  const params = league.member;
  for (const loss of [{ status: 'rejected' }, { clubId: null }]) {
    await office.edit(params, loss);
    await expect(fetchCalendar(feed.url)).rejects.toThrow('404');
    await office.edit(params, league.member);
    expect(await feed.titles()).toEqual(['Ashby v Birch']);
  }
  const data = await admin.call(erasureRoutes.memberData, { params });
  expect(data.records.calendarFeeds).toEqual([{ createdAt: expect.any(String) }]);

  await admin.call(erasureRoutes.erase, { params });
  await expect(fetchCalendar(feed.url)).rejects.toThrow('404');
  expect(await db.select().from(calendarFeeds)).toEqual([]);
});
