import { eq } from 'drizzle-orm';
import { Mutex, pick } from 'es-toolkit';
import type { ChangeKinds } from '../../platform/changes/changes';
import { announcements } from '../notices/tables';
import type { LiveContext } from './context';
import { encode } from './frames';

/** Sends each announcement to everyone down every socket. */
export function deliverAnnouncements(context: LiveContext) {
  const { db, changes, audience, slowLane, staleness, saveStamp, inBackground } = context;
  const turn = new Mutex();

  async function readShown(id: string) {
    const [row] = await db.select().from(announcements).where(eq(announcements.id, id));
    if (!row || row.isWithdrawn) return null;
    const isPinned = row.pinnedUntil && Date.parse(row.pinnedUntil) > Date.now();
    return {
      ...pick(row, ['id', 'title', 'body', 'createdAt']),
      pinnedUntil: isPinned ? row.pinnedUntil : null,
    };
  }

  async function deliver({ id, isNew }: ChangeKinds['announcement'], entryId?: string) {
    const announcement = await readShown(id);
    const [at, previousAt] = [staleness.nextStamp(), staleness.lastAt('announcements')];
    const message = encode({ type: 'announcement', id, announcement, isNew, at, previousAt });
    slowLane.send([...audience.everyone], () => message);
    staleness.stamp(['announcements'], null, at);
    saveStamp(entryId, at);
  }

  changes.on('announcement', (change, entryId) =>
    inBackground(async () => {
      await turn.acquire();
      await deliver(change, entryId).finally(() => turn.release());
    }),
  );
}
