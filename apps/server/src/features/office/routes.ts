import { permissionsOf, type Member } from '@floodlit/league/accounts';
import { historyRoutes, officeRoutes } from '@floodlit/league/office';
import { seasonRoutes } from '@floodlit/league/seasons';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { byName } from '../../platform/database/sorting';
import type { PreparedAnswer } from '../../platform/http/prepared';
import { prepareFor } from '../../platform/http/routing';
import { deleteAdjustment, saveAdjustment } from '../../records/clubs/adjustments';
import { readClubs } from '../../records/clubs/reading';
import { seasonClubs } from '../../records/clubs/tables';
import { editMember } from '../../records/members/editing';
import { readMembers } from '../../records/members/reading';
import { readOpenSeason, readSeason, rulesOf } from '../../records/seasons/reading';
import type { SeasonRow } from '../../records/seasons/tables';
import type { LeagueWriting } from '../../records/writing';
import { changeMembers } from './bulkChanges';
import { removeClubs, saveClub } from './clubs';
import { changeReturning, discardDraft, readDraft } from './drafts';
import { readHistory } from './history';
import { changeRules, openDraft, startSeason } from './seasons';
import { setWithdrawal } from '../../records/matches/withdrawals';

const done = () => ({ ok: true }) as const;

/** Room for the ids of 10,000 members, as many as can be imported. */
const LISTS_MEMBERS = { bodyLimit: 512 * 1024 };

const withRules = (season: SeasonRow) => ({ ...season, ...rulesOf(season) });

export function serveOffice(context: Context) {
  const { serve, serveShared, servePrepared, derive, db, writeInTurn, seasonsSeenBy, seasonSeenBy } = context;
  const inSeason = <Result>(
    { member, query }: { member: Member; query: { season?: string } },
    work: (writing: LeagueWriting, season: SeasonRow) => Promise<Result>,
  ) => writeInTurn(member, async (writing) => work(writing, await readOpenSeason(writing.db, query.season)));

  serveShared(officeRoutes.members, async ({ query }) => ({
    members: (await readMembers(db, (await readSeason(db, query.season)).id)).sort(byName),
  }));

  serve(officeRoutes.saveMember, ({ member, params, query, body }) =>
    writeInTurn(member, (writing) => editMember(writing, { ...body, ...params }, query.season)),
  );

  serve(
    officeRoutes.changeMembers,
    (call) => inSeason(call, (...open) => changeMembers(...open, call.body)).then(done),
    LISTS_MEMBERS,
  );

  serve(officeRoutes.setGrants, ({ member, params, body: { seen, ...grants } }) =>
    writeInTurn(member, (writing) => editMember(writing, { ...params, grants, seen })),
  );

  serve(officeRoutes.saveClub, (call) =>
    inSeason(call, (...open) => saveClub(...open, call.params.id, call.body)),
  );

  serve(officeRoutes.deleteClub, (call) =>
    inSeason(call, async (writing, season) => {
      const clubs = await readClubs(writing.db, season.id, eq(seasonClubs.clubId, call.params.id));
      await removeClubs(writing, season, clubs);
    }).then(done),
  );

  serve(officeRoutes.withdrawClub, ({ body: { results, seen }, ...call }) =>
    inSeason(call, (...open) => setWithdrawal(...open, call.params.id, { withdrawal: results, seen })),
  );

  serve(officeRoutes.undoWithdrawal, (call) =>
    inSeason(call, (...open) => setWithdrawal(...open, call.params.id, { withdrawal: null })),
  );

  serve(officeRoutes.saveAdjustment, ({ member, params, query, body }) =>
    writeInTurn(member, (writing) => saveAdjustment(writing, params.id, body, query.season)),
  );

  serve(officeRoutes.deleteAdjustment, ({ member, params }) =>
    writeInTurn(member, (writing) => deleteAdjustment(writing, params.id)).then(done),
  );

  const seasonLists = derive<PreparedAnswer>(seasonRoutes.list.follows);
  servePrepared(seasonRoutes.list, ({ member }) =>
    seasonLists(permissionsOf(member).runLeague ? 'admin' : 'member', async () =>
      prepareFor(seasonRoutes.list, { seasons: await seasonsSeenBy(member) }),
    ),
  );

  serve(officeRoutes.rules, async ({ member, query }) => rulesOf(await seasonSeenBy(member, query.season)));

  serve(officeRoutes.saveRules, (call) =>
    inSeason(call, (...open) => changeRules(...open, call.body)).then(rulesOf),
  );

  serve(
    officeRoutes.startSeason,
    ({ member, body }) => writeInTurn(member, (writing) => startSeason(writing, body)).then(withRules),
    LISTS_MEMBERS,
  );

  serve(
    officeRoutes.setReturning,
    ({ member, params, body }) =>
      writeInTurn(member, async (writing) =>
        changeReturning(writing, await readDraft(writing.db, params.id), body),
      ).then(done),
    LISTS_MEMBERS,
  );

  serve(officeRoutes.openSeason, ({ member, params }) =>
    inSeason({ member, query: { season: params.id } }, async (writing, season) =>
      withRules(season.state === 'draft' ? await openDraft(writing, season) : season),
    ),
  );

  serve(officeRoutes.discardDraft, ({ member, params }) =>
    writeInTurn(member, async (writing) =>
      discardDraft(writing, await readDraft(writing.db, params.id)),
    ).then(done),
  );

  serve(historyRoutes.list, ({ query }) => readHistory(db, query));
}
