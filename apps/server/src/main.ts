import { withoutParameters } from './database/errors';
import { openPostgres } from './database/postgres';
import { createServer } from './server';
import { readSettings } from './settings';

try {
  const settings = readSettings(process.env);
  const store = await openPostgres(settings.DATABASE_URL);
  const app = await createServer({ store, settings });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close().then(() => store.close()));
  }
} catch (error) {
  console.error(error instanceof Error ? withoutParameters(error).message : error);
  process.exit(1);
}
