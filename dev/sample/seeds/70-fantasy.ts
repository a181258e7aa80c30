import { lockedWeeks, STARTING_TENTHS } from '@floodlit/league/fantasy';
import { readWeeks, updateDeadlines } from '@floodlit/server/features/fantasy/deadlines';
import { updateMany } from '@floodlit/server/platform/database/bulk';
import type { Database } from '@floodlit/server/platform/database/store';
import { readPlayers } from '@floodlit/server/records/members/players';
import { registrations } from '@floodlit/server/records/members/tables';
import { seasons } from '@floodlit/server/records/seasons/tables';
import { eq, getTableColumns } from 'drizzle-orm';
import { noop, pick } from 'es-toolkit';
import { createChance } from '../chance';
import { addTeams } from '../fantasy';
import type { SampleLeague } from '../league';

const MANAGERS = { current: 60, closed: 24, draft: 0 };

/** Spread around each position's usual price, as a league's own list would be. */
async function setStartingPrices(db: Database, { players }: SampleLeague) {
  const chance = createChance('starting prices');
  const prices = new Map(
    players.map(({ id, position }) => [id, STARTING_TENTHS[position] + 5 * chance.between(-4, 3)]),
  );
  const rows = await db.select(pick(getTableColumns(registrations), ['id', 'memberId'])).from(registrations);
  await updateMany(
    db,
    registrations,
    rows.map(({ id, memberId }) => ({ id, startingTenths: prices.get(memberId) ?? null })),
  );
}

/** Of the test logins, only `member` has a team. */
export default async function seedFantasy(db: Database, league: SampleLeague) {
  await setStartingPrices(db, league);
  const loginIds = Object.values(league.accounts).map(({ id }) => id);
  for (const season of await db.select().from(seasons)) {
    await updateDeadlines({ seasonId: season.id }, { db, announce: noop });
    const [first] = lockedWeeks(await readWeeks(db, season.id), Date.now());
    if (!first) continue;
    const firstPickAt = new Date(first.deadline).toISOString();
    await db.update(seasons).set({ firstPickAt }).where(eq(seasons.id, season.id));

    const players = await readPlayers(db, season.id);
    const owners = [
      ...players.filter(({ id }) => id === league.accounts.member.id),
      ...createChance('fantasy managers').shuffle(players.filter(({ id }) => !loginIds.includes(id))),
    ];
    await addTeams(db, league, { ...season, firstPickAt }, owners.slice(0, MANAGERS[season.state]));
  }
}
