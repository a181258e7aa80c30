import type { FastifyInstance } from 'fastify';
import { trackBackgroundWork } from './platform/jobs/background';
import { followChanges } from './platform/changes/changes';
import { trackTopics } from './platform/changes/derived';
import type { Store } from './platform/database/store';
import { createRouting } from './platform/http/routing';
import { Audience } from './features/live/audience';
import { createMatchEditor } from './records/matches/editing';
import { identifyCallers } from './platform/sessions/callers';
import { createTokens } from './platform/sessions/tokens';
import type { Settings } from './platform/settings';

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
