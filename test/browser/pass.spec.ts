import { members } from '@floodlit/server/records/members/tables';
import { addDays } from 'date-fns/addDays';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { appIsSaved, banner, expect, expectAccessible, signOut, test } from './support';

const photoUrl = 'https://photos.example/member.png';

test('never opened before, the Pass shows offline 30 days later, with its photo and a QR code that scans', async ({
  open,
  link,
  standIn,
}) => {
  const { name, memberNo, season } = standIn.league.accounts.member;
  await standIn.store.db.update(members).set({ photoUrl });
  const page = await open('member', 'about:blank', { link, serviceWorkers: 'allow' });
  const isPhotoKept = () => page.evaluate(async (url) => Boolean(await caches.match(url)), photoUrl);
  const photo = { contentType: 'image/png', body: PNG.sync.write(new PNG({ width: 90, height: 90 })) };
  let isOnline = true;
  await page.context().route(photoUrl, (route) => (isOnline ? route.fulfill(photo) : route.abort()));
  await page.goto('/app/fixtures');
  await appIsSaved(page);
  await expect.poll(isPhotoKept).toBe(true);

  isOnline = false;
  link.cut();
  await page.clock.setSystemTime(addDays(new Date(), 30));
  await page.goto('/app/');
  await page.getByRole('tab', { name: 'Pass' }).click();
  await expect(banner(page).last()).toBeVisible();
  const holder = page.getByTestId('pass-holder');
  await expect(holder).toContainText(`${name}Larkhill Rovers`);
  await expect(holder.locator('img')).toHaveJSProperty('naturalWidth', 90);
  for (const text of [`Season${season}`, memberNo])
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(memberNo);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Home' }).click();
  await signOut(page);
  await expect.poll(isPhotoKept).toBe(false);
});
