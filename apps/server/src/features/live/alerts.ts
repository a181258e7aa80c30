import { MatchAlert } from '@floodlit/league/alerts';
import { ALERT_LAPSES_MS } from '@floodlit/league/live';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { debounce } from 'es-toolkit';
import { alerts, type AlertRow } from '../alerts/tables';
import type { LiveContext } from './context';
import { isAmong } from '../../platform/database/columns';
import { encode, type Viewer } from './viewer';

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
    const oldest = lapsedBefore();
    for (const [id, { createdAt }] of recent) if (createdAt <= oldest) recent.delete(id);
    for (const row of rows.filter(({ id }) => !recent.has(id))) {
      const alert = prepare(row);
      recent.set(row.id, alert);
      for (const memberId of row.memberIds) audience.devicesOf(memberId).forEach(alert.sendTo);
    }
  }

  async function saveConfirmations() {
    for (const [id, sessionIds] of [...unsaved]) {
      const saving = [...sessionIds];
      await db
        .update(alerts)
        .set({ receivedBy: sql`${alerts.receivedBy} || ${sql.param(saving)}::uuid[]` })
        .where(eq(alerts.id, id));
      if (sessionIds.size === saving.length) unsaved.delete(id);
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
        for (const { id, receivedBy } of await readRecent(isAmong(alerts.id, missed))) {
          if (!receivedBy.includes(viewer.sessionId)) recent.get(id)?.sendTo(viewer);
        }
      });
    },

    /** Says whether this was a confirmation that the socket owed. */
    confirm(viewer: Viewer, id: string) {
      const alert = recent.get(id);
      if (!alert?.isOwedTo(viewer)) return false;
      alert.receivedBy.add(viewer.sessionId);
      unsaved.set(id, (unsaved.get(id) ?? new Set<string>()).add(viewer.sessionId));
      saveSoon();
      return true;
    },
  };
}

export type AlertDelivery = Awaited<ReturnType<typeof deliverAlerts>>;

function prepare(row: AlertRow) {
  const messages = [encode({ type: 'alert', alert: MatchAlert.parse(row) })];
  const memberIds = new Set(row.memberIds);
  const receivedBy = new Set(row.receivedBy);
  return {
    createdAt: row.createdAt,
    receivedBy,
    isOwedTo: ({ memberId, sessionId }: Viewer) => memberIds.has(memberId) && !receivedBy.has(sessionId),
    sendTo: (viewer: Viewer) => viewer.send(messages, row.id),
  };
}
