import {
  keysFreed,
  keysLapsed,
  occasionsCaused,
  occasionsCorrected,
  occasionsWithdrawn,
  wordAlert,
  wordCorrection,
  type EventOccasion,
  type Occasion,
} from '@floodlit/league/alerts';
import type { ArenaNamer } from '@floodlit/league/identity';
import { isAwaitingResult, isGoal, isInPlay, type MatchEvent, type Snapshot } from '@floodlit/league/matches';
import { and, eq, sql } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import type { Derive } from '../../platform/changes/derived';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { flatMapPaced } from '../../platform/pacing';
import type { Settings } from '../../platform/settings';
import { readClubNames } from '../../records/clubs/reading';
import type { MatchChange } from '../../records/matches/editing';
import { isInSquad } from '../../records/members/players';
import { registrations } from '../../records/members/tables';
import { CURRENT_SEASON } from '../../records/seasons/reading';
import { readArenaNames } from '../../records/settings/leagueSettings';
import { alertPrefs, alerts, type AlertRow } from './tables';

declare module '../../platform/changes/changes' {
  interface ChangeKinds {
    alerts: { matchId: string; ids: string[]; local?: AlertRow[] };
  }
}

const whoWants = (db: Database, { kind, clubIds }: Occasion) =>
  db
    .select({ id: alertPrefs.memberId })
    .from(registrations)
    .innerJoin(alertPrefs, eq(alertPrefs.memberId, registrations.memberId))
    .where(
      and(isInSquad(CURRENT_SEASON), isAmong(registrations.clubId, clubIds), eq(alertPrefs[kind], true)),
    );

/** An alert whose event has since been deleted or corrected. */
interface FalseAlert {
  row: AlertRow;
  event: MatchEvent;
}

/** Gives `record`, which stores alerts and who gets them in one statement. A known key is skipped. */
export function createRecorder(derive: Derive, settings: Settings) {
  const clubNames = derive<(id: string) => string>(['clubs']);
  const arenaNames = derive<ArenaNamer>(['settings']);

  return async function record(
    { db, announce }: Writing,
    match: Snapshot,
    occasions: Occasion[],
    toCorrect: FalseAlert[] = [],
  ) {
    if (occasions.length + toCorrect.length === 0) return;
    const nameOfClub = await clubNames('all', () => readClubNames(db, CURRENT_SEASON));
    const arenaName = await arenaNames('all', () => readArenaNames(db));
    const now = Date.now();
    const setting = { nameOfClub, arenaName, timeZone: settings.TIME_ZONE, now };
    const rows = [
      ...toCorrect.map(({ row: { id, memberIds, receivedBy }, event }) => ({
        ...wordCorrection(match, event, setting),
        key: `correction:${id}`,
        kind: 'correction' as const,
        memberIds,
        replaced: { id, receivedBy },
      })),
      ...occasions.map((occasion) => ({
        ...wordAlert(match, occasion, setting),
        key: occasion.key,
        kind: occasion.kind,
        memberIds: sql`array${whoWants(db, occasion)}`,
      })),
    ].map((row) => ({ ...row, matchId: match.id, createdAt: new Date(now).toISOString() }));
    const recorded = await db.insert(alerts).values(rows).onConflictDoNothing().returning();
    const wanted = recorded.filter(({ memberIds }) => memberIds.length > 0);
    if (wanted.length === 0) return;
    announce('alerts', { matchId: match.id, ids: wanted.map(({ id }) => id), local: wanted });
  };
}

export type RecordAlerts = ReturnType<typeof createRecorder>;

/** Deletes these alerts, and gives those that had been recorded. */
async function withdraw(db: Database, occasions: EventOccasion[]) {
  const withdrawn: FalseAlert[] = [];
  for (const { key, event } of occasions) {
    const [row] = await db.delete(alerts).where(eq(alerts.key, key)).returning();
    if (row) withdrawn.push({ row, event });
  }
  return withdrawn;
}

/** Takes back the once-a-match alerts that these changes make untrue. */
async function lapse(db: Database, changes: MatchChange[], timeZone: string) {
  const freed = await flatMapPaced(changes, ({ before, after }) => keysFreed(before, after, timeZone));
  const lapsed = await flatMapPaced(changes, ({ before, after }) => keysLapsed(before, after));
  if (freed.length > 0) await db.delete(alerts).where(isAmong(alerts.key, freed));
  // The row stays, so that its key stops a second one.
  if (lapsed.length > 0) await db.update(alerts).set({ memberIds: [] }).where(isAmong(alerts.key, lapsed));
}

export function alertOfMatchChanges(derive: Derive, settings: Settings) {
  const record = createRecorder(derive, settings);

  async function alertOfPlay({ before, after, isLate }: MatchChange, writing: Writing) {
    const withdrawn = await withdraw(writing.db, occasionsWithdrawn(before, after));
    if (isLate || [before, after].some((match) => isAwaitingResult(match, Date.now()))) return;

    if (withdrawn.length > 0 && isInPlay(after)) {
      const goals = withdrawn.filter(({ event }) => isGoal(event));
      await record(writing, after, occasionsCorrected(before, after), goals);
    }
    await record(writing, after, occasionsCaused(before, after));
  }

  return async (changes: MatchChange[], writing: Writing) => {
    await lapse(writing.db, changes, settings.TIME_ZONE);
    for (const change of changes) await alertOfPlay(change, writing);
  };
}
