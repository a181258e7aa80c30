import { touchlineAt } from '../../support/touchline';
import { button, expect, field, sheet } from '../support';
import { finishSheet, press, section } from '../support/console';
import { test } from './fixtures';

test("the admin reads both clubs' reasons for a dispute, and keeps them after settling it", async ({
  open,
  openConsole,
  api,
  arenaA,
}) => {
  await arenaA.whistle('fulltime');
  await touchlineAt(api('rival'), arenaA.id).dispute('We scored.');
  const captain = await open('captain', `/app/team/${arenaA.id}/signoff`);
  await button(captain, 'Give your club’s reason').click();
  await field(captain, 'Reason').fill('It was offside.');
  await button(captain, 'Send dispute').click();

  const page = await openConsole('inbox');
  const reasons = ['We scored.', 'It was offside.'];
  for (const reason of reasons) await expect(section(page, 'Disputes to settle')).toContainText(reason);
  await press(page, 'Settle');
  await finishSheet(page, 'Award and sign', { Reason: 'The score stands' });
  await page.goto(`/console/matches/${arenaA.id}`);
  await press(page, 'History');
  for (const reason of reasons) await expect(sheet(page)).toContainText(reason);
});
