import { randomUUID } from 'node:crypto';
import { banRoutes } from '@floodlit/league/bans';
import { deskRoutes } from '@floodlit/league/desk';
import { erasureRoutes } from '@floodlit/league/erasure';
import { noticeRoutes } from '@floodlit/league/notices';
import { replyRoutes } from '@floodlit/league/replies';
import { inboxRoutes, teamRoutes } from '@floodlit/league/team';
import { replies, replyReminders } from '@floodlit/server/features/team/tables';
import { jobs } from '@floodlit/server/platform/jobs/queue';
import { noticeRecipients, notices } from '@floodlit/server/records/notices/tables';
import { addHours } from 'date-fns/addHours';
import { and, eq, like, ne } from 'drizzle-orm';
import { expect } from 'vitest';
import { refused, test as base } from '../office/fixtures';
import { ago, statusCounts } from '../support';
import { queueQuietly } from '../support/jobs';

/** Far from the league's midnight, whenever the test runs. */
const TODAY = new Date().setUTCHours(0, 0, 0, 0);
const inDays = (days, hour = 12) => addHours(TODAY, 24 * days + hour).toISOString();

const test = base
  .extend('reply', ({ server, league }) => async (player, answer, fields?) => {
    const input = { params: league.matchA, body: { answer, ...fields } };
    const { status, body } = await (await server.as(player)).send(replyRoutes.save, input);
    return { status, ...body };
  })
  .extend('remindedIds', ({ db }) => async () => {
    const rows = await db.select().from(noticeRecipients).where(like(noticeRecipients.key, 'reply:%'));
    return rows.map(({ memberId }) => memberId).sort();
  });

const sortedIds = (players) => players.map(({ id }) => id).sort();
const heardBy = async (socket) => (await socket.drain()).flatMap(({ stale }) => stale ?? []);

test('a reply is seen by its player, their captains and the admin, and nobody else is told to refetch', async ({
  server,
  league,
  reply,
  member,
  captain,
  vice,
  rival,
  admin,
  side,
}) => {
  const clubmate = await server.as(side.dee);
  const sockets = await Promise.all(
    [member, captain, vice, admin, clubmate, rival].map((caller) => caller.watch()),
  );
  expect(await reply(side.cal, 'maybe')).toMatchObject({ status: 200, answer: 'maybe' });
  expect(await Promise.all(sockets.map(heardBy))).toEqual([['team'], ['team'], ['team'], ['team'], [], []]);

  const given = [{ memberId: side.cal.id, answer: 'maybe' }];
  expect((await member.call(replyRoutes.own)).replies).toMatchObject(given);
  expect(await vice.dugout()).toMatchObject({ replies: given, availability: [] });
  expect((await admin.call(inboxRoutes.availability, { params: league.matchA })).replies).toMatchObject([
    { name: 'Cal Ashby', answer: 'maybe' },
  ]);
  expect((await rival.dugout()).replies).toEqual([]);
  expect((await clubmate.call(replyRoutes.own)).replies).toEqual([]);
  for (const outsider of [league.clubs[2].squad[0], league.admin])
    expect((await reply(outsider, 'in')).status).toBe(403);
  expect(await reply(side.cal, 'yes')).toMatchObject({
    status: 400,
    message: expect.stringContaining('Answer in, maybe or out.'),
  });
});

test("a reply that waited on one phone leaves another phone's alone", async ({ reply, captain, side }) => {
  await reply(side.cal, 'in');
  for (const late of [{ savedAt: ago({ hours: 1 }) }, { seen: null }])
    expect(await reply(side.cal, 'out', late)).toMatchObject(refused('changed_meanwhile'));
  expect((await reply(side.cal, 'in', { seen: null })).status).toBe(200);
  await reply(side.cal, 'maybe', { seen: 'in' });
  expect((await captain.dugout()).replies).toMatchObject([{ answer: 'maybe' }]);
});

test('a reply follows its match within the day, but counts for no other day', async ({
  reply,
  desk,
  captain,
  side,
}) => {
  await desk.move(inDays(5));
  await reply(side.cal, 'in');
  await reply(side.dee, 'out');
  await desk.move(inDays(5, 14));
  expect(await captain.dugout()).toMatchObject({
    replies: [{ answer: 'in' }, { answer: 'out' }],
    lapsedReplies: 0,
  });

  await desk.callOff('postponed', 'Frost');
  expect(await reply(side.eli, 'in')).toMatchObject(refused('called_off'));
  const socket = await captain.watch();
  await desk.move(inDays(6));
  expect(await heardBy(socket)).toContain('team');
  expect(await captain.dugout()).toMatchObject({ replies: [], lapsedReplies: 2 });
  expect(await reply(side.eli, 'in', { kickoff: inDays(5) })).toMatchObject(refused('match_moved'));
  await reply(side.dee, 'in', { seen: null, kickoff: inDays(6) });
  expect(await captain.dugout()).toMatchObject({ replies: [{ memberId: side.dee.id }], lapsedReplies: 1 });

  await desk.move(inDays(5));
  expect((await captain.dugout()).replies).toMatchObject([{ memberId: side.cal.id }]);
});

test('a player learns their place, can drop out, and can no longer reply after kick-off', async ({
  server,
  league,
  reply,
  member,
  captain,
  desk,
  side,
}) => {
  const matchId = league.matchA.id;
  await captain.mark(side.all, 'confirmed');
  await captain.submit(side.seven, [side.hana, side.ivo]);
  expect((await member.call(replyRoutes.own)).places).toEqual([{ matchId, place: 'starter' }]);
  expect((await (await server.as(side.ivo)).call(replyRoutes.own)).places).toEqual([
    { matchId, place: 'bench' },
  ]);

  await reply(side.cal, 'out');
  expect((await captain.call(teamRoutes.duties)).fixtures).toMatchObject([
    { lineup: 'outdated', dropouts: 1 },
  ]);
  await desk.whistle('live');
  expect(await reply(side.cal, 'in')).toMatchObject(refused('wrong_status'));

  const inPlay = await member.call(replyRoutes.own);
  await desk.whistle('fulltime');
  expect(await member.call(replyRoutes.own), 'no phone asks again at full time').toEqual(inPlay);
});

test('a banned player is told so and has no say, until the ban is lifted', async ({
  league,
  reply,
  member,
  admin,
  side,
}) => {
  const params = { id: randomUUID() };
  const rule = (isLifted) =>
    admin.call(banRoutes.save, {
      params,
      body: { memberId: side.cal.id, matchCount: 1, reason: 'Abuse', isLifted },
    });
  const socket = await member.watch();
  await rule(false);
  expect(await heardBy(socket)).toContain('team');
  expect((await member.call(replyRoutes.own)).bannedFrom).toEqual([league.matchA.id]);
  expect(await reply(side.cal, 'in')).toMatchObject(refused('banned'));
  await rule(true);
  expect((await member.call(replyRoutes.own)).bannedFrom).toEqual([]);
  expect((await reply(side.cal, 'in')).status).toBe(200);
});

test("a reply doesn't follow a transfer, and goes with an erasure", async ({
  db,
  league,
  office,
  reply,
  member,
  captain,
  rival,
  admin,
  side,
}) => {
  await reply(side.cal, 'in');
  await office.edit(side.cal, { clubId: league.away.id });
  for (const read of [captain.dugout(), rival.dugout(), member.call(replyRoutes.own)])
    expect((await read).replies).toEqual([]);
  await reply(side.cal, 'out', { seen: null });
  expect((await rival.dugout()).replies).toMatchObject([{ answer: 'out' }]);

  expect((await admin.call(erasureRoutes.memberData, { params: side.cal })).records.replies).toHaveLength(2);
  await admin.call(erasureRoutes.erase, { params: side.cal });
  expect(await db.$count(replies)).toBe(0);
});

test("a filled mark gives way to the next fill, and a captain's own never does", async ({
  captain,
  vice,
  side,
}) => {
  const fill = (state) =>
    captain.call(teamRoutes.saveAvailability, {
      params: captain.params,
      body: { players: [side.cal, side.dee].map(({ id }) => ({ memberId: id, state, isFromReply: true })) },
    });
  await vice.mark([side.dee], 'confirmed');
  await fill('confirmed');
  const { players, skipped } = await fill('not_coming');
  expect(Object.fromEntries(players.map(({ memberId, state }) => [memberId, state]))).toEqual({
    [side.cal.id]: 'not_coming',
    [side.dee.id]: 'confirmed',
  });
  expect(skipped).toMatchObject([{ memberId: side.dee.id }]);
});

test('the captains can remind the silent once a day between them, and a reply takes the reminder away', async ({
  db,
  league,
  reply,
  remindedIds,
  member,
  captain,
  vice,
  side,
}) => {
  const remind = ({ send, params }) => send(teamRoutes.remind, { params });
  const asked = async () => (await member.call(noticeRoutes.list)).notices;
  for (const player of [side.ada, side.ben, side.dee]) await reply(player, 'in');
  await captain.mark([side.eli], 'injured');

  expect(statusCounts(await Promise.all([captain, vice, captain].map(remind)))).toEqual({ 200: 1, 409: 2 });
  expect(await remindedIds()).toEqual(sortedIds([side.cal, side.fin, side.gus, side.hana, side.ivo]));
  await db.update(replyReminders).set({ remindedAt: ago({ hours: 26 }) });
  expect((await remind(vice)).body).toEqual({ reminded: 5 });
  expect(await asked()).toMatchObject([{ kind: 'replyWanted', link: `/match/${league.matchA.id}` }]);

  await reply(side.cal, 'out');
  expect(await asked()).toEqual([]);
});

test('two instances remind once for each date, two days before, and never of the past', async ({
  db,
  league,
  startServer,
  reply,
  remindedIds,
  desk,
  side,
}) => {
  async function runHourlyJobs() {
    await queueQuietly(db, 'remind to reply', [null, null, null, null]);
    const isUnfinished = and(like(jobs.singletonKey, 'remind to reply%'), ne(jobs.state, 'completed'));
    await expect.poll(async () => db.$count(jobs, isUnfinished)).toBe(0);
    return db.select().from(replyReminders).orderBy(replyReminders.kickoff, replyReminders.clubId);
  }
  await startServer();
  await league.addMatch({
    week: 2,
    scheduledKickoff: ago({ hours: 1 }),
    homeId: league.clubs[2].id,
    awayId: league.clubs[3].id,
  });
  await desk.move(ago({ hours: -47 }));
  await reply(side.cal, 'in');
  const everyone = [...side.all, ...league.away.squad];

  const sent = await runHourlyJobs();
  expect(await remindedIds()).toEqual(sortedIds(everyone.filter((player) => player !== side.cal)));
  expect(await db.$count(notices, eq(notices.kind, 'replyWanted'))).toBe(2);

  await desk.move(ago({ hours: -20 }));
  expect(await remindedIds()).toEqual([]);
  expect((await runHourlyJobs()).slice(2)).toEqual(sent);
  expect(await remindedIds()).toEqual(sortedIds(everyone));
});

test("a walkover leaves a player's replies as they were, since no phone is told of its undoing", async ({
  league,
  reply,
  member,
  admin,
  side,
}) => {
  await reply(side.cal, 'in');
  const before = await member.call(replyRoutes.own);
  expect(before.replies).toMatchObject([{ answer: 'in' }]);
  const body = { homeGoals: 3, awayGoals: 0, reason: 'Nobody came' };
  await admin.call(deskRoutes.award, { params: league.matchA, body });
  expect(await member.call(replyRoutes.own)).toEqual(before);
  await admin.call(deskRoutes.withdrawAward, { params: league.matchA });
  expect(await member.call(replyRoutes.own)).toEqual(before);
});
