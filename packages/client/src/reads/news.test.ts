import { dueRoutes } from '@floodlit/league/due';
import { eventRoutes } from '@floodlit/league/events';
import { Match, matchRoutes } from '@floodlit/league/matches';
import { noop, QueryObserver } from '@tanstack/query-core';
import { expect, onTestFinished, test } from 'vitest';
import { idOf, MATCH } from '../__mocks__';
import { pass } from '../live/__mocks__/startFeed';
import { START, startReads, toMinute } from './__mocks__/startReads';
import { saveFeed } from './savedFeed';

const NEXT = { id: idOf(2), status: 'scheduled', actualKickoff: null, arena: 'B' } as const;
const POSTPONED = { id: NEXT.id, calledOff: { kind: 'postponed', reason: 'Frost' } } as const;
const SHEETS = { lineups: [], players: [], substitutions: [] };
const MIXER = {
  ...{ id: idOf(70), type: 'networking', title: 'Mixer', startsAt: MATCH.scheduledKickoff, venue: 'Bar' },
  ...{ capacity: null, going: 4, myAnswer: null, isCancelled: false },
};

/** A phone with these reads on screen, and the way to tell it the next change to a topic. */
async function showing(...shown) {
  const phone = await startReads();
  const { server, reads } = phone;
  server.edit(NEXT);
  server.answer({ '/events': { events: [MIXER] }, [`/matches/${MATCH.id}/lineups`]: SHEETS });
  for (const [route, input] of shown)
    onTestFinished(new QueryObserver(reads.queryClient, reads.options(route, input)).subscribe(noop));
  await pass(10_000);
  server.requests.length = 0;

  async function tell(topic, news, { isLost = false } = {}) {
    const previousAt = [server.changedAt[topic] ?? 0];
    const at = (server.changedAt[topic] = Date.now());
    if (!isLost) server.socket.deliver({ type: 'league.changed', stale: [topic], at, previousAt, news });
    await pass(10);
  }
  const tellRow = (edit, fate?) =>
    tell('fixtures', { about: 'match', id: edit.id, row: Match.parse(server.edit(edit)) }, fate);
  return { ...phone, tell, tellRow };
}

test('a whistle updates the lists with no request, and they stay in sync', async () => {
  const { server, reads, tellRow, lastSynced } = await showing([matchRoutes.matchday], [matchRoutes.list]);
  await tellRow({ id: MATCH.id, status: 'fulltime', fulltimeAt: new Date().toISOString() });
  expect(reads.held(matchRoutes.matchday)).toMatchObject({ live: [], recent: [{ id: MATCH.id }] });
  expect(reads.held(matchRoutes.list).matches[0].status).toBe('fulltime');
  server.socket.deliver({ type: 'match.update', ...server.matches.get(MATCH.id) });
  await pass(150_000);
  expect(server.requests).toEqual([]);
  expect(lastSynced(matchRoutes.list)).toBe(toMinute(Date.now()));
});

test('news that follows a lost message is not trusted', async () => {
  const { server, reads, tellRow } = await showing([matchRoutes.list]);
  await tellRow(POSTPONED, { isLost: true });
  await tellRow({ id: MATCH.id, status: 'fulltime' });
  expect(server.requests).toEqual(['/matches']);
  expect(reads.held(matchRoutes.list).matches[1]).toMatchObject(POSTPONED);
});

test('a row reaches the next launch, though the saved programme is not rewritten', async () => {
  const { disk, feed, saved, tellRow } = await showing([matchRoutes.list]);
  saveFeed(feed, saved);
  const programme = disk.get('/matches');
  await tellRow(POSTPONED);
  expect(disk.get('/matches')).toBe(programme);
  feed.stop();
  const next = await startReads(disk, START + 60_000);
  saveFeed(next.feed, next.saved)();
  expect(next.reads.held(matchRoutes.list).matches[1]).toMatchObject(POSTPONED);
});

test("a swap refetches only its own match's lineups", async () => {
  const { server, tell } = await showing([matchRoutes.lineups, { params: { id: MATCH.id } }]);
  await tell('lineups', { about: 'match', id: NEXT.id });
  expect(server.requests).toEqual([]);
  await tell('lineups', { about: 'match', id: MATCH.id });
  expect(server.requests).toEqual([`/matches/${MATCH.id}/lineups`]);
});

test("a captain's duties are refetched only for their own club's match", async () => {
  const { server, reads, tellRow } = await showing();
  server.answer({ '/team/due': { due: null, clubId: MATCH.homeId } });
  onTestFinished(new QueryObserver(reads.queryClient, reads.options(dueRoutes.now)).subscribe(noop));
  await pass(10);
  await tellRow({ ...POSTPONED, homeId: idOf(81), awayId: idOf(82) });
  expect(server.requests).toEqual(['/team/due']);
  await tellRow({ id: MATCH.id, status: 'fulltime' });
  expect(server.requests).toEqual(['/team/due', '/team/due']);
});

test("an event's count needs no request, unless an older one overtakes it", async () => {
  const { server, reads, tell } = await showing([eventRoutes.list]);
  await tell('events', { about: 'event', id: MIXER.id, going: 6, version: 2 });
  expect(reads.held(eventRoutes.list).events).toMatchObject([{ going: 6 }]);
  expect(server.requests).toEqual([]);
  await tell('events', { about: 'event', id: MIXER.id, going: 5, version: 1 });
  expect(server.requests).toEqual(['/events']);
});
