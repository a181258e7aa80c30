import { fantasyRoutes } from '@floodlit/league/fantasy';
import { noop, QueryObserver } from '@tanstack/query-core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { pass } from '../live/__mocks__/startFeed';
import { change, startReads } from './__mocks__/startReads';

/** Holds the fantasy summary open, on a phone whose random wait is 1.2 s. */
async function holdSummary() {
  const { server, reads } = await startReads();
  vi.spyOn(Math, 'random').mockReturnValue(0.4);
  const queryFn = vi.fn(async () => ({ team: {}, deadline: null, weeksLeft: 0 }));
  const open = () =>
    onTestFinished(
      new QueryObserver(reads.queryClient, { ...reads.options(fantasyRoutes.summary), queryFn }).subscribe(
        noop,
      ),
    );
  open();
  await pass(20_000);
  return { server, open, fetched: queryFn.mockClear() };
}

test('an unhurried read is fetched once, after a random wait, for all the changes during it', async () => {
  const { server, fetched } = await holdSummary();
  change(server, 'fixtures');
  await pass(600);
  change(server, 'lineups');
  await pass(500);
  expect(fetched).not.toHaveBeenCalled();
  await pass(200);
  expect(fetched).toHaveBeenCalledOnce();
  change(server, 'events');
  await pass(60_000);
  expect(fetched).toHaveBeenCalledOnce();
});

test("a goal starts the wait, and the member's own change needs none", async () => {
  const { server, fetched } = await holdSummary();
  server.socket.deliver(server.goal().update);
  await pass(1_100);
  expect(fetched).not.toHaveBeenCalled();
  await pass(200);
  expect(fetched).toHaveBeenCalledOnce();
  change(server, 'fantasy');
  await pass(500);
  expect(fetched).toHaveBeenCalledTimes(2);
});

test('only a goal or card moves the summary in play, and never that of a member with no team', async () => {
  const { server, fetched } = await holdSummary();
  server.socket.deliver({ type: 'match.update', ...server.edit({ status: 'halftime' }) });
  await pass(20_000);
  expect(fetched).not.toHaveBeenCalled();

  fetched.mockResolvedValue({ team: null, deadline: null, weeksLeft: 0 });
  for (let goals = 0; goals < 2; goals++) {
    server.socket.deliver(server.goal().update);
    await pass(20_000);
  }
  expect(fetched).toHaveBeenCalledOnce();
});

test('in a crowd, messages that come together share a refetch, but a screen that opens meanwhile asks at once', async () => {
  const { server, fetched, open } = await holdSummary();
  const tell = () => server.socket.deliver({ type: 'league.changed', stale: ['table'], crowd: 3_000 });
  tell();
  await pass(10);
  tell();
  await pass(50);
  expect(fetched).toHaveBeenCalledOnce();

  tell();
  open();
  await pass(0);
  expect(fetched).toHaveBeenCalledTimes(2);
  await pass(2_000);
  expect(fetched).toHaveBeenCalledTimes(2);
});

test('a goal that is learned on reconnecting needs no further wait', async () => {
  const { server, fetched } = await holdSummary();
  server.socket.emit('close');
  server.goal();
  await pass(1_000);
  expect(fetched).toHaveBeenCalledOnce();
});
