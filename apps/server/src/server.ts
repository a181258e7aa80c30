import { MAX_BODY_BYTES } from '@floodlit/league/api';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { serveAccounts } from './accounts/routes';
import { serveClubs } from './clubs/routes';
import { createContext, type Context } from './context';
import type { Store } from './database/store';
import { serveDesk } from './desk/routes';
import { serveHealth } from './health/routes';
import { answerError, loggedError } from './http/errors';
import { notFound } from './http/refusal';
import { serveSites, type Sites } from './http/sites';
import { serveLineups } from './lineups/routes';
import { serveLive } from './live/routes';
import { keepRevsAhead } from './matches/revs';
import { serveMatches } from './matches/routes';
import { openFirstSeason } from './seasons/current';
import { serveTable } from './table/routes';
import { servePlayers } from './players/routes';
import { serveTeam } from './team/routes';
import { serveEvents } from './events/routes';
import { serveAlerts } from './alerts/routes';
import { serveFantasy } from './fantasy/routes';
import { serveOffice } from './office/routes';
import { serveImports } from './imports/routes';
import type { Settings } from './settings';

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
    trustProxy: settings.TRUST_PROXY,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('page');
  });

  const context = await createContext(app, store, settings);
  await openFirstSeason(store.db);
  await keepRevsAhead(context);
  for (const serveResource of RESOURCES) await serveResource(context);
  serveSites(app, sites);
  return app;
}
