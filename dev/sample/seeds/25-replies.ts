import { involves } from '@floodlit/league/matches';
import type { ReplyAnswer } from '@floodlit/league/replies';
import { isAway } from '@floodlit/league/team';
import { availability, replies } from '@floodlit/server/features/team/tables';
import { insertMany } from '@floodlit/server/platform/database/bulk';
import type { Database } from '@floodlit/server/platform/database/store';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, inArray } from 'drizzle-orm';
import { createChance } from '../chance';
import type { SampleLeague } from '../league';

/** Most players have replied for next week. The test logins haven't, so that they are asked. */
export default async function seedReplies(
  db: Database,
  { matches, players, lineups, live, accounts, thisWeek, now }: SampleLeague,
) {
  const nextWeek = matches.filter(({ week, status }) => week === thisWeek + 1 && status === 'scheduled');
  const loginIds = Object.values(accounts).map(({ id }) => id);
  const today = lineups.filter(({ matchId }) => [live.A.id, live.B.id].includes(matchId));

  /** Nobody who plays today is out, and the substitute who was unsure is now in. */
  function answersOf(id: string) {
    if (today.some(({ bench }) => bench[0] === id)) return ['in'] as const;
    return today.some(({ starters, bench }) => [...starters, ...bench].includes(id))
      ? (['in', 'in', 'in', 'maybe', null] as const)
      : (['in', 'in', 'in', 'maybe', 'out', null] as const);
  }

  const marks = await db.select().from(availability);
  const given = nextWeek.flatMap((match) =>
    players
      .filter(({ id, clubId }) => involves(match, clubId) && !loginIds.includes(id))
      .flatMap(({ id: memberId, clubId }) => {
        const chance = createChance(`reply ${match.id} ${memberId}`);
        const state = marks.find((mark) => mark.matchId === match.id && mark.memberId === memberId)?.state;
        const answer = state && isAway(state) ? 'out' : chance.pick<ReplyAnswer | null>(answersOf(memberId));
        const answeredAt = subMinutes(now, chance.between(30, 280)).toISOString();
        return answer
          ? { matchId: match.id, clubId, memberId, answer, answeredAt, kickoff: match.scheduledKickoff }
          : [];
      }),
  );
  await insertMany(db, replies, given);
  const matchIds = nextWeek.map(({ id }) => id);
  await db
    .update(availability)
    .set({ isFromReply: true })
    .where(and(inArray(availability.matchId, matchIds), eq(availability.state, 'unsure')));
}
