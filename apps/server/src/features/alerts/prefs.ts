import { eq, or } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import { signedOut } from '../../platform/http/refusal';
import type { Caller } from '../../records/members/access';
import { sessions } from '../../records/members/loginTables';
import { alertPrefs, pushTokens } from './tables';

const ALL_OFF = {
  t10: false,
  kickoff: false,
  goalFor: false,
  goalAgainst: false,
  cards: false,
  fullTime: false,
};

export async function readPrefs(db: Database, { member, sessionId }: Caller) {
  const [chosen] = await db.select().from(alertPrefs).where(eq(alertPrefs.memberId, member.id));
  const [device] = await db.select().from(pushTokens).where(eq(pushTokens.sessionId, sessionId));
  return { ...ALL_OFF, ...chosen, pushToken: device?.token ?? null };
}

export async function savePushToken(db: Database, sessionId: string, token: string | null) {
  const [session] = await db.select().from(sessions).where(eq(sessions.id, sessionId)).for('no key update');
  if (!session) throw signedOut();
  // A phone that signed out with no signal left its token on the old session.
  const isSameDevice = or(
    eq(pushTokens.sessionId, sessionId),
    token ? eq(pushTokens.token, token) : undefined,
  );
  await db.delete(pushTokens).where(isSameDevice);
  if (token) await db.insert(pushTokens).values({ sessionId, token });
}
