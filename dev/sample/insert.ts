import type { Member } from '@floodlit/league/accounts';
import { hashPassword } from '@floodlit/server/features/accounts/passwords';
import { members, passwords } from '@floodlit/server/records/members/tables';
import type { Database } from '@floodlit/server/platform/database/store';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { chunk, memoize } from 'es-toolkit';
import logins from '../logins.json' with { type: 'json' };

// Keeps a statement within PostgreSQL's limit on parameters.
const ROWS_A_STATEMENT = 1_000;

export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: PgInsertValue<Table>[],
) {
  for (const some of chunk(rows, ROWS_A_STATEMENT)) await db.insert(table).values(some);
}

const hashOnce = memoize(hashPassword);

/** Stores members, and the passwords of those who have a test login. */
export async function insertMembers(db: Database, rows: Member[]) {
  await insertRows(db, members, rows);
  const hashes = Object.values(logins).flatMap(({ email, password }) =>
    rows
      .filter((member) => member.email === email)
      .map(async ({ id }) => ({ memberId: id, hash: await hashOnce(password) })),
  );
  await insertRows(db, passwords, await Promise.all(hashes));
}
