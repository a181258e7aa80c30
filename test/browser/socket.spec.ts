import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes } from '@floodlit/league/matches';
import {
  ago,
  expect,
  liveCard,
  recordTexts,
  score,
  setVisibility,
  socketIsLive,
  test,
  timeline,
} from './support';

for (const [arena, weeksEarly] of [
  ['A', 0],
  ['B', 12],
]) {
  const which = weeksEarly ? 'a match moved from another week' : "this week's next match";

  test(`the kick-off of ${which} in Arena ${arena} reaches an open Home`, async ({
    open,
    api,
    deskFor,
    standIn,
  }) => {
    const { id, week } = standIn.league.live[arena];
    const { matches } = await api('admin')(matchRoutes.list, { query: { week: week + weeksEarly } });
    const first = await deskFor(id);
    const next = await deskFor(
      matches.find((match) => match.status === 'scheduled' && match.arena === arena).id,
    );
    const page = await open('member');
    await expect(liveCard(page, first, '0–0')).toBeVisible();
    await socketIsLive(page);

    for (const match of Object.values(standIn.league.live))
      await (await deskFor(match.id)).whistle('fulltime');
    await expect(liveCard(page, first, '0–0')).toBeHidden();
    if (weeksEarly) {
      await api('admin')(deskRoutes.move, { params: { id: next.id }, body: { scheduledKickoff: ago({}) } });
    }
    await next.whistle('live');
    await expect(liveCard(page, next, '0–0')).toBeVisible({ timeout: 5_000 });

    await next.goal('away');
    await expect(liveCard(page, next, '0–1')).toBeVisible({ timeout: 5_000 });
  });
}

test("a home player's own goal makes it 0–1", async ({ open, arenaA }) => {
  const page = await open('member');
  await socketIsLive(page);
  await arenaA.goal('away', { type: 'own_goal', playerId: arenaA.home.starters[0].id });

  await liveCard(page, arenaA, '0–1').click();
  await expect(score(page)).toHaveText('0–1');
  await expect(timeline(page)).toContainText([/own goal/i]);
});

test('malformed, reordered, repeated and lost messages never leave a wrong score', async ({
  open,
  arenaA,
  arenaB,
}) => {
  const page = await open('member', 'about:blank', { clock: new Date() });
  const caught = [];
  const followed = new Set();
  let phone;
  await page.routeWebSocket('/live', (socket) => {
    phone = socket;
    socket.connectToServer().onMessage((text) => {
      const { type, id } = JSON.parse(text);
      if (type === 'match.update') followed.add(id);
      if (text.includes('"type":"goal"')) caught.push(text);
      else socket.send(text);
    });
  });
  // A fetch between the first two goals would rightly show 1–0, so until then only the socket gets through.
  let allowFetches;
  const allowed = new Promise((resolve) => (allowFetches = resolve));
  await page.route(/\/(matchday|matches)\b/, (route) => allowed.then(() => route.continue()));
  await page.goto(arenaA.path);
  await expect(score(page)).toHaveText('0–0');
  await socketIsLive(page);
  // A subscribe still to come would be answered with one more snapshot.
  await expect.poll(() => followed).toEqual(new Set([arenaA.id, arenaB.id]));
  const scores = await recordTexts(page, 'match-score');

  await arenaA.goal('home');
  await arenaA.goal('away');
  await expect.poll(() => caught).toHaveLength(4);
  const broken = JSON.stringify({ ...JSON.parse(caught[0]), rev: Number.MAX_SAFE_INTEGER, homeGoals: -9 });
  const junk = ['', '{"type":', 'null', '{"type":"match.replay"}', Buffer.from([0, 255]), broken];
  for (const message of [...junk, ...caught.toReversed(), ...caught]) phone.send(message);
  await expect(score(page)).toHaveText('1–1');

  allowFetches();
  await arenaA.goal('home');
  await page.clock.fastForward(5_000);
  await expect.poll(scores).toEqual(['0–0', '1–1', '2–1']);
  await expect(timeline(page)).toHaveCount(3);
});

test.describe(() => {
  test.use({ standInOptions: { env: { ACCESS_TOKEN_SECONDS: '4' } } });

  test('a token that expires mid-match causes no visible gap', async ({ open, arenaA }) => {
    const page = await open('member', arenaA.path);
    await socketIsLive(page);
    const banners = await recordTexts(page, 'offline-banner');
    const { accessToken } = await page.evaluate(() => JSON.parse(localStorage['floodlit.tokens']));
    const headers = { authorization: `Bearer ${accessToken}` };
    await expect.poll(async () => (await page.request.get('/me', { headers })).status()).toBe(401);

    await arenaA.goal('home');
    await expect(score(page)).toHaveText('1–0');

    // Coming to the foreground makes the app offer the expired token in a new handshake.
    await Promise.all([page.waitForResponse('/auth/refresh'), setVisibility(page, 'visible')]);
    await socketIsLive(page);
    await arenaA.goal('home');
    await expect(score(page)).toHaveText('2–0');
    expect(await banners()).toEqual([]);
  });
});
