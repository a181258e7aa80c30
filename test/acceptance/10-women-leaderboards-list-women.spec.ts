import { expect, test } from '../browser/support';

test('10. With the Women toggle, Leaderboards lists only female members', async ({ open, standIn }) => {
  // Tall enough to draw a whole board.
  const page = await open('member', '/app/leaderboards', { viewport: { width: 390, height: 3600 } });
  const leaders = page.getByTestId('leader');
  async function gendersListed() {
    const labels = await leaders.evaluateAll((rows) => rows.map((row) => row.ariaLabel));
    return labels.map(
      (label) => standIn.league.members.find(({ name }) => label.includes(`, ${name},`)).gender,
    );
  }
  await expect.poll(gendersListed).toContain('M');

  await page.getByRole('radio', { name: 'Women' }).click();
  const { players, matches, events } = standIn.league;
  const signed = matches.filter(({ status }) => status === 'signed').map(({ id }) => id);
  const goals = events.filter(({ type, matchId }) => type === 'goal' && signed.includes(matchId));
  const scorers = players.filter(
    ({ id, gender }) => gender === 'F' && goals.some(({ playerId }) => playerId === id),
  );
  await expect.poll(gendersListed).toEqual(Array(Math.min(scorers.length, 50)).fill('F'));

  for (const [tab, unit] of [
    ['Assists', /assist/],
    ['Clean sheets', /clean sheet/],
    ['Yellow', /yellow card/],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(leaders.first()).toHaveAccessibleName(unit);
    expect(new Set(await gendersListed())).toEqual(new Set('F'));
  }
});
