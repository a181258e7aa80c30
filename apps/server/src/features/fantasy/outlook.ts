import type { Outlook } from '@floodlit/league/fantasy';
import { opponentOf } from '@floodlit/league/matches';
import { difficultyOf, type TableRow } from '@floodlit/league/table';
import { uniq } from 'es-toolkit';
import { readTogether, type Database } from '../../platform/database/store';
import { readBans } from '../../records/bans/reading';
import type { Game } from './players';

/** By match id, the players who are banned from it. */
export type Banned = Map<string, string[]>;

export async function readBanned(db: Database): Promise<Banned> {
  const banned: Banned = new Map();
  for (const { memberId, matchIds } of await readTogether(db, (moment) => readBans(moment))) {
    for (const id of matchIds) banned.set(id, [...(banned.get(id) ?? []), memberId]);
  }
  return banned;
}

/** Without the table, every opponent is of middling difficulty. */
export function outlookOf(
  { programme }: Game,
  week: number | null,
  banned: Banned,
  table: TableRow[] = [],
): Outlook {
  const matches = week === null ? [] : programme.matchesIn(week).map(({ match }) => match);
  // A match that was awarded ahead of its day will earn nobody a point.
  const playable = matches.filter(({ status, actualKickoff }) => status === 'scheduled' || actualKickoff);
  const opponents: Outlook['opponents'] = {};
  for (const match of playable) {
    for (const clubId of [match.homeId, match.awayId]) {
      const opponentId = opponentOf(match, clubId);
      (opponents[clubId] ??= []).push({
        matchId: match.id,
        opponentId,
        difficulty: difficultyOf(table, opponentId),
      });
    }
  }
  return { week, opponents, bannedIds: uniq(playable.flatMap(({ id }) => banned.get(id) ?? [])) };
}
