import { eq } from 'drizzle-orm';
import { Mutex, pick } from 'es-toolkit';
import type { ChangeKinds } from '../../platform/changes/changes';
import { paced } from '../../platform/pacing';
import { announcements } from '../notices/tables';
import type { LiveContext } from './context';
import type { Staleness } from './staleness';
import { encode } from './viewer';

/** Sends each announcement to everyone down every socket, a few at a time so that a goal can go first. */
export function deliverAnnouncements(
  { db, changes, audience, inBackground }: LiveContext,
  staleness: Staleness,
) {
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

  async function deliver({ id, isNew }: ChangeKinds['announcement']) {
    const announcement = await readShown(id);
    await staleness.stampAfter('announcements', async (times) => {
      const messages = [encode({ type: 'announcement', id, announcement, isNew, ...times })];
      for await (const viewer of paced(audience.everyone)) viewer.send(messages);
    });
  }

  changes.on('announcement', (change) =>
    inBackground(async () => {
      await turn.acquire();
      await deliver(change).finally(() => turn.release());
    }),
  );
}
