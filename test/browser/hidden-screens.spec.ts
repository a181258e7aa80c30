import { expect, liveCard, socketIsLive, test, WITH_MOTION } from './support';

test('tabs are drawn ahead and out of reach, rest until they are opened, and then catch up', async ({
  open,
  arenaA,
}) => {
  const page = await open('member', '/app/', WITH_MOTION);
  const tab = (name) => page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name });
  const drawn = (homeGoals) =>
    page.getByLabel(`${arenaA.home.name} ${homeGoals}, ${arenaA.away.name} 0. Live`);
  const animations = () => page.evaluate(() => document.getAnimations().length);
  await expect(page.getByLabel('Your profile')).toBeAttached();
  await expect(page.getByTestId('table-row')).toHaveCount(16);
  await expect(page.getByRole('heading', { name: /^(Fixtures|Member Pass|Table|More)$/ })).toHaveCount(0);
  await page.getByTestId('table-row').first().focus();
  await expect(page.getByTestId('table-row').first()).not.toBeFocused();

  await socketIsLive(page);
  await expect(drawn(0)).toHaveCount(2);
  await arenaA.goal('home');
  await expect(liveCard(page, arenaA, '1–0')).toBeVisible();
  await expect(drawn(0)).toHaveCount(1);

  await tab('Fixtures').click();
  await expect(drawn(1)).toHaveCount(2);
  await arenaA.whistle('fulltime');
  await expect(liveCard(page, arenaA, '1–0')).toBeHidden();
  await expect(drawn(1)).toHaveCount(1);
  await tab('Home').click();
  await expect(drawn(1)).toHaveCount(0);

  await expect.poll(animations, 'the live dots of Arena B and of Fantasy').toBe(2);
  await tab('More').click();
  await page.getByRole('button', { name: 'Honours' }).click();
  await expect.poll(animations).toBe(0);
  await tab('Table').click();
  await expect(page.getByTestId('table-row').first()).toBeVisible();
});
