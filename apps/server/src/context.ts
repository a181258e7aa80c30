import type { FastifyInstance } from 'fastify';
import { trackBackgroundWork } from './background';
import { followChanges } from './changes/changes';
import { trackTopics } from './changes/derived';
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

  return {
    app,
    db,
    settings,
    changes,
    write: changes.write,
    derive,
    tokens,
    identify,
    audience: new Audience(),
    ...trackBackgroundWork(app),
    ...createRouting(app, identify, derive),
    ...createMatchEditor(changes),
  };
}

export type Context = Awaited<ReturnType<typeof createContext>>;
