import { healthRoutes } from '@floodlit/league/health';
import { sql } from 'drizzle-orm';
import { withTimeout } from 'es-toolkit';
import type { Context } from '../../context';
import { Refusal } from '../../platform/http/refusal';

const ANSWER_WITHIN_MS = 4_000;

const unavailable = (message = "The server can't reach its database.") =>
  new Refusal(503, 'unavailable', message);

export function serveHealth({ serve, db, changes }: Context) {
  const isWritable = async () =>
    (await db.$count(sql`current_setting('transaction_read_only') as setting`, sql`setting = 'off'`)) > 0;

  async function checkDatabase() {
    const takesWrites = await withTimeout(isWritable, ANSWER_WITHIN_MS).catch(() => {
      throw unavailable();
    });
    if (!takesWrites) throw unavailable('The database is read-only.');
  }

  // Anyone may ask, so those who ask together share one query.
  let checking: Promise<void> | undefined;

  serve(healthRoutes.check, async () => {
    if (!changes.isHearing()) throw unavailable();
    await (checking ??= checkDatabase().finally(() => (checking = undefined)));
    return { ok: true as const };
  });
}
