import type { FastifyInstance } from 'fastify';
import { followChanges } from './changes/changes';
import { trackTopics } from './changes/derived';
import { untilDatabaseAnswers } from './database/retry';
import type { Store } from './database/store';
import { createRouting } from './http/routing';
import { Audience } from './live/audience';
import { createMatchEditor } from './matches/editor';
import { identifyCallers } from './sessions/callers';
import { createTokens } from './sessions/tokens';
import type { Settings } from './settings';

/** What every resource is given to build its routes with. */
export async function createContext(app: FastifyInstance, store: Store, settings: Settings) {
  const { db } = store;
  const changes = await followChanges(store);
  const derive = trackTopics(changes);
  const tokens = createTokens(settings);
  const identify = identifyCallers(db, changes, tokens);

  const closing = new AbortController();
  app.addHook('preClose', async () => closing.abort());

  /** Runs work that no request waits for, again if the database fails it, until the server closes. */
  function inBackground(work: () => Promise<void>) {
    const report = (err: unknown) =>
      closing.signal.aborted || app.log.warn({ err }, 'Background work failed');
    untilDatabaseAnswers(work, closing.signal, report).catch(report);
  }

  return {
    app,
    db,
    settings,
    changes,
    write: changes.write,
    derive,
    tokens,
    identify,
    inBackground,
    audience: new Audience(),
    ...createRouting(app, identify, derive),
    ...createMatchEditor(changes),
  };
}

export type Context = Awaited<ReturnType<typeof createContext>>;
