import compress from '@fastify/compress';
import { MAX_BODY_BYTES } from '@floodlit/league/api';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { serveAccounts } from './accounts/routes';
import { serveAlerts } from './alerts/routes';
import { serveClubs } from './clubs/routes';
import { createContext, type Context } from './context';
import type { Store } from './database/store';
import { serveDesk } from './desk/routes';
import { serveEvents } from './events/routes';
import { serveFantasy } from './fantasy/routes';
import { serveHealth } from './health/routes';
import { drainOnClose } from './http/draining';
import { answerError, loggedError } from './http/errors';
import { secureAnswers } from './http/headers';
import { serveOpenApi } from './http/openapi';
import { notFound } from './http/refusal';
import { serveSites, type Sites } from './http/sites';
import { serveImports } from './imports/routes';
import { serveLineups } from './lineups/routes';
import { serveLive } from './live/routes';
import { keepRevsAhead } from './matches/revs';
import { serveMatches } from './matches/routes';
import { serveOffice } from './office/routes';
import { servePlayers } from './players/routes';
import { openFirstSeason } from './seasons/current';
import type { Settings } from './settings';
import { serveTable } from './table/routes';
import { serveTeam } from './team/routes';

const RESOURCES: ((context: Context) => Promise<void> | void)[] = [
  serveLive,
  serveHealth,
  serveAccounts,
  serveClubs,
  serveMatches,
  serveLineups,
  serveDesk,
  serveTable,
  servePlayers,
  serveTeam,
  serveEvents,
  serveAlerts,
  serveFantasy,
  serveOffice,
  serveImports,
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
    trustProxy: settings.TRUST_PROXY,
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

  const context = await createContext(app, store, settings);
  await openFirstSeason(store.db);
  await keepRevsAhead(context);
  for (const serveResource of RESOURCES) await serveResource(context);
  serveSites(app, sites);
  return app;
}
