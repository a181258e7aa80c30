import { holdPort } from '../platform/http/holdPort';
import { RELEASE_SITES } from '../platform/package';
import type { Settings } from '../platform/settings';
import { blame } from './failure';

const nextStopSignal = () =>
  new Promise<NodeJS.Signals>((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

const blamePort = blame("Can't listen on HOST and PORT");

/** Runs the server until it is told to stop, and then lets it finish its work. */
export async function serve(settings: Settings) {
  const handOver = await holdPort(settings.HOST, settings.PORT).catch(blamePort);
  // Loading these is most of a start.
  const [{ openDatabase }, { createServer }] = await Promise.all([import('./database'), import('../server')]);
  const store = await openDatabase(settings);
  const app = await createServer({ store, settings, sites: RELEASE_SITES });
  const stopSignal = nextStopSignal();
  await handOver(app).catch(blamePort);

  app.log.info({ signal: await stopSignal }, 'Stopping');
  await app.close();
  await store.close();
}
