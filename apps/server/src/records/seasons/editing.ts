import { toTenths } from '@floodlit/league/fantasy';
import type { RulesEntry } from '@floodlit/league/office';
import { seasonNameAt } from '@floodlit/league/seasons';
import { eq } from 'drizzle-orm';
import { isEqual, pick } from 'es-toolkit';
import type { Database } from '../../platform/database/store';
import { conflict, found, refuseIfChanged } from '../../platform/http/refusal';
import { audit } from '../history/audit';
import type { LeagueWriting } from '../writing';
import { BAN_RULES, rulesOf } from './reading';
import { seasons, type SeasonRow } from './tables';

const FANTASY_RULES = ['fantasyBudgetTenths', 'squadSize', 'scoring'] as const;
const MATCH_RULES = ['startersCount', 'minWomenOnPitch', 'periodMinutes', ...BAN_RULES] as const;

/** Gives a new league a season with the default rules. Does nothing once there is a current one. */
export async function openFirstSeason(db: Database) {
  await db
    .insert(seasons)
    .values({ name: seasonNameAt(new Date()), sendingOffBan: 1 })
    .onConflictDoNothing();
}

async function recordChange(writing: LeagueWriting, id: string, before?: SeasonRow, after?: SeasonRow) {
  const fieldsOf = (season?: SeasonRow) => season && { ...rulesOf(season), state: season.state };
  await audit(writing, [
    { subject: 'season', subjectId: id, seasonId: id, before: fieldsOf(before), after: fieldsOf(after) },
  ]);
  const isListed = before?.name === after?.name && before?.state === after?.state;
  writing.announce('stale', { topics: isListed ? ['rules'] : ['rules', 'seasons'] });
}

async function changeSeason(writing: LeagueWriting, before: SeasonRow, patch: Partial<SeasonRow>) {
  const saved = await writing.db.update(seasons).set(patch).where(eq(seasons.id, before.id)).returning();
  const after = found(saved, 'season');
  await recordChange(writing, before.id, before, after);
  return after;
}

export async function saveRules(writing: LeagueWriting, before: SeasonRow, entry: RulesEntry) {
  refuseIfChanged(rulesOf(before), entry);
  const after = await changeSeason(writing, before, {
    ...pick(entry, [...MATCH_RULES, 'squadSize', 'scoring']),
    name: entry.season,
    fantasyBudgetTenths: toTenths(entry.fantasyBudget),
  });
  if (after.firstPickAt && !isEqual(pick(before, FANTASY_RULES), pick(after, FANTASY_RULES))) {
    throw conflict(
      'fantasy_started',
      'Fantasy teams have been picked, so the budget, squad size and scoring are fixed until next season.',
    );
  }
  return after;
}

/** Fixes the season's fantasy rules and starting prices. Runs in `writeInTurn`, as every change to them does. */
export async function markFirstPick(writing: LeagueWriting, season: SeasonRow) {
  return season.firstPickAt
    ? season
    : changeSeason(writing, season, { firstPickAt: new Date().toISOString() });
}

/** Makes the draft, with the current season's rules and no clubs. */
export async function addDraft(writing: LeagueWriting, current: SeasonRow, name: string) {
  const row = { ...pick(current, [...MATCH_RULES, ...FANTASY_RULES]), name, state: 'draft' } as const;
  const draft = found(await writing.db.insert(seasons).values(row).returning(), 'season');
  await recordChange(writing, draft.id, undefined, draft);
  return draft;
}

/** Takes a draft that has been emptied of its clubs. */
export async function deleteDraft(writing: LeagueWriting, draft: SeasonRow) {
  await writing.db.delete(seasons).where(eq(seasons.id, draft.id));
  await recordChange(writing, draft.id, draft);
}

declare module '../writing' {
  interface FollowedChanges {
    seasonOpened: SeasonRow;
  }
}

export async function replaceCurrent(writing: LeagueWriting, current: SeasonRow, draft: SeasonRow) {
  await changeSeason(writing, current, { state: 'closed', amendedAt: new Date().toISOString() });
  await writing.followUp('programme', { seasonId: current.id });
  const opened = await changeSeason(writing, draft, { state: 'current' });
  await writing.followUp('seasonOpened', opened);
  return opened;
}
