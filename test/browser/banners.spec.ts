import { alertRoutes } from '@floodlit/league/alerts';
import { enlargeText } from '../gallery/driving';
import { test } from './console/fixtures';
import { banner, button, expect, score, socketIsLive } from './support';
import { alertBanners } from './support/membership';

const SMALL = { viewport: { width: 320, height: 568 } } as const;

async function expectBelow(lower, ...uppers) {
  await expect(async () => {
    const { y } = await lower.boundingBox();
    for (const upper of uppers) {
      const box = await upper.boundingBox();
      expect(y).toBeGreaterThanOrEqual(box.y + box.height);
    }
  }).toPass();
}

test('the app’s banners stay below Back, the title and the score, on a small phone with large text', async ({
  open,
  api,
  link,
  arenaA,
}) => {
  await api('member')(alertRoutes.setPrefs, { body: { goalFor: true } });
  const page = await open('member', '/app/events', { ...SMALL, link, permissions: ['notifications'] });
  await enlargeText(page);
  await page.reload();
  await socketIsLive(page);
  const header = [
    button(page, 'Back'),
    page.getByRole('heading', { name: 'Events' }),
    page.getByText(/\d upcoming/),
  ];

  await arenaA.goal('home');
  await expectBelow(alertBanners(page), ...header);

  await page.getByRole('button', { name: /^Goal scored/ }).click();
  await expect(score(page)).toHaveText('1–0');
  await arenaA.goal('home');
  await expect(alertBanners(page)).toHaveText([/2–0/]);
  await expectBelow(alertBanners(page), button(page, 'Back'), score(page));

  await button(page, 'Back').click();
  link.cut();
  await expectBelow(banner(page), ...header);
});

test('the console’s banners stay below Back and the title, however far it is scrolled', async ({
  openConsole,
  link,
}) => {
  const page = await openConsole('league/clubs', { ...SMALL, link });
  await enlargeText(page);
  await expect(page.getByText('Ferry Road')).toBeVisible();
  link.cut();
  for (const top of [0, 30, 600]) {
    await page.evaluate((y) => scrollTo(0, y), top);
    await expect(banner(page)).toBeInViewport();
    await expectBelow(
      banner(page),
      page.getByRole('link', { name: 'Back to League' }),
      page.getByRole('heading', { level: 1 }),
    );
  }
});
