import { clubRoutes } from '@floodlit/league/clubs';
import { eq } from 'drizzle-orm';
import { members } from '../accounts/tables';
import type { Context } from '../context';
import { found } from '../http/refusal';
import { byName, readPlayers } from './players';
import { clubs } from './tables';

export function serveClubs({ serveShared, db }: Context) {
  serveShared(clubRoutes.list, async () => ({ clubs: (await db.select().from(clubs)).sort(byName) }));

  serveShared(clubRoutes.one, async ({ params: { id } }) => ({
    ...found(await db.select().from(clubs).where(eq(clubs.id, id)), 'club'),
    squad: await readPlayers(db, eq(members.clubId, id)),
  }));
}
