import { fantasyRoutes } from '@floodlit/league/fantasy';
import { noop, QueryObserver } from '@tanstack/query-core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MATCH } from '../__mocks__';
import { pass } from '../live/__mocks__/startFeed';
import { change, startReads } from './__mocks__/startReads';

/** Holds the fantasy summary open, on a phone whose random wait is 6 s. */
async function holdSummary() {
  const { server, reads } = await startReads();
  vi.spyOn(Math, 'random').mockReturnValue(0.4);
  const queryFn = vi.fn(async () => ({ team: null, deadline: null, weeksLeft: 0 }));
  onTestFinished(
    new QueryObserver(reads.queryClient, { ...reads.options(fantasyRoutes.summary), queryFn }).subscribe(
      noop,
    ),
  );
  await pass(20_000);
  return { server, fetched: queryFn.mockClear() };
}

test('an unhurried read is fetched once, after a random wait, for all the changes during it', async () => {
  const { server, fetched } = await holdSummary();
  change(server, 'fixtures');
  await pass(3_000);
  change(server, 'table');
  await pass(2_900);
  expect(fetched).not.toHaveBeenCalled();
  await pass(200);
  expect(fetched).toHaveBeenCalledOnce();
  change(server, 'events');
  await pass(60_000);
  expect(fetched).toHaveBeenCalledOnce();
});

test("a goal starts the wait, and the member's own change needs none", async () => {
  const { server, fetched } = await holdSummary();
  server.socket.deliver({
    ...MATCH,
    type: 'match.update',
    rev: MATCH.rev + 1,
    homeGoals: MATCH.homeGoals + 1,
  });
  await pass(5_900);
  expect(fetched).not.toHaveBeenCalled();
  await pass(200);
  expect(fetched).toHaveBeenCalledOnce();
  change(server, 'fantasy');
  await pass(500);
  expect(fetched).toHaveBeenCalledTimes(2);
});
