import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Database } from '../../platform/database/store';
import type { MemberChange } from './planning';
import type { MemberRecord } from './reading';
import { members, registrations } from './tables';

const shirtOf = (member?: Pick<MemberRecord, 'clubId' | 'shirtNumber'>) =>
  `${member?.clubId} ${member?.shirtNumber}`;

/**
 * The changes that give a player a clubmate's shirt number, each with its wearer's name. Whoever already has a
 * number keeps it; after that, the earlier change gets it.
 */
export async function takenShirts(db: Database, seasonId: string, changes: MemberChange[]) {
  const [kept, asked] = partition(
    changes.filter(({ after }) => after.shirtNumber),
    ({ before, after }) => shirtOf(before) === shirtOf(after),
  );
  if (asked.length === 0) return [];
  const { clubId, shirtNumber, endedAt } = registrations;
  const stored = await db
    .select({ id: members.id, name: members.name, clubId, shirtNumber })
    .from(registrations)
    .innerJoin(members, eq(members.id, registrations.memberId))
    .where(and(eq(registrations.seasonId, seasonId), isNotNull(shirtNumber), isNull(endedAt)));
  const changedIds = new Set(changes.map(({ after }) => after.id));
  const keepers = [...stored.filter(({ id }) => !changedIds.has(id)), ...kept.map(({ after }) => after)];
  const wearers = new Map(keepers.map((member) => [shirtOf(member), member.name]));

  return asked.flatMap(({ after }) => {
    const wearer = wearers.get(shirtOf(after));
    if (wearer !== undefined) return { member: after, wearer };
    wearers.set(shirtOf(after), after.name);
    return [];
  });
}
