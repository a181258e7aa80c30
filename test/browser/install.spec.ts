import { colors } from '@floodlit/client/theme';
import { eventRoutes } from '@floodlit/league/events';
import { PNG } from 'pngjs';
import { button, expect, field, setVisibility, signOut, socketIsLive, test } from './support';
import { eventCard, rsvp } from './support/membership';

const hint = (page) => page.getByText('Add Floodlit to your Home Screen').filter({ visible: true });

test("the app has a manifest and icons, and only an iPhone's browser tab shows how to install it", async ({
  open,
}) => {
  const page = await open('member', '/app/pass');
  const passNote = page.getByText('Saved on this phone');
  await expect(passNote).toBeVisible();
  await expect(hint(page)).toBeHidden();

  const devTools = await page.context().newCDPSession(page);
  const { url, data, errors } = await devTools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ display: 'standalone', start_url: '/app/', theme_color: colors.page });
  const appleIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...manifest.icons, { src: appleIcon, sizes: '180x180' }]) {
    const { width, height } = PNG.sync.read(await (await page.request.get(new URL(src, url).href)).body());
    expect(`${width}x${height}`).toBe(sizes);
  }

  await page.addInitScript(() => (navigator.standalone = location.search === '?installed'));
  await page.reload();
  await expect(hint(page)).toBeVisible();
  await page.goto('/app/pass?installed');
  await expect(passNote).toBeVisible();
  await expect(hint(page)).toBeHidden();
});

test("a keyboard that only shrinks the visual viewport, as Safari's does, leaves a sheet's button in sight", async ({
  open,
  arenaA,
}) => {
  await arenaA.whistle('fulltime');
  const page = await open('vice', '/app/team');
  await page.getByRole('button', { name: 'Your turn' }).click();
  await button(page, 'Dispute result').click();
  const buttonBottom = () =>
    button(page, 'Send dispute').evaluate((element) => Math.round(element.getBoundingClientRect().bottom));
  await expect.poll(buttonBottom).toBe(844 - 16);
  await field(page, 'Reason').fill('We scored twice');

  // The keyboard opens, pushes the page up, and closes.
  for (const visible of [
    { offsetTop: 0, height: 500 },
    { offsetTop: 200, height: 500 },
    { offsetTop: 0, height: 844 },
  ]) {
    await page.evaluate((sizes) => {
      for (const [name, value] of Object.entries(sizes))
        Object.defineProperty(visualViewport, name, { value, configurable: true });
      visualViewport.dispatchEvent(new Event(sizes.offsetTop ? 'scroll' : 'resize'));
    }, visible);
    await expect.poll(buttonBottom).toBe(visible.offsetTop + visible.height - 16);
  }
});

test('a queued write is saved without what browsers withhold on plain HTTP', async ({ open, api, link }) => {
  const title = 'Members’ mixer';
  const page = await open('member', 'about:blank', { link });
  await page.addInitScript(() => {
    delete Crypto.prototype.randomUUID;
    delete Crypto.prototype.subtle;
    delete Navigator.prototype.locks;
    delete window.caches;
  });
  await page.goto('/app/events');
  await expect(eventCard(page, title)).toContainText('42 of 60 going');
  link.cut();
  await rsvp(page, title, 'Going').click();
  await expect(eventCard(page, title)).toContainText('Waiting to send');
  link.restore();
  await setVisibility(page, 'visible');
  await expect
    .poll(async () => (await api('member')(eventRoutes.list)).events.find((event) => event.title === title))
    .toMatchObject({ myAnswer: 'going', going: 43 });
});

test("an unchanged read costs a 304, yet sign-out leaves none in the browser's cache", async ({
  open,
  link,
}) => {
  const page = await open('member', '/app/', { link });
  await socketIsLive(page);
  await expect(page.getByRole('button', { name: /Live/ }).first()).toBeVisible();
  const refetched = page.waitForResponse(
    (response) => response.url().endsWith('/matchday') && response.status() === 304,
  );
  link.cut();
  link.restore();
  await setVisibility(page, 'visible');
  await refetched;

  await signOut(page);
  const isCached = (path) =>
    fetch(path, { cache: 'only-if-cached', mode: 'same-origin' }).then(
      ({ ok }) => ok,
      () => false,
    );
  for (const path of ['/matchday', '/clubs', '/me'])
    expect(await page.evaluate(isCached, path), path).toBe(false);
});
