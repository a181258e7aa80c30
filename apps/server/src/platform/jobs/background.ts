import type { FastifyInstance } from 'fastify';
import { untilDatabaseAnswers } from '../database/retry';

/** Work that no request waits for. Closing the server does, so that none of it outlives the server. */
export function trackBackgroundWork(app: FastifyInstance) {
  const underWay = new Set<Promise<unknown>>();
  const closing = new AbortController();
  app.addHook('preClose', async () => closing.abort());
  app.addHook('onClose', () => Promise.all(underWay));

  /** Runs the work again if the database fails it, until the server starts to close. */
  function inBackground(work: () => Promise<void>) {
    const report = (err: unknown) =>
      closing.signal.aborted || app.log.warn({ err }, 'Background work failed');
    const tracked: Promise<unknown> = untilDatabaseAnswers(work, closing.signal, report)
      .catch(report)
      .finally(() => underWay.delete(tracked));
    underWay.add(tracked);
  }

  return { inBackground };
}
