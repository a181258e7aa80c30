import { readFile } from 'node:fs/promises';
import { MAX_IMPORT_BYTES } from '@floodlit/league/imports';
import { matchRoutes } from '@floodlit/league/matches';
import iconv from 'iconv-lite';
import { workbookOf } from '../../support/workbooks';
import { expect, expectAccessible, logins, test } from '../support';
import {
  applyPreview,
  deskOf,
  finishSheet,
  goTo,
  press,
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
  const page = await open(null, '/console/');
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

  const replies = Array.from({ length: 300 }, (_, n) => [
    'Zoë',
    `No${n}`,
    `zoe${n}@example.com`,
    'F',
    'Example Town',
    n % 50 ? 'MID' : 'Winger',
  ]);
  const signUps = await workbookOf({
    Replies: [
      ['First name', 'Last name', 'Email Address', 'Gender', 'Who are you with?', 'Preferred position'],
      ['Al', 'Reid', 'al.example.com', 'M', 'Example Town', 'GK'],
      ...replies,
      ['Total', null, 301],
    ],
  });
  await previewFile(page, 'members', signUps);
  await expect(page.getByText('There is no heading for club.')).toBeVisible();
  await press(page, 'Match the columns');
  await page.getByLabel('Who are you with?').selectOption('Club');
  await finishSheet(page, 'Use these columns');
  await expect(section(page, '2 rows to fix or skip')).toContainText('“al.example.com” can');
  await expectAccessible(page);
  await press(page.getByRole('group', { name: 'Which position is “Winger”?' }), 'Forward');
  await expect(section(page, 'Your answers')).toContainText('Forward');
  await press(page, 'Skip row 2');
  await press(page, 'Undo: Row 2');
  await press(page, 'Fix row 2');
  await finishSheet(page, 'Use this row', { 'E-mail': 'al@example.com' });
  await expect(section(page, '1 row to fix or skip')).toBeVisible();
  await press(page, 'Skip row 303');
  await applyPreview(page);

  await previewFile(
    page,
    'members',
    iconv.encode(`${MEMBERS}Łukasz Wójcik,lw@example.com,M,EXT,GK`, 'win1250'),
  );
  await press(page, 'Łukasz Wójcik');
  await applyPreview(page);

  await previewFile(
    page,
    'fixtures',
    'week;date;time;arena;home;away;referee\n1;03/04/2040;19:00;A;Example Town;Example United;Jo',
  );
  await page.getByRole('button', { name: 'Month first' }).click();
  await expect(section(page, 'Preview')).toContainText('4 Mar 2040');
  await expect(page.getByText('Not read: referee')).toBeVisible();
  await expectAccessible(page);
  const season = async () => (await api('admin')(matchRoutes.list, { query: {} })).matches;
  expect(await season()).toEqual([]);
  await applyPreview(page);
  expect(await season()).toMatchObject([{ scheduledKickoff: '2040-03-04T19:00:00.000Z' }]);
  await expect(await deskOf(page, 'A')).toContainText('Example Town');

  await goTo(page, 'League', 'Export');
  await expectAccessible(page);
  const exporting = page.waitForEvent('download');
  await press(page, 'Download the members as CSV');
  const exported = await readFile(await (await exporting).path());
  expect(String(exported)).toMatch(
    /^\ufeffname,.*Łukasz Wójcik,.*Zoë No50,zoe50@example.com,F,Example Town,FWD/s,
  );
  await previewFile(page, 'members', exported);
  await expect(section(page, 'Preview')).toContainText('This file changes nothing.');

  await goTo(page, 'League', 'Members');
  await expect(page.getByText('303 accounts')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(50);
  await page.getByRole('searchbox').fill('no299 zoe');
  await expect(page.getByRole('listitem')).toHaveText([/Zoë No299/]);
});
