import { RELEASE_SITES } from '../platform/package';
import { createServer } from '../server';
import type { Settings } from '../platform/settings';
import { blame, openDatabase } from './failure';

const nextStopSignal = () =>
  new Promise<NodeJS.Signals>((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

/** Runs the server until it is told to stop, and then lets it finish its work. */
export async function serve(settings: Settings) {
  const store = await openDatabase(settings);
  const app = await createServer({ store, settings, sites: RELEASE_SITES });
  const stopSignal = nextStopSignal();
  await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(blame("Can't listen on HOST and PORT"));

  app.log.info({ signal: await stopSignal }, 'Stopping');
  await app.close();
  await store.close();
}
