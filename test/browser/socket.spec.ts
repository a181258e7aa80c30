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

test("a kick-off reaches an open Home, for this week's next match and for one moved from another week", async ({
  open,
  deskFor,
  arenaA,
  arenaB,
  standIn,
}) => {
  const { matches, thisWeek } = standIn.league;
  const page = await open('member');
  await expect(liveCard(page, arenaA, '0–0')).toBeVisible();
  await socketIsLive(page);
  for (const desk of [arenaA, arenaB]) await desk.whistle('fulltime');

  for (const [arena, week] of [
    ['A', thisWeek],
    ['B', thisWeek + 12],
  ]) {
    await expect(page.getByRole('heading', { name: 'Live now' })).toBeHidden();
    const next = await deskFor(
      matches.find((match) => match.status === 'scheduled' && match.arena === arena && match.week === week)
        .id,
    );
    if (week !== thisWeek) await next.move(ago({}));
    await next.whistle('live');
    await expect(liveCard(page, next, '0–0')).toBeVisible({ timeout: 5_000 });
    await next.goal('away');
    await expect(liveCard(page, next, '0–1')).toBeVisible({ timeout: 5_000 });
    await next.whistle('fulltime');
  }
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
    async function statusOfToken() {
      const { accessToken } = await page.evaluate(() => JSON.parse(localStorage['floodlit.tokens']));
      return (
        await page.request.get('/me', { headers: { authorization: `Bearer ${accessToken}` } })
      ).status();
    }
    await expect.poll(statusOfToken).toBe(401);

    await arenaA.goal('home');
    await expect(score(page)).toHaveText('1–0');

    // A background read may have renewed the token.
    await expect.poll(statusOfToken).toBe(401);
    // Coming to the foreground makes the app offer the expired token in a new handshake.
    await Promise.all([page.waitForEvent('websocket'), setVisibility(page, 'visible')]);
    await socketIsLive(page);
    await arenaA.goal('home');
    await expect(score(page)).toHaveText('2–0');
    expect(await banners()).toEqual([]);
  });
});
