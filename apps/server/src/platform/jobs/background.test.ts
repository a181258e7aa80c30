import { setImmediate as nextTurn } from 'node:timers/promises';
import Fastify from 'fastify';
import { expect, test, vi } from 'vitest';
import { trackBackgroundWork } from './background';

test('closing waits for the work under way, and starts no more', async () => {
  const app = Fastify();
  const { inBackground } = trackBackgroundWork(app);
  const closing = new Promise((resolve) => app.addHook('onClose', async () => resolve()));
  await app.ready();
  const [finished, late] = [vi.fn(), vi.fn()];
  inBackground(async () => {
    await closing;
    await nextTurn();
    inBackground(late);
    finished();
  });

  await app.close();
  expect(finished).toHaveBeenCalledOnce();
  expect(late).not.toHaveBeenCalled();
});

test("work that keeps failing is tried again, and doesn't keep the server from closing", async () => {
  const app = Fastify();
  const { inBackground } = trackBackgroundWork(app);
  await app.ready();
  const work = vi.fn().mockRejectedValue(new Error('The database is down.'));
  inBackground(work);
  await expect.poll(() => work.mock.calls.length, { timeout: 30_000 }).toBeGreaterThan(1);

  await expect(app.close()).resolves.toBeUndefined();
});
