import type { Member } from '@floodlit/league/accounts';
import { eq } from 'drizzle-orm';
import { members } from '../../records/members/tables';
import type { Changes } from '../changes/changes';
import { keptByVersion } from '../changes/derived';
import { isAmong } from '../database/columns';
import type { Database } from '../database/store';
import { signedOut } from '../http/refusal';
import { sessions } from '../../records/members/sessionTables';
import type { TokenSigner } from './tokens';

export interface Caller {
  sessionId: string;
  member: Member;
}

/** Those of the sessions that have not ended, each with its member. */
export const readCallers = (db: Database, sessionIds: string[]): Promise<Caller[]> =>
  db
    .select({ sessionId: sessions.id, member: members })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(isAmong(sessions.id, sessionIds));

/** Gives `identify(accessToken)`. A known token costs no query until some account changes. */
export function identifyCallers(db: Database, changes: Changes, tokens: TokenSigner) {
  let accountChanges = 0;
  changes.on('account', () => accountChanges++);
  const known = keptByVersion<{ caller: Caller; exp: number }>(changes, 2_000, () => accountChanges);

  return async function identify(accessToken: string | undefined): Promise<Caller> {
    if (!accessToken) throw signedOut();
    const changesBefore = accountChanges;
    const { caller, exp } = await known(accessToken, async () => {
      const claims = await tokens.verify('access', accessToken);
      const [current] = await readCallers(db, [claims.sessionId]);
      if (!current) throw signedOut();
      return { caller: current, exp: claims.exp };
    });
    if (exp * 1000 <= Date.now()) throw signedOut();
    // A session that ended during the query must not go on to open a socket.
    return accountChanges === changesBefore ? caller : identify(accessToken);
  };
}

export type Identify = ReturnType<typeof identifyCallers>;
