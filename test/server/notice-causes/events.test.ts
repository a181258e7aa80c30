import { randomUUID } from 'node:crypto';
import { eventRoutes } from '@floodlit/league/events';
import { expect } from 'vitest';
import { names, test } from './support';

test('those who are going hear once of a move and a cancellation, but not of more places', async ({
  admin,
  member,
  captain,
  league,
  news,
  listOf,
}) => {
  const params = { id: randomUUID() };
  const mixer = {
    type: 'networking',
    title: 'The mixer',
    startsAt: '2090-06-01T18:00:00Z',
    venue: 'Clubhouse',
  };
  const save = (fields?) => admin.call(eventRoutes.save, { params, body: { ...mixer, ...fields } });
  await save();
  await member.call(eventRoutes.rsvp, { params, body: { answer: 'going' } });
  await captain.call(eventRoutes.rsvp, { params, body: { answer: 'not_going' } });
  await save({ capacity: 40 });
  await save({ venue: 'A slip' });
  await save();
  expect(await news()).toEqual({});

  await save({ venue: 'Gasworks' });
  await save({ venue: 'Gasworks' });
  expect(await listOf(league.member)).toMatchObject([
    { body: 'It is on Thu 1 Jun at 19:00, Gasworks. It was due on Thu 1 Jun at 19:00, Clubhouse.' },
  ]);
  expect(await news()).toEqual({ 'The mixer has moved': names(league.member) });

  // The new name mustn't hide the move, of which nobody had heard yet.
  await captain.call(eventRoutes.rsvp, { params, body: { answer: 'going' } });
  await save({ venue: 'Town Hall' });
  await save({ venue: 'Town Hall', title: 'The quiz' });
  expect((await listOf(league.member))[0].body).toBe('It is now on Thu 1 Jun at 19:00, Town Hall.');
  expect(await news()).toEqual({ 'The quiz has changed': names(league.member, league.captain) });

  await captain.call(eventRoutes.rsvp, { params, body: { answer: 'not_going' } });
  await admin.call(eventRoutes.cancel, { params });
  expect(await news()).toEqual({ 'The quiz is cancelled': names(league.member) });
  expect(await listOf(league.captain)).toMatchObject([{ isOutdated: true }]);
  await admin.call(eventRoutes.cancel, { params });
  expect(await news()).toEqual({});
});
