import type { ParsedInput } from '@floodlit/league/api';
import { involves, isToBePlayed, type Match } from '@floodlit/league/matches';
import type { scheduleRoutes } from '@floodlit/league/schedule';
import { pick } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { conflict, found, invalid, notFound } from '../../platform/http/refusal';
import { moved, saveFixtures } from '../../records/matches/fixtures';
import { lockById, lockMatches } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { readOpenSeason } from '../../records/seasons/reading';
import type { LeagueWriting } from '../../records/writing';

type SlotSwap = ParsedInput<typeof scheduleRoutes.swapSlots>['body'];

const lockFixture = async (db: Database, id: string) => found(await lockById(db, id), 'match');

const slotOf = (match: Match) => pick(match, ['scheduledKickoff', 'arena']);

export async function setHome(writing: LeagueWriting, id: string, homeId: string) {
  const before = await lockFixture(writing.db, id);
  const season = await readOpenSeason(writing.db, before.seasonId);
  if (!involves(before, homeId)) throw invalid("That club isn't playing in this match.");
  if (before.homeId === homeId) return before;
  if (before.status !== 'scheduled')
    throw conflict('wrong_status', 'Home and away can be swapped only before a match starts.');
  await saveFixtures(writing, season, { edits: [{ before, patch: { homeId, awayId: before.homeId } }] });
  return lockFixture(writing.db, id);
}

export async function swapSlots(writing: LeagueWriting, id: string, { otherId, ...wanted }: SlotSwap) {
  if (id === otherId) throw invalid('Choose another match to swap with.');
  const locked = await lockMatches(writing.db, isAmong(matches.id, [id, otherId]));
  const [match, other] = [id, otherId].map((each) => locked.find((row) => row.id === each));
  if (!match || !other) throw notFound('match');
  const season = await readOpenSeason(writing.db, match.seasonId);
  if (other.seasonId !== season.id) throw invalid('Both matches must be in the same season.');

  const hasWantedSlot = ({ arena, scheduledKickoff }: Match) =>
    arena === wanted.arena && Date.parse(scheduledKickoff) === Date.parse(wanted.scheduledKickoff);
  if (hasWantedSlot(match)) return match;
  if (!isToBePlayed(match) || !isToBePlayed(other))
    throw conflict('wrong_status', "A match that has started or is called off can't swap its slot.");
  if (!hasWantedSlot(other))
    throw conflict('changed_meanwhile', 'The other match has been moved. Check its new slot, and try again.');

  const edits = [
    { before: match, patch: moved(match, slotOf(other)) },
    { before: other, patch: moved(other, slotOf(match)) },
  ];
  await saveFixtures(writing, season, { edits });
  return lockFixture(writing.db, id);
}
