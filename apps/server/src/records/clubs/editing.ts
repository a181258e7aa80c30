import type { ClubEntry } from '@floodlit/league/office';
import type { Writing } from '../../platform/changes/changes';
import { freshKit } from './kits';
import { nameKey } from './names';
import { clubs } from './tables';
import { found } from '../../platform/http/refusal';
import { clash } from '../../features/office/turns';

export async function saveClub({ db, announce }: Writing, id: string, entry: ClubEntry) {
  const others = (await db.select().from(clubs)).filter((club) => club.id !== id);
  if (others.some(({ name }) => nameKey(name) === nameKey(entry.name))) throw clash('club_name');
  announce('stale', { topics: ['clubs'] });
  const saved = await db
    .insert(clubs)
    .values({ ...entry, id, kit: entry.kit ?? freshKit(others.map(({ kit }) => kit)) })
    .onConflictDoUpdate({ target: clubs.id, set: entry })
    .returning();
  return found(saved, 'club');
}
