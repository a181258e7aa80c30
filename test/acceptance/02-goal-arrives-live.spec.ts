import { expect, score, socketIsLive, test, timeline, WITH_MOTION } from '../browser/support';

test('Acceptance 2: a goal updates the score and timeline within 5 s, without a refresh', async ({
  open,
  arenaA,
  standIn,
}) => {
  const page = await open('member', arenaA.path, WITH_MOTION);
  await expect(score(page)).toHaveText('0–0');
  await socketIsLive(page);

  await arenaA.goal('home', { playerId: standIn.league.accounts.captain.id });

  await Promise.all([
    expect(score(page)).toHaveText('1–0', { timeout: 5_000 }),
    expect(timeline(page)).toContainText(['N. Brooks'], { timeout: 5_000 }),
  ]);
});
