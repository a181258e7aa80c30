import { randomUUID } from 'node:crypto';
import { MemberEntry } from '@floodlit/league/office';
import { eq } from 'drizzle-orm';
import { listFollowUps } from '../followUps';
import { followChanges } from '../platform/changes/changes';
import { trackTopics } from '../platform/changes/derived';
import type { Settings } from '../platform/settings';
import { editMember } from '../records/members/editing';
import { members } from '../records/members/tables';
import { openFirstSeason } from '../records/seasons/editing';
import { createWriters } from '../records/writing';
import { openDatabase } from './database';

const ADMIN = { role: 'admin', status: 'approved' } as const;
const NOT_PLAYING = { clubId: null, gender: null, position: null, photoUrl: null };

/** Creates an admin, or promotes the member who has the address. Running servers hear of it at once. */
export async function appointAdmin(settings: Settings, person: { email: string; name: string }) {
  const entry = MemberEntry.parse({ ...person, ...ADMIN, ...NOT_PLAYING });
  const store = await openDatabase(settings);
  try {
    await openFirstSeason(store.db);
    const changes = await followChanges(store);
    const { writeInTurn } = createWriters(changes, listFollowUps(trackTopics(changes).derive, settings));
    await writeInTurn(null, async (writing) => {
      const [known] = await writing.db.select().from(members).where(eq(members.email, entry.email));
      await editMember(writing, known ? { ...ADMIN, id: known.id } : { ...entry, id: randomUUID() });
    });
  } finally {
    await store.close();
  }
  console.log(`${entry.email} is a league admin.`);
  console.log('To set a password, open /console/ on this server and ask for a code by e-mail.');
}
