import type { Access } from '@floodlit/league/api';
import type { FastifyInstance } from 'fastify';
import { followChanges } from './platform/changes/changes';
import { trackTopics, type Derive } from './platform/changes/derived';
import type { Store } from './platform/database/store';
import { createRouting } from './platform/http/routing';
import { trackBackgroundWork } from './platform/jobs/background';
import { startWorkers } from './platform/jobs/workers';
import { createMailer } from './platform/mail/mailer';
import { identifyCallers } from './platform/sessions/identify';
import { createTokens } from './platform/sessions/tokens';
import type { Settings } from './platform/settings';
import { readSeasonMatches, type SeasonMatch } from './records/matches/seasonMatches';
import { demandAccess, readCallers } from './records/members/access';
import { createEmails } from './records/members/emails';
import { keepReceipts } from './records/members/receipts';
import { cacheBySeason } from './records/seasons/caching';
import { createWriters, type FollowUps } from './records/writing';

/** What every feature is given to build its routes with. */
export async function createContext(
  app: FastifyInstance,
  store: Store,
  settings: Settings,
  listFollowUps: (derive: Derive, settings: Settings) => FollowUps,
) {
  const { db } = store;
  const changes = await followChanges(store);
  const { derive, expire } = trackTopics(changes);
  // Apps learn of a goal from the match itself, but the lists kept here hold its score too.
  changes.on('match', () => expire('fixtures'));
  const tokens = createTokens(settings);
  const identify = identifyCallers(changes, tokens, (sessionIds) => readCallers(db, sessionIds));

  async function admit(accessToken: string | undefined, access: Access) {
    const caller = await identify(accessToken);
    demandAccess(caller.member, access);
    return caller;
  }
  const routing = createRouting(app, admit, derive);
  const { serve, write } = keepReceipts(db, routing, changes);

  const seasonCaches = cacheBySeason(db, derive, routing);
  /** The one copy in memory that stats and fantasy are worked out from. */
  const seasonMatches = seasonCaches.keepBySeason<SeasonMatch[]>(
    ['fixtures', 'table', 'lineups', 'members', 'rules'],
    (season, outdated) => readSeasonMatches(db, season.id, outdated),
  );

  const mailer = createMailer(settings);
  // These hooks run last to first, so the workers end before the mailer does.
  app.addHook('onClose', async () => mailer.close());
  const workers = await startWorkers(app, store, changes);

  return {
    app,
    db,
    settings,
    changes,
    write,
    derive,
    tokens,
    admit,
    workers,
    emails: createEmails(db, workers, mailer),
    ...routing,
    serve,
    ...trackBackgroundWork(app),
    ...seasonCaches,
    seasonMatches,
    ...createWriters({ ...changes, write }, listFollowUps(derive, settings)),
  };
}

export type Context = Awaited<ReturnType<typeof createContext>>;
