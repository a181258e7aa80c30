import type { Member } from '@floodlit/league/accounts';
import { hashPassword } from '@floodlit/server/features/accounts/passwords';
import { passwords } from '@floodlit/server/records/members/loginTables';
import { members } from '@floodlit/server/records/members/tables';
import type { Database } from '@floodlit/server/platform/database/store';
import { insertMany } from '@floodlit/server/platform/database/bulk';
import { memoize, pick } from 'es-toolkit';
import logins from '../logins.json' with { type: 'json' };

const hashOnce = memoize(hashPassword);

/** Stores members, and the passwords of those who have a test login. */
export async function insertMembers(db: Database, rows: Member[]) {
  await insertMany(
    db,
    members,
    rows.map(({ grants, ...member }) => ({
      ...pick(member, ['id', 'authId', 'email', 'name', 'status', 'photoUrl', 'memberNo']),
      isAdmin: grants.admin,
      isScorer: grants.scorer,
    })),
  );
  const hashes = Object.values(logins).flatMap(({ email, password }) =>
    rows
      .filter((member) => member.email === email)
      .map(async ({ id }) => ({ memberId: id, hash: await hashOnce(password) })),
  );
  await insertMany(db, passwords, await Promise.all(hashes));
}
