import { clubRoutes } from '@floodlit/league/clubs';
import { expect, logins, test, typeLogin } from '../browser/support';

test('Acceptance 1: a pending account signs in to the Pending screen and sees no league data', async ({
  open,
  api,
  arenaA,
  standIn,
}) => {
  const anyClub = new RegExp(standIn.league.clubs.map(({ name }) => name).join('|'));
  const page = await open(null);
  const pending = page.getByRole('heading', { name: 'Waiting for approval' });

  await typeLogin(page, logins.pending);
  await expect(pending).toBeVisible();
  await expect(page.getByText(anyClub)).toHaveCount(0);

  await page.goto(arenaA.path);
  await expect(pending).toBeVisible();
  await expect(page.getByText(anyClub)).toHaveCount(0);
  await expect(api('pending')(clubRoutes.list)).rejects.toMatchObject({ status: 403 });
});
