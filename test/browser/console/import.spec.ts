import { readFile } from 'node:fs/promises';
import { MAX_IMPORT_BYTES } from '@floodlit/league/imports';
import { matchRoutes } from '@floodlit/league/matches';
import { expect, expectAccessible, logins, test } from '../support';
import {
  applyPreview,
  deskOf,
  goTo,
  importFile,
  previewFile,
  section,
  setPasswordByCode,
} from '../support/console';

test.use({ standInOptions: { mode: 'empty' } });

const MEMBERS = 'name,email,gender,club,position\n';

test('a first admin sets a password, and fills an empty league from spreadsheets', async ({
  open,
  standIn,
  api,
}) => {
  const page = await open(null, '/console/', { reducedMotion: 'reduce' });
  await setPasswordByCode(page, logins.admin, standIn.mail.nextCode);
  const firstStep = page.getByRole('link', { name: 'Import clubs' });
  await expect(firstStep).toBeVisible();
  await expectAccessible(page);
  await firstStep.click();

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download the template' }).click();
  const template = await readFile(await (await download).path());
  await importFile(page, 'clubs', template);
  await previewFile(page, 'clubs', template);
  await expect(section(page, 'Preview')).toContainText('This file changes nothing.');

  await previewFile(page, 'members', Buffer.alloc(MAX_IMPORT_BYTES + 1));
  await expect(page.getByRole('alert')).toContainText('The limit is 2 MB.');
  await previewFile(page, 'members', `${MEMBERS}Al,al@example.com,M,Nowhere,GK`);
  await expect(section(page, '1 problem')).toContainText('Row 2 · club');
  await expectAccessible(page);
  const rows = Array.from({ length: 3000 }, (_, n) => `Zoë No${n},zoe${n}@example.com,F,Example Town,MID`);
  await importFile(page, 'members', Buffer.from(MEMBERS + rows.join('\n'), 'latin1'));

  await previewFile(
    page,
    'fixtures',
    'week;date;time;arena;home;away;referee\n1;03/04/2040;19:00;A;Example Town;Example United;Jo',
  );
  await page.getByRole('button', { name: 'Month first' }).click();
  await expect(section(page, 'Preview')).toContainText('Columns not read: referee.');
  await expectAccessible(page);
  const season = async () => (await api('admin')(matchRoutes.list, { query: {} })).matches;
  expect(await season()).toEqual([]);
  await applyPreview(page);
  expect(await season()).toMatchObject([{ scheduledKickoff: '2040-03-04T19:00:00.000Z' }]);
  await expect(await deskOf(page, 'A')).toContainText('Example Town');

  await goTo(page, 'League', 'Members');
  await expect(page.getByText('3,001 accounts')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(50);
  await page.getByRole('searchbox').fill('no2999 zoe');
  await expect(page.getByRole('listitem')).toHaveText([/Zoë No2999/]);
});
