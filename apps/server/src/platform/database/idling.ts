import { sql } from 'drizzle-orm';
import type { Database } from './store';

const SETTING = 'idle_in_transaction_session_timeout';

/** For long work between a transaction's queries, which PostgreSQL would otherwise take for a frozen instance. */
export async function allowingIdle<Result>(transaction: Database, work: () => Promise<Result>) {
  const limitTo = (limit?: string) => transaction.execute(sql`select set_config(${SETTING}, ${limit}, true)`);
  const [usual] = await transaction
    .select({ limit: sql<string>`setting` })
    .from(sql`current_setting(${SETTING}) as setting`);
  await limitTo('40s');
  const result = await work();
  await limitTo(usual?.limit);
  return result;
}
