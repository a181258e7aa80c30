import { eventRoutes } from '@floodlit/league/events';
import { receipts } from '@floodlit/server/records/members/loginTables';
import { fetchCalendar } from '../support/calendar';
import { appIsSaved, banner, button, expect, setVisibility, test } from './support';
import { eventCard, rsvp } from './support/membership';

const MIXER = 'Members’ mixer';
const PANEL = 'Careers in sport: a panel';

test('RSVPs made offline outlast a restart: one is saved once, and one for a place since taken is refused', async ({
  open,
  api,
  link,
  standIn,
}) => {
  const eventNamed = async (name) =>
    (await api('member')(eventRoutes.list)).events.find(({ title }) => title === name);
  const page = await open('member', '/app/events', { link, serviceWorkers: 'allow' });
  await expect(eventCard(page, PANEL)).toContainText('29 of 30 going');
  await appIsSaved(page);
  link.cut();
  for (const title of [PANEL, MIXER]) {
    await rsvp(page, title, 'Going').click();
    await expect(eventCard(page, title)).toContainText('Waiting to send');
  }
  await page.reload();
  await expect(rsvp(page, MIXER, 'Going')).toBeChecked();
  await expect(page.getByText('Waiting to send')).toHaveCount(2);

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(`RSVP to ${MIXER}`);
  await button(page, 'Stay signed in').click();

  await api('rival')(eventRoutes.rsvp, { params: await eventNamed(PANEL), body: { answer: 'going' } });
  link.restore();
  await setVisibility(page, 'visible');
  await expect(page.getByTestId('refusal-banner')).toContainText(`RSVP to ${PANEL} not savedFull`);
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Events' }).click();
  await expect(eventCard(page, MIXER)).toContainText('43 of 60 going');
  await expect(page.getByText('Waiting to send')).toBeHidden();
  await expect(rsvp(page, PANEL, 'Going')).not.toBeChecked();
  expect(link.requests.filter((request) => request.endsWith('/rsvp'))).toHaveLength(2);
  expect((await standIn.store.db.select().from(receipts)).filter(({ isSaved }) => isSaved)).toHaveLength(1);
});

test('with the network flag stuck at "offline" an RSVP is saved, and the list and a calendar follow the admin', async ({
  open,
  api,
}) => {
  const page = await open('member', 'about:blank', { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto('/app/events');
  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await rsvp(page, MIXER, 'Going').click();
  await expect(eventCard(page, MIXER)).toContainText('43 of 60 going');
  await expect(banner(page)).toBeHidden();

  for (const event of (await api('admin')(eventRoutes.all)).events)
    await api('admin')(eventRoutes.cancel, { params: event });
  await expect(page.getByTestId('event-card')).toHaveText([/Cancelled.*mixer/]);

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await button(page, 'Add to your calendar').click();
  await button(page, 'Copy address').click();
  await expect(page.getByText('Copied.')).toBeVisible();
  const address = await page.evaluate(() => navigator.clipboard.readText());
  expect((await fetchCalendar(address)).entries.map(({ summary }) => summary)).toContain(
    `Cancelled: ${MIXER}`,
  );
  await page.keyboard.press('Escape');
  await button(page, 'Turn off calendar').click();
  await button(page, 'Turn off').click();
  await expect(page.getByText('Turned off.')).toBeVisible();
  await expect(fetchCalendar(address)).rejects.toThrow('404');
});
