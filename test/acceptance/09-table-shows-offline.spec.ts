import { banner, expect, test } from '../browser/support';

test('Acceptance 9: offline, the cached table shows with the last-synced banner', async ({ open }) => {
  const page = await open('member', 'about:blank');
  // Neither tab is opened first: Home fetches their code and data by itself.
  const fetched = (pattern) => page.waitForEvent('requestfinished', (request) => pattern.test(request.url()));
  const [code] = await Promise.all([
    ...[/laterFeatures/, /\/table$/, /\/matches$/].map(fetched),
    page.goto('/app/'),
  ]);
  // Waits for the parts that it imports.
  await page.evaluate(async (url) => void (await System.import(url)), code.url());
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'Table' }).click();
  await expect(page.getByTestId('table-row')).toHaveCount(16);
  await expect(banner(page).last()).toHaveText(/^Offline · last synced \d\d:\d\d/);

  await page.getByRole('tab', { name: 'Fixtures' }).click();
  await expect(page.getByRole('button', { name: /, Arena [AB]$/ })).toHaveCount(8);
});
