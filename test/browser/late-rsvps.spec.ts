import { randomUUID } from 'node:crypto';
import { eventRoutes } from '@floodlit/league/events';
import { ago, expect, setVisibility, test } from './support';
import { eventCard, rsvp } from './support/membership';

test('offline changes of mind cost no place and raise no error, and a second phone’s later answer stays', async ({
  open,
  api,
  link,
}) => {
  const ids = { Quiz: randomUUID(), Dinner: randomUUID(), Walk: randomUUID() };
  const answer = (who, title) =>
    api(who)(eventRoutes.rsvp, { params: { id: ids[title] }, body: { answer: 'going' } });
  for (const [title, id] of Object.entries(ids)) {
    const body = { type: 'csr', title, venue: 'The clubhouse', startsAt: ago({ days: -1 }), capacity: 1 };
    await api('admin')(eventRoutes.save, { params: { id }, body });
  }
  await answer('member', 'Quiz');
  const page = await open('member', '/app/events', { link });
  await expect(eventCard(page, 'Quiz')).toContainText('1 of 1 going');

  link.cut();
  for (const [title, choice] of [
    ['Quiz', 'Maybe'],
    ['Quiz', 'Going'],
    ['Dinner', 'Going'],
    ['Dinner', 'Maybe'],
    ['Walk', 'Not going'],
  ]) {
    await rsvp(page, title, choice).click();
    await expect(rsvp(page, title, choice)).toBeChecked();
  }
  await answer('rival', 'Dinner');
  await answer('member', 'Walk');
  await expect(page.getByText('Waiting to send')).toHaveCount(3);
  link.restore();
  await setVisibility(page, 'visible');

  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  const refusal = page.getByTestId('refusal-banner');
  await expect(refusal).toContainText(/Walk.*You answered Going on another device/);
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(refusal).toBeHidden();
  const { events } = await api('member')(eventRoutes.list);
  const stored = Object.values(ids).map((id) => events.find((event) => event.id === id).myAnswer);
  expect(stored).toEqual(['going', 'maybe', 'going']);
  await expect(rsvp(page, 'Walk', 'Going')).toBeChecked();
  // One for each event, so the Maybe never freed the place.
  expect(link.requests.filter((request) => request.endsWith('/rsvp'))).toHaveLength(3);
});
