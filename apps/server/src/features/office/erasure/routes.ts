import { erasureRoutes } from '@floodlit/league/erasure';
import { eq } from 'drizzle-orm';
import type { Context } from '../../../context';
import { readTogether } from '../../../platform/database/store';
import { lockMember } from '../../../records/members/reading';
import { members } from '../../../records/members/tables';
import { eraseMember } from './erasing';
import { readMemberData } from './memberData';
import { erasureRequests } from './tables';

const { memberId, requestedAt } = erasureRequests;
const NO_REQUEST = { requestedAt: null };

async function readRequest(db: Context['db'], id: string) {
  const [request] = await db.select({ requestedAt }).from(erasureRequests).where(eq(memberId, id));
  return request ?? NO_REQUEST;
}

export function serveErasure({ serve, db, write, writeInTurn }: Context) {
  serve(erasureRoutes.ownRequest, ({ member }) => readRequest(db, member.id));

  serve(erasureRoutes.request, ({ member }) =>
    write(async (writing) => {
      // A request stored just after the erasure would stay in the admin's list for good.
      await lockMember(writing.db, member.id);
      const added = await writing.db
        .insert(erasureRequests)
        .values({ memberId: member.id })
        .onConflictDoNothing()
        .returning();
      if (added.length > 0) writing.announce('stale', { topics: ['erasures'] });
      return readRequest(writing.db, member.id);
    }),
  );

  serve(erasureRoutes.withdraw, ({ member }) =>
    write(async (writing) => {
      const removed = await writing.db.delete(erasureRequests).where(eq(memberId, member.id)).returning();
      if (removed.length > 0) writing.announce('stale', { topics: ['erasures'] });
      return NO_REQUEST;
    }),
  );

  serve(erasureRoutes.erase, async ({ member, params }) => {
    await writeInTurn(member, (writing) => eraseMember(writing, params.id));
    return { ok: true } as const;
  });

  serve(erasureRoutes.memberData, ({ params }) =>
    readTogether(db, (moment) => readMemberData(moment, params.id)),
  );

  serve(erasureRoutes.requests, async () => ({
    requests: await db
      .select({ memberId, requestedAt, name: members.name, email: members.email })
      .from(erasureRequests)
      .innerJoin(members, eq(members.id, memberId))
      .orderBy(requestedAt, memberId),
  }));
}
