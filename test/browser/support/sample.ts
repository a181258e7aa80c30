import { seedLeague } from '@floodlit/dev/sample/seed';
import logins from '@floodlit/dev/logins.json' with { type: 'json' };
import type { Database } from '@floodlit/server/platform/database/store';
import { matches } from '@floodlit/server/records/matches/tables';
import { passwords } from '@floodlit/server/records/members/loginTables';
import { eq } from 'drizzle-orm';
import { backUpTables } from '../../support/database';
import { cheapHash } from '../../support/passwords';

/** The sample's scheduled times are rounded down to this, so within it only the two actual kick-offs differ. */
const ROUNDING_MS = 5 * 60_000;

let copy: { period: number; restore: () => Promise<void> } | undefined;

/** Puts the sample league in this worker's empty database. Restoring a copy costs a fraction of seeding it. */
export async function storeSample(db: Database, now: Date) {
  const period = Math.floor(now.getTime() / ROUNDING_MS);
  if (copy?.period === period) {
    await copy.restore();
    await db.update(matches).set({ actualKickoff: now.toISOString() }).where(eq(matches.status, 'live'));
  } else {
    await seedLeague(db, { now });
    await db.update(passwords).set({ hash: cheapHash(logins.member.password) });
    copy = { period, restore: await backUpTables(db, 'sample') };
  }
}
