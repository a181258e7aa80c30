import { MatchAlert } from '@floodlit/league/alerts';
import { ALERT_LAPSES_MS } from '@floodlit/league/live';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { debounce, keyBy } from 'es-toolkit';
import { batched } from '../../platform/batching';
import { sessions } from '../../records/members/loginTables';
import { alertPrefs, alerts, type AlertRow } from '../alerts/tables';
import type { LiveContext } from './context';
import { isAmong } from '../../platform/database/columns';
import { encode } from './frames';
import type { Viewer } from './viewer';

/** Gathers a whole club's confirmations into one statement. */
const GATHER_MS = 50;

const lapsedBefore = () => new Date(Date.now() - ALERT_LAPSES_MS).toISOString();

/** Sends each alert to its members' sockets: at once, or on their return until it lapses or is confirmed. */
export async function deliverAlerts(context: LiveContext, publishScore: (matchId: string) => Promise<void>) {
  const { app, db, changes, audience, inBackground } = context;
  const recent = new Map<string, ReturnType<typeof prepare>>();
  const unsaved = new Map<string, Set<string>>();

  const readRecent = (filter?: SQL) =>
    db
      .select()
      .from(alerts)
      .where(and(gt(alerts.createdAt, lapsedBefore()), filter))
      .orderBy(alerts.createdAt);

  function sendNew(rows: AlertRow[]) {
    for (const row of rows.filter(({ id }) => !recent.has(id))) {
      const alert = prepare(row, recent.get(row.replaced?.id ?? '')?.sentTo);
      recent.set(row.id, alert);
      for (const memberId of alert.memberIds) audience.devicesOf(memberId).forEach(alert.sendTo);
    }
    const oldest = lapsedBefore();
    for (const [id, { createdAt }] of recent) if (createdAt <= oldest) recent.delete(id);
  }

  const readForCatchUp = batched(async (sessionIds: string[]) => {
    const devices = await db
      .select({ id: sessions.id, signedInAt: sessions.createdAt, prefs: alertPrefs })
      .from(sessions)
      .innerJoin(alertPrefs, eq(alertPrefs.memberId, sessions.memberId))
      .where(isAmong(sessions.id, sessionIds));
    return { devices: keyBy(devices, ({ id }) => id), rows: keyBy(await readRecent(), ({ id }) => id) };
  });

  /** Leaves out what was withdrawn or switched off meanwhile, and what the member had before signing in again. */
  async function readMissed({ memberId, sessionId }: Viewer, ids: string[]) {
    const { devices, rows } = await readForCatchUp(sessionId);
    return ids.filter((id) => {
      const [row, device] = [rows[id], devices[sessionId]];
      if (!row || !device) return false;
      const { kind, memberIds, receivedBy, createdAt } = row;
      const receiver = Date.parse(device.signedInAt) > Date.parse(createdAt) ? memberId : sessionId;
      const hasHadIt = receivedBy.includes(receiver) || recent.get(id)?.receivedBy.has(receiver);
      return !hasHadIt && memberIds.includes(memberId) && (kind === 'correction' || device.prefs[kind]);
    });
  }

  async function saveConfirmations() {
    for (const [id, receivers] of [...unsaved]) {
      const saving = [...receivers];
      await db
        .update(alerts)
        .set({ receivedBy: sql`${alerts.receivedBy} || ${sql.param(saving)}::uuid[]` })
        .where(eq(alerts.id, id));
      if (receivers.size === saving.length) unsaved.delete(id);
    }
  }
  const saveSoon = debounce(() => inBackground(saveConfirmations), GATHER_MS);

  changes.on('alerts', ({ matchId, ids, local }) => {
    if (local) return sendNew(local);
    inBackground(async () => {
      // The score's own notice takes longer to act on, and must not be overtaken.
      await publishScore(matchId);
      sendNew(await readRecent(isAmong(alerts.id, ids)));
    });
  });
  changes.on('everything', () => inBackground(async () => sendNew(await readRecent())));
  app.addHook('onClose', async () => {
    saveSoon.cancel();
    await saveConfirmations().catch((err: unknown) => app.log.warn({ err }, 'Alert receipts were not saved'));
  });
  sendNew(await readRecent());

  return {
    /** Costs a query only if the socket may have missed something. */
    catchUp(viewer: Viewer) {
      const missed = [...recent].filter(([, alert]) => alert.isOwedTo(viewer)).map(([id]) => id);
      if (missed.length === 0) return;
      inBackground(async () => {
        for (const id of await readMissed(viewer, missed)) recent.get(id)?.sendTo(viewer);
      });
    },

    /** Says whether this was a confirmation that the socket owed. */
    confirm(viewer: Viewer, id: string) {
      const alert = recent.get(id);
      if (!alert?.isOwedTo(viewer)) return false;
      alert.receivedBy.add(viewer.sessionId).add(viewer.memberId);
      unsaved.set(id, (unsaved.get(id) ?? new Set<string>()).add(viewer.sessionId).add(viewer.memberId));
      saveSoon();
      return true;
    },
  };
}

export type AlertDelivery = Awaited<ReturnType<typeof deliverAlerts>>;

/** `sentReplaced` is whom this instance sent the alert that a correction takes back, confirmed or not. */
function prepare({ replaced, ...row }: AlertRow, sentReplaced?: Set<string>) {
  const message = encode({ type: 'alert', alert: MatchAlert.parse({ ...row, replaces: replaced?.id }) });
  const memberIds = new Set(
    row.memberIds.filter((id) => !replaced || replaced.receivedBy.includes(id) || sentReplaced?.has(id)),
  );
  const sentTo = new Set<string>();
  const receivedBy = new Set(row.receivedBy);
  return {
    createdAt: row.createdAt,
    memberIds,
    sentTo,
    receivedBy,
    isOwedTo: ({ memberId, sessionId }: Viewer) => memberIds.has(memberId) && !receivedBy.has(sessionId),
    sendTo: (viewer: Viewer) => {
      sentTo.add(viewer.memberId);
      viewer.send(message, row.id);
    },
  };
}
