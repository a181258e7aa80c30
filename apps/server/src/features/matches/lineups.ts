import { matchRoutes } from '@floodlit/league/matches';
import { members } from '../../records/members/tables';
import { readPlayers } from '../../records/members/players';
import type { Context } from '../../context';
import { isAmong } from '../../platform/database/columns';
import { readMatch } from '../../records/matches/reading';
import { namedPlayerIds, readLineups, readSubstitutions } from '../../records/matches/lineups';

export function serveLineups({ serveShared, db }: Context) {
  serveShared(matchRoutes.lineups, async ({ params: { id } }) => {
    const lineups = await readLineups(db, await readMatch(db, id));
    const substitutions = await readSubstitutions(db, lineups);
    const players = await readPlayers(db, isAmong(members.id, namedPlayerIds(lineups, substitutions)));
    return { lineups, substitutions, players };
  });
}
