import { appIsSaved, banner, button, expect, liveCard } from './support';
import { test } from './support/releases';

test('the web app restarts offline, and takes a new release without breaking the open page', async ({
  open,
  link,
  releases,
  arenaA,
}) => {
  const held = link.hold(/^GET \/matchday/);
  const page = await open('member', '/app/', { link, serviceWorkers: 'allow' });
  await expect.poll(held.answered).toHaveLength(1);
  expect(link.requests, 'the score comes first').not.toContain('GET /app/sw.js');
  held.release();
  await expect(liveCard(page, arenaA, '0–0')).toBeVisible();
  await appIsSaved(page);

  await releases.publish();
  await page.addInitScript(() =>
    navigator.serviceWorker.addEventListener('controllerchange', () => (window.swapped = true)),
  );
  await page.reload();
  await expect.poll(() => page.evaluate(() => window.swapped)).toBe(true);
  await appIsSaved(page);
  await expect(page.locator('html')).not.toHaveAttribute('data-release');
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Leaderboards').click();
  await expect(page.getByTestId('leader').first()).toBeVisible();

  link.cut();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
  await expect(banner(page)).toHaveText(/^Offline · last synced \d\d:\d\d/);
  await expect(page.getByTestId('leader').first()).toBeVisible();
});
