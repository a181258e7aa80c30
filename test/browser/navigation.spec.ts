import { gzipSync } from 'node:zlib';
import { button, expect, liveCard, saysExactly, score, test, WITH_MOTION } from './support';

/** Matches the scripts that the page doesn't name. */
async function laterScripts(page) {
  const html = await (await page.request.get('/app/')).text();
  return ({ pathname }) => pathname.endsWith('.js') && !html.includes(pathname);
}

test('a linked or reloaded screen has Home behind it, and each screen its address and title', async ({
  open,
  arenaA,
}) => {
  const page = await open('member', arenaA.path);
  await expect(page).toHaveTitle('Match · Floodlit');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/');
  await expect(page).toHaveTitle('Home · Floodlit');

  await liveCard(page, arenaA, '0–0').click();
  await expect(page).toHaveURL(arenaA.path);
  await page.reload();
  await expect(score(page)).toBeVisible();
  await page.goBack();
  await expect(liveCard(page, arenaA, '0–0')).toBeVisible();
  await expect(page).toHaveURL('/app/');
});

test('a link to no match says so, and an unknown link opens Home', async ({ open, arenaA }) => {
  const page = await open('member', '/app/no/such/screen');
  await expect(liveCard(page, arenaA, '0–0')).toBeVisible();
  await expect(page).toHaveURL('/app/');

  for (const id of [crypto.randomUUID(), 'cut-short']) {
    await page.goto(`/app/match/${id}`);
    await expect(saysExactly(page, 'Match not found')).toBeVisible();
    await button(page, 'Back').click();
    await expect(liveCard(page, arenaA, '0–0')).toBeVisible();
  }
});

test('a sheet is a dialog that its buttons, Escape, a tap outside and a swipe all close', async ({
  open,
}) => {
  const page = await open('member', '/app/', WITH_MOTION);
  const sheet = page.getByRole('dialog', { name: 'Your account' });
  const title = sheet.getByRole('heading');
  const swipeDown = async () => {
    await page.mouse.down();
    await page.mouse.move(150, 840, { steps: 10 });
    await page.mouse.up();
  };
  for (const close of [
    () => button(page, 'Close').click(),
    () => button(page, 'Done').click(),
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(150, 100),
    swipeDown,
  ]) {
    await button(page, 'Your account').click();
    await expect(button(page, 'Sign out')).toBeInViewport({ ratio: 1 });
    await title.hover();
    await close();
    await expect(button(page, 'Sign out')).toBeHidden();
  }
});

test('a part that failed to download can be tried again', async ({ open }) => {
  const page = await open('member', '/health');
  await page.route(await laterScripts(page), (route) => route.abort());
  // The sheet itself arrives, but not the parts that it imports.
  await page.route(/Panel-/, (route) => route.continue());
  await page.goto('/app/');
  await button(page, 'Your account').click();
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('icons appear once their font can be downloaded', async ({ open }) => {
  const page = await open('member', '/health');
  await page.route(/\.ttf$/, (route) => route.abort(), { times: 1 });
  await page.goto('/app/');
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveText(/^[\ue000-\uf8ff]Home$/);
});

test('Home paints with at most 300 KB of gzipped JavaScript, and without its fonts', async ({
  open,
  arenaA,
}) => {
  const page = await open('member', '/health');
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response));
  const neverAnswer = () => {};
  await page.route(await laterScripts(page), neverAnswer);
  await page.route(/\.(woff2|ttf)$/, neverAnswer);
  await page.goto('/app/', { waitUntil: 'commit' });
  await expect(liveCard(page, arenaA, '0–0')).toBeVisible();
  const sizes = await Promise.all(scripts.map(async (script) => gzipSync(await script.body()).length));
  expect(sizes).not.toEqual([]);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(300_000);
});
