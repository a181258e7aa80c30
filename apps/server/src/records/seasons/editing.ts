import { toTenths } from '@floodlit/league/fantasy';
import { isInPlay, isProvisional } from '@floodlit/league/matches';
import type { SeasonRules } from '@floodlit/league/office';
import { and, eq } from 'drizzle-orm';
import { lockAdmins } from '../members/editing';
import { members } from '../members/tables';
import type { Writing } from '../../platform/changes/changes';
import { fantasyTeams } from '../../features/fantasy/tables';
import { conflict } from '../../platform/http/refusal';
import type { MatchChange } from '../matches/editing';
import { selectMatches } from '../matches/reading';
import { restampMatches } from '../matches/revs';
import { matches } from '../matches/tables';
import { readRules } from './reading';
import { seasons } from './tables';

const asRow = ({ season, fantasyBudget, ...rules }: SeasonRules) => ({
  ...rules,
  name: season,
  fantasyBudgetTenths: toTenths(fantasyBudget),
});

export async function saveRules(writing: Writing, rules: SeasonRules) {
  const { db } = writing;
  const [before, after] = [asRow(await readRules(db)), asRow(rules)];
  // Every match carries its season's name and the length of its halves.
  if (after.name !== before.name || after.periodMinutes !== before.periodMinutes)
    await restampMatches(writing);
  else writing.announce('stale', { topics: ['rules'] });

  if (after.fantasyBudgetTenths !== before.fantasyBudgetTenths || after.squadSize !== before.squadSize) {
    // Waits for any first team that is being saved.
    await db.select().from(seasons).where(eq(seasons.name, before.name)).for('no key update');
    if (await db.$count(fantasyTeams, eq(fantasyTeams.season, before.name))) {
      throw conflict(
        'fantasy_started',
        'Fantasy teams have been picked, so the budget and squad size are fixed until next season.',
      );
    }
  }
  // A new name reaches every member's row, and whoever changes members takes this lock first.
  await lockAdmins(db);
  await db.update(seasons).set(after).where(eq(seasons.name, before.name));
  await db
    .update(matches)
    .set({ periodMinutes: after.periodMinutes })
    .where(and(eq(matches.season, after.name), eq(matches.status, 'scheduled')));
  return readRules(db);
}

/** Clubs, members and rules carry over. Matches and fantasy teams stay with the old season. */
export async function startSeason(writing: Writing, season: string) {
  const { db } = writing;
  const old = await readRules(db);
  if (old.season === season) return old;

  // This also holds off a kick-off until the new season is in place.
  await restampMatches(writing);
  const played = await selectMatches(db, eq(matches.season, old.season));
  if (played.some(isInPlay)) throw conflict('season_unfinished', 'A match is in play. End it first.');
  const open = played.find(isProvisional);
  if (open) {
    throw conflict(
      'season_unfinished',
      `A result of week ${open.week} is unsigned or disputed. Settle every result first.`,
    );
  }
  await db.update(seasons).set({ isCurrent: false }).where(eq(seasons.name, old.season));
  await db.insert(seasons).values(asRow({ ...old, season }));
  await lockAdmins(db);
  await db.update(members).set({ season });
  return { ...old, season };
}

/** No screen lists a past season's match, so one that was reopened could never be ended or signed. */
export async function keepPastSeasonsClosed({ before, after }: MatchChange, { db }: Writing) {
  if (before.status === after.status || isInPlay(before)) return;
  if ((await readRules(db)).season !== after.season) {
    throw conflict('season_over', `This match belongs to ${after.season}, which has ended.`);
  }
}
