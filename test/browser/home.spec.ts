import { banner, clock, expect, headings, liveCard, score, test } from './support';

test('Home leads with both arenas, names their scorers, and opens a match', async ({
  open,
  arenaA,
  arenaB,
  standIn,
}) => {
  const page = await open('member');
  await expect(headings(page)).toHaveText(['Live now', 'Next fixture', 'Your club']);
  await expect(page.getByRole('button', { name: '. Live' })).toContainText(['Arena A', 'Arena B']);
  await expect(page.getByText(/^Last synced \d\d:\d\d$/)).toBeVisible();

  await arenaA.goal('home', { playerId: standIn.league.accounts.captain.id, minute: 1 });
  await expect(liveCard(page, arenaA, '1–0')).toContainText("Brooks 1'");
  await arenaB.whistle('halftime');
  await expect(page.getByRole('button', { name: 'Half-time, Arena B' })).toContainText('HT');

  await liveCard(page, arenaA, '1–0').click();
  await expect(score(page)).toHaveText('1–0');
  await expect(page).toHaveURL(arenaA.path);
});

test('offline, Home keeps its scores and says how old they are', async ({ open, arenaA, link }) => {
  const page = await open('member', '/app/', { link });
  await expect(liveCard(page, arenaA, '0–0')).toBeVisible();
  link.cut();
  await expect(banner(page)).toBeVisible();
  await expect(page.getByText(/^Scores as of \d\d:\d\d$/)).toBeVisible();
  await expect(liveCard(page, arenaA, '0–0')).toBeVisible();
});

test("once nothing is live, Home leads with the club's next fixture and keeps the results", async ({
  open,
  arenaA,
  arenaB,
}) => {
  const page = await open('rival');
  await arenaA.goal('home');
  await arenaA.whistle('fulltime');
  await expect(headings(page)).toHaveText(['Live now', 'Next fixture', 'Your club', 'Latest results']);
  await expect(page.getByRole('button', { name: `${arenaA.away.name} 0. Full time` })).toBeVisible();

  await arenaB.whistle('fulltime');
  await expect(headings(page)).toHaveText(['Next fixture', 'Your club', 'Latest results', 'Coming up']);
  await expect(page.getByRole('button', { name: 'Full time' })).toHaveText([/Provisional/, /Provisional/]);

  const hero = page.getByRole('button', { name: / v / }).first();
  await expect(hero).toContainText(arenaA.away.name);
  await hero.click();
  await expect(clock(page)).toHaveText(/^\d\d:\d\d$/);
});

test("an admin with no club sees the league's next matches", async ({ open }) => {
  await expect(headings(await open('admin'))).toHaveText(['Live now', 'Coming up']);
});

test.describe('in an empty league', () => {
  test.use({ standInOptions: { mode: 'empty' } });

  test('Home says that there are no fixtures yet', async ({ open }) => {
    await expect(headings(await open('admin'))).toHaveText(['No fixtures yet']);
  });
});
