import { playerRoutes } from '@floodlit/league/players';
import { banner, button, expect, expectAccessible, score, test } from './support';

const mainTab = (page, options) => page.getByRole('tablist', { name: 'Main' }).getByRole('tab', options);

test('More leads to Leaderboards, a player, that match and club, and back again', async ({ open, api }) => {
  const [leader] = (await api('member')(playerRoutes.leaderboards)).M.goals;
  const { gameweeks } = await api('member')(playerRoutes.one, { params: { id: leader.id } });
  const page = await open('member', '/app/more');
  await expect(button(page, 'Your profile, Theo Marsh')).toBeVisible();
  await expect(button(page, 'Team Admin')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Leaderboards').click();
  await expect(page.getByTestId('leader').first()).toContainText(leader.name);
  await expectAccessible(page);

  await page.getByTestId('leader').first().click();
  await expect(page).toHaveURL(`/app/player/${leader.id}`);
  await expect(page.getByRole('group', { name: `Goals: ${leader.total}` })).toBeVisible();
  await expect(page.getByTestId('gameweek-row')).toHaveCount(leader.appearances);
  await expectAccessible(page);

  await page.getByTestId('gameweek-row').first().click();
  await expect(score(page)).toBeVisible();
  await expect(page).toHaveURL(`/app/match/${gameweeks[0].matchId}`);
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /\d+ points?$/ }).click();
  await expect(page).toHaveURL(`/app/club/${leader.clubId}`);

  for (const title of ['Player', 'Leaderboards', 'More']) {
    await page.goBack();
    await expect(page).toHaveTitle(`${title} · Floodlit`);
  }
});

test("each tab and each of More's rows opens its screen, and the tab bar stays where it should", async ({
  open,
}) => {
  const page = await open('captain', '/app/events');
  await expect(mainTab(page)).toHaveText([/Home/, /Fixtures/, /Pass/, /Table/, /More/]);
  for (const name of ['Fixtures', 'Pass', 'Table', 'More']) {
    await mainTab(page, { name }).click();
    await expect(page).toHaveURL(`/app/${name.toLowerCase()}`);
  }
  for (const name of ['Team Admin', 'Fantasy', 'Leaderboards', 'Directory', 'Events', 'Settings']) {
    await button(page, name).click();
    await expect(page).toHaveTitle(`${name} · Floodlit`);
    await expect(mainTab(page, { selected: true })).toHaveText(/Team|Fantasy/.test(name) ? [] : [/More/]);
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/app/more');
  }
  await button(page, 'Settings').click();
  await mainTab(page, { name: 'Fixtures' }).click();
  await expect(page).toHaveURL('/app/fixtures');
});

test('the directory pages, searches as you type and filters, with or without a signal', async ({
  open,
  link,
  api,
}) => {
  const { players, total } = await api('member')(playerRoutes.directory, { query: { limit: 500 } });
  const page = await open('member', '/app/directory', { link });
  const rows = page.getByTestId('directory-row');
  const search = page.getByRole('searchbox');
  await expect(page.getByText(`${total} members`)).toBeVisible();
  await expectAccessible(page);

  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await rows.filter({ hasText: players[55].name }).count()).toBe(1);
  }).toPass({ intervals: [100] });

  await search.fill('zoe o’n');
  await expect(rows).toHaveText([/Zoë O'Neill/]);
  await search.fill('%');
  await expect.poll(() => link.requests).toContain('GET /players?search=%25');
  await button(page, 'Show everyone').click();

  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Goalkeeper' }).click();
  await page.getByRole('radio', { name: 'Larkhill Rovers' }).click();
  await expectAccessible(page);
  await button(page, 'Apply').click();
  await expect(rows).toHaveText([/Larkhill Rovers.*GK/, /Larkhill Rovers.*GK/]);
  const saved = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => /\/players(?!\/)/.test(key)));
  await expect.poll(saved, 'searches stay off the disk').toHaveLength(1);

  link.cut();
  await expect(banner(page)).toBeVisible();
  await button(page, 'Clear filters').click();
  await search.fill('yusuf kaya');
  await expect(rows).toHaveText([/Yusuf Kaya/]);
  link.restore();
  await rows.click();
  await expect(page).toHaveTitle('Player · Floodlit');
});
