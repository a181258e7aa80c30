import compress from '@fastify/compress';
import { MAX_BODY_BYTES } from '@floodlit/league/api';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { serveAccounts } from './features/accounts/routes';
import { serveAlerts } from './features/alerts/routes';
import { serveBans } from './features/bans/routes';
import { serveCalendar } from './features/calendar/routes';
import { serveClubs } from './features/clubs/routes';
import { createContext, type Context } from './context';
import type { Store } from './platform/database/store';
import { serveDesk } from './features/desk/routes';
import { serveErasure } from './features/office/erasure/routes';
import { serveEvents } from './features/events/routes';
import { remindManagersHourly } from './features/fantasy/reminders';
import { serveFantasy } from './features/fantasy/routes';
import { serveHealth } from './features/health/routes';
import { drainOnClose } from './platform/http/draining';
import { answerError, loggedError } from './platform/http/errors';
import { secureAnswers } from './platform/http/headers';
import { serveOpenApi } from './platform/http/openapi';
import { notFound } from './platform/http/refusal';
import { serveSites, type Sites } from './platform/http/sites';
import { serveExports } from './features/exports/routes';
import { serveImports } from './features/imports/routes';
import { listFollowUps } from './followUps';
import { serveLive } from './features/live/routes';
import { keepRevsAhead } from './records/matches/revs';
import { serveMail } from './features/mail/routes';
import { serveMatches } from './features/matches/routes';
import { serveNotices } from './features/notices/routes';
import { serveOffice } from './features/office/routes';
import { servePictures } from './features/pictures/routes';
import { servePlayers } from './features/players/routes';
import { pruneHourly } from './features/pruning/pruning';
import { isLoopback } from './platform/loopback';
import { openFirstSeason } from './records/seasons/editing';
import type { Settings } from './platform/settings';
import { serveSchedule } from './features/schedule/routes';
import { serveSettings } from './features/settings/routes';
import { serveTable } from './features/table/routes';
import { chaseCaptainsHourly } from './features/team/notices/overdue';
import { serveTeam } from './features/team/routes';

const FEATURES: ((context: Context) => Promise<void> | void)[] = [
  serveLive,
  serveHealth,
  serveAccounts,
  serveErasure,
  serveClubs,
  serveMatches,
  serveDesk,
  serveTable,
  servePlayers,
  serveTeam,
  serveBans,
  serveEvents,
  serveCalendar,
  serveAlerts,
  serveNotices,
  serveFantasy,
  serveOffice,
  serveImports,
  serveExports,
  serveSchedule,
  serveSettings,
  servePictures,
  serveMail,
  chaseCaptainsHourly,
  remindManagersHourly,
  pruneHourly,
];

interface ServerParts {
  /** Stays open when the server closes: whoever opened it closes it. */
  store: Store;
  settings: Settings;
  sites?: Sites;
}

/** The whole server, not yet listening. */
export async function createServer({ store, settings, sites = {} }: ServerParts) {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    logger: { level: settings.LOG_LEVEL, serializers: { err: loggedError } },
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerError,
    // A request that has got in is answered, and its connection then closed.
    return503OnClosing: false,
    // A server on loopback gets outside requests only through a local proxy, so that proxy can be trusted.
    trustProxy: settings.TRUST_PROXY ?? (isLoopback(settings.HOST) && 'loopback'),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('page');
  });
  secureAnswers(app);
  drainOnClose(app);
  await app.register(compress, { global: false });
  await serveOpenApi(app);

  const context = await createContext(app, store, settings, listFollowUps);
  await openFirstSeason(store.db);
  await keepRevsAhead(context);
  for (const serveFeature of FEATURES) await serveFeature(context);
  serveSites(app, sites);
  return app;
}
