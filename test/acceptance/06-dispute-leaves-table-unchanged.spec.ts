import { tableRoutes } from '@floodlit/league/table';
import { button, expect, expectAccessible, field } from '../browser/support';
import { alert, test, touchlineAt } from '../browser/team/support';

test('Acceptance 6: after one club confirms and the other disputes, the table is unchanged', async ({
  open,
  api,
  arenaA,
}) => {
  const before = await api('member')(tableRoutes.table);
  await arenaA.goal('home');
  await arenaA.whistle('fulltime');
  await touchlineAt(api('captain'), arenaA.id).confirm();
  const page = await open('rival', `/app/team/${arenaA.id}/signoff`);
  await expect(page.getByTestId('their-signature')).toContainText('Confirmed');
  await expectAccessible(page);

  await button(page, 'Dispute result').click();
  await button(page, 'Send dispute').click();
  await expect(alert(page)).toHaveText('A reason is required.');
  await field(page, 'Reason').fill('The goal came after the whistle.');
  await button(page, 'Send dispute').click();

  await expect(page.getByTestId('our-signature')).toContainText(/Disputed.*after the whistle/);
  expect((await arenaA.snapshot()).status).toBe('disputed');
  expect(await api('member')(tableRoutes.table)).toEqual(before);
});
