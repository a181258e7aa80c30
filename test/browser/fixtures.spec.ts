import {
  button,
  expect,
  expectAccessible,
  headings,
  liveCard,
  score,
  socketIsLive,
  tab,
  test,
} from './support';

const shownWeek = (page) => page.getByRole('button', { name: /^Week .*choose another/ });
const matchRows = (page) => page.getByRole('button', { name: /, Arena [AB]$/ });

test('Fixtures opens on this week, follows live rows, and passes a result on to Results', async ({
  open,
  arenaA,
}) => {
  const page = await open('member', '/app/fixtures');
  await expect(shownWeek(page)).toHaveAccessibleName(/^Week 8, .*current week/);
  await expect(headings(page)).toHaveText(['Arena A', 'Arena B']);
  await expect(matchRows(page)).toHaveCount(8);
  await socketIsLive(page);
  await arenaA.goal('home');
  await expect(liveCard(page, arenaA, '1–0')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Next week').click();
  await expect(shownWeek(page)).toContainText('Week 9');
  await shownWeek(page).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Week 1,' }).click();
  await expect(page.getByRole('button', { name: 'Full time' })).toHaveCount(8);
  await expect(button(page, 'Previous week')).toBeDisabled();

  await page.getByRole('tab', { name: 'Results' }).click();
  await expect(headings(page).first()).toHaveText('Week 7');
  await arenaA.whistle('fulltime');
  const newest = matchRows(page).first();
  await expect(newest).toContainText('Provisional');
  await expectAccessible(page);
  await arenaA.award(0, 3, 'An ineligible player');
  await expect(newest).toContainText('Awarded');
  await newest.click();
  await expect(score(page)).toHaveText('0–3');
  await button(page, 'Back').click();

  // The oldest results aren't drawn until they are scrolled near.
  const oldest = page.getByRole('heading', { name: 'Week 1' });
  await expect(newest).toBeVisible();
  await expect(oldest).toBeHidden();
  await expect(async () => {
    await matchRows(page).last().scrollIntoViewIfNeeded();
    await expect(oldest).toBeVisible({ timeout: 300 });
  }).toPass();
});

test.describe('in an empty league', () => {
  test.use({ standInOptions: { mode: 'empty' } });

  test('Home, Fixtures, Results and Table each say what is still to come', async ({ open }) => {
    const page = await open('admin');
    await expect(headings(page)).toHaveText(['No fixtures yet']);
    await tab(page, 'Fixtures').click();
    await expect(page).toHaveURL('/app/fixtures');
    await expect(headings(page)).toHaveText(['No fixtures yet']);
    await page.getByRole('tab', { name: 'Results' }).click();
    await expect(headings(page)).toHaveText(['No results yet']);
    await page.getByRole('tab', { name: 'Table' }).click();
    await expect(headings(page)).toHaveText(['No clubs yet']);
  });
});
