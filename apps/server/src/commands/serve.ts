import { RELEASE_SITES } from '../platform/package';
import { createServer } from '../server';
import type { Settings } from '../platform/settings';
import { blame, openDatabase } from './failure';

/** After a restart every phone connects at once, and one turned away from a full queue waits seconds to try again. */
export const CONNECTION_BACKLOG = 8_192;

const nextStopSignal = () =>
  new Promise<NodeJS.Signals>((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

/** Runs the server until it is told to stop, and then lets it finish its work. */
export async function serve(settings: Settings) {
  const store = await openDatabase(settings);
  const app = await createServer({ store, settings, sites: RELEASE_SITES });
  const stopSignal = nextStopSignal();
  await app
    .listen({ host: settings.HOST, port: settings.PORT, backlog: CONNECTION_BACKLOG })
    .catch(blame("Can't listen on HOST and PORT"));

  app.log.info({ signal: await stopSignal }, 'Stopping');
  await app.close();
  await store.close();
}
