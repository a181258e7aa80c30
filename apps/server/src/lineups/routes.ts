import { matchRoutes } from '@floodlit/league/matches';
import { members } from '../accounts/tables';
import { readPlayers } from '../clubs/players';
import type { Context } from '../context';
import { isAmong } from '../database/columns';
import { readMatch } from '../matches/reading';
import { namedPlayerIds, readLineups, readSubstitutions } from './reading';

export function serveLineups({ serveShared, db }: Context) {
  serveShared(matchRoutes.lineups, async ({ params: { id } }) => {
    const lineups = await readLineups(db, await readMatch(db, id));
    const substitutions = await readSubstitutions(db, lineups);
    const players = await readPlayers(db, isAmong(members.id, namedPlayerIds(lineups, substitutions)));
    return { lineups, substitutions, players };
  });
}
