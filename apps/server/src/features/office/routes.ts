import { officeRoutes } from '@floodlit/league/office';
import { members } from '../../records/members/tables';
import { byName } from '../../records/members/players';
import type { Context } from '../../context';
import { readRules } from '../../records/seasons/reading';
import { keepPastSeasonsClosed, saveRules, startSeason } from '../../records/seasons/editing';
import { saveClub } from '../../records/clubs/editing';
import { saveMember } from './members';
import { writeInTurn } from './turns';

export function serveOffice({ serve, serveShared, db, changes, onMatchChange }: Context) {
  serveShared(officeRoutes.members, async () => ({
    members: (await db.select().from(members).orderBy(members.id)).sort(byName),
  }));

  serve(officeRoutes.saveMember, ({ params, body }) =>
    writeInTurn(changes, (writing) => saveMember(writing, params.id, body)),
  );

  serve(officeRoutes.saveClub, ({ params, body }) =>
    writeInTurn(changes, (writing) => saveClub(writing, params.id, body)),
  );

  serve(officeRoutes.rules, () => readRules(db));

  serve(officeRoutes.saveRules, ({ body }) => writeInTurn(changes, (writing) => saveRules(writing, body)));

  serve(officeRoutes.startSeason, ({ body }) =>
    writeInTurn(changes, (writing) => startSeason(writing, body.season)),
  );

  onMatchChange(keepPastSeasonsClosed);
}
