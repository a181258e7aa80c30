import { crestFile, photoFile } from '../../support/pictures';
import { appIsSaved, banner, button, expect, expectAccessible, signOut } from '../support';
import { finishSheet, goTo, press, pressInTurn, section, sheet } from '../support/console';
import { choosePictures, nameLeague } from '../support/newLeague';
import { test } from './fixtures';

const widthsOf = (images) => images.evaluateAll((all) => all.map(({ naturalWidth }) => naturalWidth));

test("a league's name, arenas and pictures reach an open app and the offline Pass, and no photo outlasts sign-out", async ({
  open,
  openConsole,
  link,
  standIn,
  arenaA: { home, away },
}) => {
  const phone = await open('member', '/app/', { link, serviceWorkers: 'allow' });
  const page = await openConsole();
  const [crest, photo] = await Promise.all([crestFile('crimson'), photoFile()]);
  await nameLeague(page, 'Weir Sevens', await crestFile());
  await press(page, 'Arenas');
  await finishSheet(page, 'Save arenas', {
    'Name of arena A': 'The Cage',
    'Address of arena A': '1 Weir Lane',
  });

  await press(page, 'Upload photos');
  await choosePictures(page, { [`${standIn.league.accounts.member.name.toLowerCase()}.jpg`]: photo });
  await finishSheet(page, 'Upload 1 photo');

  await goTo(page, 'League', 'Clubs');
  await press(page, 'Upload crests');
  await choosePictures(page, { [`${away.shortName}.png`]: Buffer.from('No picture'), 'final-v2.png': crest });
  await sheet(page).getByLabel('Whose is final-v2.png?').selectOption(home.name);
  await press(page, 'Upload 2 crests');
  await expect(sheet(page)).toContainText("can't be read as a picture");
  await expect(sheet(page)).toContainText(`${home.name} · saved`);
  await expectAccessible(page);
  await finishSheet(page, 'Close');
  await pressInTurn(page, home.name, 'Edit');
  await finishSheet(page, 'Save club', { Name: 'Phoenix' });
  await goTo(page, 'Desk');
  await expect(section(page, 'The Cage').locator('img').first()).toBeVisible();

  await expect(phone.getByRole('button', { name: /Phoenix.*Live.*The Cage/ })).toBeVisible();
  await phone.goto(`/app/match/${standIn.league.matches.findLast(({ arena }) => arena === 'A').id}`);
  await expect(phone.getByText('1 Weir Lane')).toBeVisible();
  const isPhotoKept = () => phone.evaluate(() => JSON.stringify(localStorage).includes('data:image'));
  const keptPictures = () =>
    phone.evaluate(async () => (await (await caches.open('floodlit-pass')).keys()).length);
  await appIsSaved(phone);
  await expect.poll(isPhotoKept).toBe(true);
  await expect.poll(keptPictures).toBe(2);
  link.cut();
  await phone.goto('/app/pass');
  await expect(banner(phone).last()).toBeVisible();
  await expect(phone.getByTestId('league-mark')).toContainText('Weir Sevens');
  await expect
    .poll(() => widthsOf(phone.getByTestId(/league-mark|pass-holder/).locator('img')))
    .toEqual([320, 320, 320]);

  link.restore();
  await phone.getByRole('tab', { name: 'Home' }).click();
  await signOut(phone);
  await expect(button(phone, 'First time here?')).toBeVisible();
  await expect(phone.getByTestId('league-mark')).toHaveText('Weir Sevens');
  await expect.poll(isPhotoKept).toBe(false);
});
