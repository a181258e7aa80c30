import { tableRoutes } from '@floodlit/league/table';
import { button, expect, ownTableRow, says, WITH_MOTION } from '../browser/support';
import { test, touchlineAt } from '../browser/team/support';

test('Acceptance 7: once both clubs confirm 2–1, the winner has 3 more points and 1 more played', async ({
  open,
  api,
  arenaA,
}) => {
  const { rows } = await api('member')(tableRoutes.table);
  const { points, played } = rows.find(({ clubId }) => clubId === arenaA.home.id);
  for (const side of ['home', 'away', 'home']) await arenaA.goal(side);
  await arenaA.whistle('fulltime');
  await touchlineAt(api('rival'), arenaA.id).confirm();

  const page = await open('captain', `/app/team/${arenaA.id}/signoff`, WITH_MOTION);
  await button(page, 'Confirm 2–1').click();
  await expect(says(page, 'Both clubs have signed')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Table' }).click();
  await expect(ownTableRow(page)).toHaveAccessibleName(
    new RegExp(` ${points + 3} points. Played ${played + 1},`),
  );
});
