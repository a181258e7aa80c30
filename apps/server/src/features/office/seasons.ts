import { isInPlay, isOutstanding, isProvisional } from '@floodlit/league/matches';
import type { RulesEntry, SeasonEntry } from '@floodlit/league/office';
import { delaysFor } from '@floodlit/league/schedule';
import { and, eq, isNull } from 'drizzle-orm';
import { conflict } from '../../platform/http/refusal';
import { calledOff, moved, saveFixtures } from '../../records/matches/fixtures';
import { lockMatches, UNSIGNED } from '../../records/matches/reading';
import { restampMatches } from '../../records/matches/revs';
import { matches } from '../../records/matches/tables';
import { lockMembers, readMembers } from '../../records/members/reading';
import { replaceCurrent, saveRules } from '../../records/seasons/editing';
import { readOpenSeasons, readSeason } from '../../records/seasons/reading';
import type { SeasonRow } from '../../records/seasons/tables';
import type { LeagueWriting } from '../../records/writing';
import { prepareDraft } from './drafts';

const SEASON_ENDED = { kind: 'cancelled', reason: 'The season ended' } as const;

async function makeRoomForLongerHalves(writing: LeagueWriting, season: SeasonRow) {
  const programme = await lockMatches(writing.db, eq(matches.seasonId, season.id));
  const edits = delaysFor(programme, season.periodMinutes).map(({ match, scheduledKickoff }) => ({
    before: match,
    patch: moved(match, { scheduledKickoff }),
  }));
  await saveFixtures(writing, season, { edits });
}

export async function changeRules(writing: LeagueWriting, before: SeasonRow, entry: RulesEntry) {
  // Every match carries its season's name and the length of its halves.
  if (entry.season !== before.name || entry.periodMinutes !== before.periodMinutes) {
    await restampMatches(writing);
    await writing.db
      .update(matches)
      .set({ periodMinutes: entry.periodMinutes })
      .where(and(eq(matches.seasonId, before.id), isNull(matches.actualKickoff)));
  }
  if (entry.periodMinutes > before.periodMinutes)
    await makeRoomForLongerHalves(writing, { ...before, periodMinutes: entry.periodMinutes });
  return saveRules(writing, before, entry);
}

/** Closes the current season, cancelling its unplayed matches, and makes the draft current. */
export async function openDraft(writing: LeagueWriting, draft: SeasonRow) {
  const { db } = writing;
  const current = await readSeason(db);
  const before = await readMembers(db, current.id);
  await lockMembers(
    db,
    before.map(({ id }) => id),
  );
  // This also holds off a kick-off until the new season is in place.
  await restampMatches(writing);
  const programme = await lockMatches(db, and(eq(matches.seasonId, current.id), UNSIGNED));
  if (programme.some(isInPlay)) throw conflict('season_unfinished', 'A match is in play. End it first.');
  const open = programme.find(isProvisional);
  if (open) {
    throw conflict(
      'season_unfinished',
      `A result of week ${open.week} is unsigned or disputed. Settle every result first.`,
    );
  }
  const edits = programme
    .filter(isOutstanding)
    .map((match) => ({ before: match, patch: calledOff(match, SEASON_ENDED) }));
  await saveFixtures(writing, current, { edits });

  const opened = await replaceCurrent(writing, current, draft);
  const after = await readMembers(db, draft.id);
  await writing.followUp(
    'members',
    after.map((member, index) => ({ before: before[index], after: member })),
  );
  return opened;
}

/** A repeat finds its season by name, and changes nothing. */
export async function startSeason(writing: LeagueWriting, entry: SeasonEntry) {
  const current = await readSeason(writing.db);
  if (current.name === entry.season && !entry.draft) return current;
  const known = (await readOpenSeasons(writing.db)).find(({ state }) => state === 'draft');
  if (known && entry.draft && known.name === entry.season) return known;
  if (known)
    throw conflict('draft_exists', `The season ${known.name} is being prepared. Open or discard it first.`);
  const draft = await prepareDraft(writing, current, entry);
  return entry.draft ? draft : openDraft(writing, draft);
}
