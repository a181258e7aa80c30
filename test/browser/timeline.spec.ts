import type { Page } from '@playwright/test';
import {
  ago,
  banner,
  button,
  expect,
  liveCard,
  score,
  socketIsLive,
  test,
  timeline,
  WITH_MOTION,
} from './support';

/** Counts the page's pops and vibrations, and lists what it tells a screen reader. */
async function recordCheers(page: Page) {
  const cheers = await page.evaluateHandle(() => {
    const seen = { pops: 0, buzzes: 0, said: [] as unknown[] };
    const { animate } = Element.prototype;
    Element.prototype.animate = function (frames, timing) {
      if (JSON.stringify(frames).includes('scale')) seen.pops += 1;
      return animate.call(this, frames, timing);
    };
    navigator.vibrate = () => ++seen.buzzes > 0;
    new MutationObserver((changes) => {
      seen.said.push(...changes.flatMap(({ addedNodes }) => [...addedNodes].map((line) => line.textContent)));
    }).observe(document.querySelector('[role=log]') as Node, { childList: true });
    return seen;
  });
  return () => cheers.jsonValue();
}

test('a late entry sorts by minute, and a deleted goal leaves, with every score recomputed', async ({
  open,
  arenaA,
}) => {
  await arenaA.kickedOff(ago({ minutes: 55 }));
  await arenaA.whistle('halftime', ago({ minutes: 30 }));
  await arenaA.whistle('live', ago({ minutes: 25 }));
  const opener = await arenaA.goal('home', { minute: 10 });
  await arenaA.goal('home', { minute: 40 });
  const page = await open('member', arenaA.path);
  const rows = page.getByRole('listitem');
  await expect(rows).toHaveText([/2–0\s*40'/, /Half-time 1–0/, /1–0\s*10'/, /Kick-off \d\d:\d\d/]);

  await arenaA.goal('away', { minute: 4 });
  await expect(rows).toHaveText([/2–1\s*40'/, /Half-time 1–1/, /1–1\s*10'/, /0–1\s*4'/, /Kick-off/]);

  await arenaA.remove(opener);
  await arenaA.whistle('fulltime');
  await expect(rows).toHaveText([/Full time 1–1/, /1–1\s*40'/, /Half-time 0–1/, /0–1\s*4'/, /Kick-off/]);
  await expect(score(page)).toHaveText('1–1');
});

test('a goal gains its scorer and assist later, and a wrong scorer is replaced', async ({
  open,
  arenaA,
  standIn,
}) => {
  const { captain, member, vice } = standIn.league.accounts;
  const page = await open('member', arenaA.path);
  const goal = await arenaA.goal('home', { playerId: null });
  await expect(timeline(page)).toContainText(['Scorer to be confirmed']);

  await arenaA.correct(goal, { playerId: captain.id, assistId: member.id });
  await expect(timeline(page)).toHaveText([/N\. Brooks\s*Assist: T\.\sMarsh$/]);

  await arenaA.correct(goal, { playerId: vice.id, minute: 3 });
  await expect(timeline(page)).toHaveAccessibleName(
    'Minute 3. Goal for Larkhill Rovers. Omar Haddad. Assist by Theo Marsh. Larkhill Rovers 1, Ferry Road 0',
  );
  await expect(timeline(page)).toContainText(['O. Haddad']);
});

test("an own goal stands on the other club's side, and a second yellow shows as one", async ({
  open,
  arenaA,
  standIn,
}) => {
  const playerId = standIn.league.accounts.vice.id;
  const page = await open('member', arenaA.path);
  await arenaA.record({ type: 'own_goal', clubId: arenaA.away.id, playerId, minute: 2 });
  const first = await arenaA.record({ type: 'yellow', clubId: arenaA.home.id, playerId, minute: 3 });
  await arenaA.record({ type: 'yellow', clubId: arenaA.home.id, playerId, minute: 4 });

  await expect(timeline(page)).toHaveText([
    /Second yellow$/,
    /Yellow card$/,
    /O\. Haddad\s*Own goal \(LAR\)$/,
  ]);
  await expect(score(page)).toHaveText('0–1');
  const sides = await page
    .getByText('O. Haddad')
    .evaluateAll((names) =>
      names.map((name) => (name.getBoundingClientRect().x < innerWidth / 2 ? 'home' : 'away')),
    );
  expect(sides).toEqual(['home', 'home', 'away']);

  await arenaA.remove(first);
  await expect(timeline(page)).toHaveText([/Yellow card$/, /Own goal/]);
});

test('a new goal is cheered once; catching up, corrections, cards and going back cheer nothing', async ({
  open,
  arenaA,
  arenaB,
  link,
  standIn,
}) => {
  const page = await open('member', '/app/', { ...WITH_MOTION, link });
  await liveCard(page, arenaA, '0–0').click();
  await socketIsLive(page);
  const cheers = await recordCheers(page);
  const once = {
    pops: 1,
    buzzes: 1,
    said: ['Goal by Nadia Brooks for Larkhill Rovers. Larkhill Rovers 1, Ferry Road 0.'],
  };

  const playerId = standIn.league.accounts.captain.id;
  const goal = await arenaA.goal('home', { playerId });
  await expect.poll(cheers).toEqual(once);

  await arenaB.goal('home');
  await arenaA.correct(goal, { minute: 2 });
  await arenaA.record({ type: 'yellow', clubId: arenaA.home.id, playerId });
  await expect(timeline(page)).toHaveCount(2);

  link.cut();
  await expect(banner(page)).toBeVisible();
  await arenaA.goal('away');
  link.restore();
  await expect(score(page)).toHaveText('1–1');

  await button(page, 'Back').click();
  await expect(liveCard(page, arenaB, '1–0')).toBeVisible();
  expect(await cheers()).toEqual(once);
});
