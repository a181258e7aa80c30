import { readFile } from 'node:fs/promises';
import { fromRoot } from '@floodlit/dev/paths';
import { accountRoutes } from '@floodlit/league/accounts';
import { AlertKind, alertRoutes } from '@floodlit/league/alerts';
import { deskRoutes } from '@floodlit/league/desk';
import { alerts, pushTokens } from '@floodlit/server/features/alerts/tables';
import { expect } from 'vitest';
import { ago, openDesk, openSocket, skipAhead, test, together } from '../support';
import { alertsOn, listening, prefsWith } from './support';

const ALL = AlertKind.options;
const kindsOn = async (socket) => (await alertsOn(socket)).map(({ kind }) => kind);
const moveTo = (admin, { id }, seconds) =>
  admin.call(deskRoutes.move, { params: { id }, body: { scheduledKickoff: ago({ seconds: -seconds }) } });

test('each of the six reaches those who have it on, and neither those who have it off nor other clubs', async ({
  server,
  admin,
  member,
  league,
}) => {
  const on = await together(6, (index) => listening(server, league.home.squad[index + 3], ALL[index]));
  const off = await together(6, (index) =>
    listening(server, league.away.squad[index], ...ALL.toSpliced(index, 1)),
  );
  const uninvolved = await listening(server, league.clubs[2].squad[0], ...ALL);
  const neverChose = await member.watch();

  const desk = await openDesk(admin.call, league.matchA.id);
  await moveTo(admin, desk, 300);
  expect((await on[0].socket.next('alert')).alert).toMatchObject({ kind: 't10', matchId: desk.id });
  await desk.whistle('live');
  await desk.goal('home');
  await desk.goal('away');
  await desk.record({ type: 'yellow', clubId: league.away.id, playerId: league.rival.id });
  for (const status of ['halftime', 'live', 'fulltime']) await desk.whistle(status);

  for (const [index, kind] of ALL.entries()) {
    expect(await kindsOn(on[index].socket)).toEqual(kind === 't10' ? [] : [kind]);
    expect((await kindsOn(off[index].socket)).sort()).toEqual(ALL.toSpliced(index, 1).sort());
  }
  expect(await alertsOn(uninvolved.socket)).toEqual([]);
  expect(await alertsOn(neverChose)).toEqual([]);
});

test("an own goal is conceded by its player's club: after the score, on both devices, once", async ({
  server,
  admin,
  member,
  league,
  live,
}) => {
  const phone = await listening(server, league.member, ...ALL);
  const tablet = await member.watch(live.id);
  const body = { type: 'own_goal', clubId: league.away.id, playerId: league.captain.id };
  const eventId = await live.record(body);
  const [alert] = await alertsOn(phone.socket);
  expect(alert).toMatchObject({
    kind: 'goalAgainst',
    title: 'Goal conceded',
    body: "Ashby 0–1 Birch · A. Ashby 13' (OG)",
  });
  expect(await tablet.drain()).toMatchObject([{ type: 'match.update' }, { type: 'match.event' }, { alert }]);

  await admin.call(deskRoutes.recordEvent, { params: { id: live.id, eventId }, body });
  await live.correct(eventId, { type: 'goal', playerId: league.rival.id, minute: 12 });
  expect(await alertsOn(phone.socket)).toEqual([]);
});

test('a goal given to the wrong club is taken back once, and then alerts those whom it concerns', async ({
  server,
  league,
  live,
}) => {
  const both = await listening(server, league.member, 'goalFor', 'goalAgainst');
  const scoredOnly = await listening(server, league.captain, 'goalFor');
  const rival = await listening(server, league.rival, 'goalFor');
  const eventId = await live.goal('away', { playerId: null });
  const [wrong] = await alertsOn(both.socket);
  await live.correct(eventId, { clubId: league.home.id });
  await live.correct(eventId, { clubId: league.home.id });

  expect(await alertsOn(both.socket)).toMatchObject([
    {
      kind: 'correction',
      replaces: wrong.id,
      title: 'Correction: goal for Ashby',
      body: "Ashby 1–0 Birch · 13'",
    },
    { kind: 'goalFor', body: "Ashby 1–0 Birch · 13'" },
  ]);
  expect(await kindsOn(scoredOnly.socket)).toEqual(['goalFor']);
  expect(await kindsOn(rival.socket)).toEqual(['goalFor', 'correction']);
});

test('a deleted goal is ruled out for whoever had its alert, even after a gap, but not after full time', async ({
  server,
  league,
  live,
}) => {
  const { socket, headers } = await listening(server, league.member, 'goalFor');
  const goals = [await live.goal('home'), await live.goal('home')];
  const [first] = await alertsOn(socket);
  socket.ws.terminate();
  skipAhead({ minutes: 3 });
  await live.remove(goals[0]);

  const back = await openSocket(server.url, { headers });
  expect((await back.next('alert')).alert).toMatchObject({
    replaces: first.id,
    title: 'Goal ruled out',
    body: "Ashby 1–0 Birch · A. Ashby 13'",
  });
  await live.whistle('fulltime');
  await live.remove(goals[1]);
  expect(await alertsOn(back)).toEqual([]);
});

test('a yellow corrected to a red alerts as a red', async ({ server, league, live }) => {
  const { socket } = await listening(server, league.member, 'cards');
  const eventId = await live.record({ type: 'yellow', clubId: league.away.id, playerId: league.rival.id });
  for (const type of ['red', 'yellow', 'red']) await live.correct(eventId, { type });
  expect(await alertsOn(socket)).toMatchObject([
    { title: 'Yellow card for Birch' },
    { title: 'Red card for Birch' },
  ]);
});

test('signing out and in repeats nothing, while a second device that was away still gets it', async ({
  server,
  member,
  league,
  live,
}) => {
  const phone = await listening(server, league.member, 'goalFor', 'fullTime');
  await live.goal('home');
  expect(await kindsOn(phone.socket)).toEqual(['goalFor']);
  await phone.socket.drain();
  await server.anyone.call(accountRoutes.signOut, { body: { refreshToken: phone.refreshToken } });
  await live.whistle('fulltime');

  const again = await openSocket(server.url, { headers: (await server.as(league.member)).headers });
  expect((await again.next('alert')).alert.kind).toBe('fullTime');
  const tablet = await openSocket(server.url, { headers: member.headers });
  expect((await tablet.next('alert')).alert.kind).toBe('goalFor');
});

test('entries that arrive minutes late send nothing, even once corrected', async ({
  server,
  admin,
  league,
  live,
}) => {
  const { socket } = await listening(server, league.member, ...ALL);
  const late = { tappedAt: ago({ minutes: 3 }) };
  const eventId = await live.goal('away', { playerId: null, ...late });
  await live.correct(eventId, { clubId: league.home.id });
  await admin.call(deskRoutes.setStatus, { params: { id: live.id }, body: { status: 'fulltime', ...late } });
  expect(await alertsOn(socket)).toEqual([]);
});

test('an abandoned match sends no full time', async ({ server, admin, league, live }) => {
  const { socket } = await listening(server, league.member, ...ALL);
  await admin.call(deskRoutes.callOff, {
    params: { id: live.id },
    body: { kind: 'abandoned', reason: 'Lightning' },
  });
  expect(await alertsOn(socket)).toEqual([]);
});

test('a full time blown the next morning is no news', async ({ server, league, live }) => {
  const { socket } = await listening(server, league.member, ...ALL);
  await live.kickedOff(ago({ hours: 11 }));
  await live.whistle('fulltime');
  expect(await alertsOn(socket)).toEqual([]);
});

test('a missed alert is not sent once it has been switched off', async ({ server, member, live }) => {
  await member.call(alertRoutes.setPrefs, { body: prefsWith(...ALL) });
  await live.goal('home');
  await live.goal('away');
  await member.call(alertRoutes.setPrefs, { body: { goalFor: false } });
  const socket = await openSocket(server.url, { headers: member.headers });
  expect((await socket.next('alert')).alert.kind).toBe('goalAgainst');
});

test('the 10-minute alert waits for its time, comes again only after a move to another day, and outlasts a restart', async ({
  server,
  startServer,
  admin,
  league,
  db,
}) => {
  const { socket } = await listening(server, league.member, 't10');
  const { scheduledKickoff } = await moveTo(admin, league.matchA, 600.4);
  expect((await socket.next('alert')).alert.title).toBe('Kick-off in 10 minutes');
  const [first] = await db.select().from(alerts);
  expect(Date.parse(scheduledKickoff) - Date.parse(first.createdAt)).toBeLessThanOrEqual(600_000);

  const sooner = new Date(Date.parse(scheduledKickoff)).setUTCSeconds(0, 0);
  await admin.call(deskRoutes.move, {
    params: { id: league.matchA.id },
    body: { scheduledKickoff: new Date(sooner).toISOString() },
  });
  expect(await db.select().from(alerts)).toMatchObject([{ id: first.id, memberIds: [] }]);

  await moveTo(admin, league.matchA, 2 * 86_400);
  await moveTo(admin, league.matchA, 240);
  const { alert } = await socket.next('alert');
  expect(alert.title).toBe('Kick-off in 4 minutes');
  await server.app.close();
  await startServer();
  expect(await db.select().from(alerts)).toMatchObject([{ id: alert.id }]);
});

test('a whistle that is undone and blown again is alerted once', async ({ server, admin, league }) => {
  const { socket } = await listening(server, league.member, 'kickoff', 'fullTime');
  const live = await openDesk(admin.call, league.matchA.id);
  await live.whistle('live');
  await live.whistle('fulltime');
  await live.whistle('fulltime');
  for (const whistle of ['fulltime', 'kickoff'])
    await admin.call(deskRoutes.undoWhistle, { params: { id: live.id, whistle } });
  await live.whistle('live');
  await live.whistle('fulltime');
  expect(await kindsOn(socket)).toEqual(['kickoff', 'fullTime']);
});

test('a device that was away gets the last two minutes on return, once, less what was withdrawn', async ({
  server,
  member,
  live,
}) => {
  await member.call(alertRoutes.setPrefs, { body: prefsWith(...ALL) });
  await live.goal('home');
  skipAhead({ seconds: 61 });
  await live.remove(await live.goal('home'));
  await live.goal('away');
  skipAhead({ seconds: 61 });

  const socket = await openSocket(server.url, { headers: member.headers });
  expect((await socket.next('alert')).alert.kind).toBe('goalAgainst');
  expect(await alertsOn(socket)).toEqual([]);
  const again = await openSocket(server.url, { headers: member.headers });
  await live.whistle('fulltime');
  expect(await kindsOn(again)).toEqual(['fullTime']);
});

test('an alert sent into a dead socket is sent again to the next', async ({ server, league, live }) => {
  const { socket, headers } = await listening(server, league.member, 'goalFor');
  socket.ws.pause();
  await live.goal('home');
  const next = await openSocket(server.url, { headers });
  expect((await next.next('alert')).alert.title).toBe('Goal scored');
  socket.ws.terminate();
});

test("choices are the member's, and a push token is its device's until that signs out", async ({
  server,
  member,
  league,
  db,
}) => {
  const tablet = await server.as(league.member);
  expect(await member.call(alertRoutes.prefs)).toEqual({ ...prefsWith(), pushToken: null });
  await member.call(alertRoutes.setPrefs, { body: { ...prefsWith('cards'), pushToken: 'phone' } });
  await tablet.call(alertRoutes.setPrefs, { body: { t10: true, pushToken: 'tablet' } });
  expect(await member.call(alertRoutes.prefs)).toEqual({ ...prefsWith('cards', 't10'), pushToken: 'phone' });
  expect(await member.refusal(alertRoutes.setPrefs, { body: { cards: 'yes' } })).toMatchObject({
    status: 400,
  });

  await server.anyone.call(accountRoutes.signOut, { body: { refreshToken: member.refreshToken } });
  expect(await db.select().from(pushTokens)).toMatchObject([{ token: 'tablet' }]);
  const nextOwner = await server.as(league.rival);
  await nextOwner.call(alertRoutes.setPrefs, { body: { pushToken: 'tablet' } });
  expect(await tablet.call(alertRoutes.prefs)).toMatchObject({ pushToken: null });
});

test("the manual's query gives a league's own sender each alert with its tokens", async ({
  member,
  live,
  db,
}) => {
  await member.call(alertRoutes.setPrefs, { body: { goalFor: true, pushToken: 'phone' } });
  await live.goal('home');
  const manual = await readFile(fromRoot('docs/alerts.md'), 'utf8');
  const { rows } = await db.execute(/```sql(.*?)```/s.exec(manual)[1]);
  expect(rows).toMatchObject([{ token: 'phone', kind: 'goalFor', matchId: live.id, title: 'Goal scored' }]);
});
