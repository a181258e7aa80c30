import { clubRoutes } from '@floodlit/league/clubs';
import { eq } from 'drizzle-orm';
import { members } from '../../records/members/tables';
import type { Context } from '../../context';
import { found } from '../../platform/http/refusal';
import { byName, readPlayers } from '../../records/members/players';
import { clubs } from '../../records/clubs/tables';

export function serveClubs({ serveShared, db }: Context) {
  serveShared(clubRoutes.list, async () => ({ clubs: (await db.select().from(clubs)).sort(byName) }));

  serveShared(clubRoutes.one, async ({ params: { id } }) => ({
    ...found(await db.select().from(clubs).where(eq(clubs.id, id)), 'club'),
    squad: await readPlayers(db, eq(members.clubId, id)),
  }));
}
