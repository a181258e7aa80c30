import { eventRoutes } from '@floodlit/league/events';
import { expect, expectAccessible, test } from '../browser/support';
import { eventCard, rsvp } from '../browser/support/membership';

test('Acceptance 11: Going at an event at capacity shows "Full" and saves no RSVP', async ({ open, api }) => {
  const title = 'Junior coaching morning';
  const page = await open('member', '/app/events');

  await rsvp(page, title, 'Going').click();

  await expect(eventCard(page, title).getByText('Full', { exact: true })).toBeVisible();
  await expect(eventCard(page, title).getByRole('alert')).toContainText('Full: every place is taken.');
  await expect(rsvp(page, title, 'Going')).not.toBeChecked();
  const { events } = await api('member')(eventRoutes.list);
  expect(events.find((event) => event.title === title)).toMatchObject({ going: 24, myAnswer: null });
  await expectAccessible(page);
});
