import { wordAlert, type Occasion } from '@floodlit/league/alerts';
import type { Snapshot } from '@floodlit/league/matches';
import { and, eq, sql } from 'drizzle-orm';
import { members } from '../../records/members/tables';
import type { Writing } from '../../platform/changes/changes';
import { clubs } from '../../records/clubs/tables';
import type { Context } from '../../context';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { alertPrefs, alerts, type AlertRow } from './tables';

declare module '../../platform/changes/changes' {
  interface ChangeKinds {
    alerts: { matchId: string; ids: string[]; local?: AlertRow[] };
  }
}

const whoWants = (db: Database, { kind, clubIds }: Occasion) =>
  db
    .select({ id: members.id })
    .from(members)
    .innerJoin(alertPrefs, eq(alertPrefs.memberId, members.id))
    .where(and(isAmong(members.clubId, clubIds), eq(members.status, 'approved'), eq(alertPrefs[kind], true)));

/** Gives `record`, which stores alerts and who gets them in one statement. A known key is skipped. */
export function createRecorder({ derive, settings }: Context) {
  const clubNames = derive<Map<string, string>>(['clubs']);

  return async function record({ db, announce }: Writing, match: Snapshot, occasions: Occasion[]) {
    if (occasions.length === 0) return;
    const names = await clubNames('all', async () => {
      const rows = await db.select({ id: clubs.id, name: clubs.name }).from(clubs);
      return new Map(rows.map(({ id, name }) => [id, name]));
    });
    const now = Date.now();
    const setting = { nameOfClub: (id: string) => names.get(id) ?? '', timeZone: settings.TIME_ZONE, now };
    const rows = occasions.map((occasion) => ({
      ...wordAlert(match, occasion, setting),
      key: occasion.key,
      kind: occasion.kind,
      matchId: match.id,
      memberIds: sql`array${whoWants(db, occasion)}`,
      createdAt: new Date(now).toISOString(),
    }));
    const recorded = await db.insert(alerts).values(rows).onConflictDoNothing().returning();
    const wanted = recorded.filter(({ memberIds }) => memberIds.length > 0);
    if (wanted.length === 0) return;
    announce('alerts', { matchId: match.id, ids: wanted.map(({ id }) => id), local: wanted });
  };
}

export type RecordAlerts = ReturnType<typeof createRecorder>;
