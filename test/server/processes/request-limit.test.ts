import { randomUUID } from 'node:crypto';
import { eventRoutes } from '@floodlit/league/events';
import { MAX_REQUESTS_IN_FLIGHT } from '@floodlit/server/platform/http/turns';
import { expect } from 'vitest';
import { statusCounts, together } from '../support';
import { holdLock, seededDatabase, startInstance, test } from './fixtures';

test("one member's stuck writes hold up no goal, and those past the limit get a 429 at once", async () => {
  const { url, league } = await seededDatabase();
  const server = await startInstance(url);
  const desk = await server.kickOff(league.admin, league.matchA);
  const member = await server.as(league.member);
  const socket = await member.watch(desk.id);
  const rsvp = () =>
    member.send(eventRoutes.rsvp, { params: { id: randomUUID() }, body: { answer: 'going' } });

  // The lock keeps every RSVP that is let in from finishing.
  const release = await holdLock(url, 'lock table events in exclusive mode');
  const answers: { status: number }[] = [];
  const flood = together(MAX_REQUESTS_IN_FLIGHT + 50, async () => answers.push(await rsvp()));
  await expect.poll(() => statusCounts(answers)).toEqual({ 429: 50 });

  await desk.goal('home');
  expect(await socket.next('match.update')).toMatchObject({ homeGoals: 1 });
  expect(statusCounts(await together(36, () => member.send(eventRoutes.list)))).toEqual({ 200: 36 });

  await release();
  await flood;
  expect(statusCounts(answers)).toEqual({ 404: MAX_REQUESTS_IN_FLIGHT, 429: 50 });
  expect(await rsvp()).toMatchObject({ status: 404 });
});
