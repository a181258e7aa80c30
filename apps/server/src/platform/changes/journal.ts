import { gt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/store';
import { changeJournal } from './tables';

/** Gathers stamps into one statement, clear of the moment in which their messages go out. */
const SAVE_EVERY_MS = 500;

export const readJournal = (db: Database) =>
  db
    .select()
    .from(changeJournal)
    .where(gt(changeJournal.expiresAt, sql`now()`));

/**
 * Gives the way to note when an entry's change was told. A stamp that never gets saved costs only a refetch:
 * the next server to start counts its change as new.
 */
export function createStampSaver(app: FastifyInstance, db: Database) {
  const unsaved: { id: string; at: number }[] = [];
  let timer: NodeJS.Timeout | undefined;
  let saving: Promise<unknown> | undefined;

  function save() {
    clearTimeout(timer);
    timer = undefined;
    if (unsaved.length === 0) return saving;
    // Every instance hears each change, and the first to save its stamp wins.
    const statement = sql`
      update ${changeJournal} entry set at = free.at
      from (
        select id, stamp.at
        from ${changeJournal} unstamped
        join json_to_recordset(${JSON.stringify(unsaved.splice(0))}::text::json) stamp (id uuid, at bigint) using (id)
        where unstamped.at is null
        for update of unstamped skip locked
      ) free
      where entry.id = free.id`;
    const saved = db
      .execute(statement)
      .catch((err: unknown) => app.log.warn({ err }, 'Stamps were not saved'));
    return (saving = Promise.all([saving, saved]).then(() => undefined));
  }
  app.addHook('onClose', async () => save());

  return (id: string | undefined, at: number) => {
    if (!id) return;
    unsaved.push({ id, at });
    timer ??= setTimeout(() => void save(), SAVE_EVERY_MS).unref();
  };
}
