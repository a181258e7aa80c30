import { alertRoutes } from '@floodlit/league/alerts';
import type { Context } from '../../context';
import { isRepeat } from '../../records/members/receipts';
import { readPrefs, savePushToken } from './prefs';
import { createRecorder } from './recorder';
import { remindOfKickoffs } from './reminders';
import { alertPrefs } from './tables';

export async function serveAlerts(context: Context) {
  const { serve, db, write, derive, settings } = context;

  serve(alertRoutes.prefs, (caller) => readPrefs(db, caller));

  serve(alertRoutes.setPrefs, ({ body: { pushToken, writeId, ...choices }, ...caller }) =>
    write(async ({ db, announce }) => {
      const memberId = caller.member.id;
      if (await isRepeat(db, memberId, writeId)) return readPrefs(db, caller);
      if (pushToken !== undefined) await savePushToken(db, caller.sessionId, pushToken);
      const row = { memberId, ...choices };
      await db.insert(alertPrefs).values(row).onConflictDoUpdate({ target: alertPrefs.memberId, set: row });
      announce('stale', { topics: ['alerts'], memberIds: [memberId] });
      return readPrefs(db, caller);
    }),
  );

  await remindOfKickoffs(context, createRecorder(derive, settings));
}
