import type { Member } from '@floodlit/league/accounts';
import { fantasyRoutes, openWeekFor, weekScores } from '@floodlit/league/fantasy';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { readTogether } from '../../platform/database/store';
import { found } from '../../platform/http/refusal';
import { cacheFantasy } from './caching';
import { updateOpenDeadlines } from './deadlines';
import { manageFirstTeam, manageTeam } from './managing';
import { profileOf, readMarket } from './market';
import { deadlineOf, describeTeam, transfersOf } from './ownTeam';
import { pageOf, scoredSquad } from './standings';
import { fantasyTeams } from './tables';
import { ownedBy, readTeams } from './teams';

export async function serveFantasy(context: Context) {
  const { db, serve, serveBySeason, seasonSeenBy, writeAs, writeInTurn } = context;
  const { gameOf, gameAndTeamsOf, standingsIn } = cacheFantasy(context);
  await writeInTurn(null, updateOpenDeadlines);

  const ownTeam = async (seasonId: string, memberId: string) =>
    (await readTogether(db, (moment) => readTeams(moment, ownedBy(seasonId, memberId))))[0];

  async function rankedTeam(member: Member, id: string) {
    const stored = db.select({ seasonId: fantasyTeams.seasonId }).from(fantasyTeams);
    const { seasonId } = found(await stored.where(eq(fantasyTeams.id, id)), 'team');
    const standings = await standingsIn(await seasonSeenBy(member, seasonId));
    const places = standings.ranked.filter(({ team }) => team.id === id);
    return { ...standings, ...found(places, 'team'), seasonId };
  }

  serveBySeason(fantasyRoutes.market, async (season) => readMarket(db, ...(await gameAndTeamsOf(season))));

  serveBySeason(fantasyRoutes.player, async (season, { params }) =>
    profileOf(...(await gameAndTeamsOf(season)), params.id),
  );

  serve(fantasyRoutes.mine, async ({ member, query }) => {
    const season = await seasonSeenBy(member, query.season);
    const [team, { programme, prices }] = await Promise.all([ownTeam(season.id, member.id), gameOf(season)]);
    const open = season.state === 'closed' ? undefined : openWeekFor(team, programme.weeks, Date.now());
    return {
      team: team ? describeTeam(team, open, prices.priceOf) : null,
      deadline: open ? deadlineOf(open) : null,
    };
  });

  for (const route of [fantasyRoutes.enter, fantasyRoutes.change]) {
    serve(route, async ({ member, body }) => {
      const season = await seasonSeenBy(member);
      const [request, game] = [{ seasonId: season.id, member, body }, await gameOf(season)];
      return season.firstPickAt
        ? writeAs(member, (writing) => manageTeam(writing, request, game))
        : writeInTurn(member, (writing) => manageFirstTeam(writing, request, game));
    });
  }

  serve(fantasyRoutes.transfers, async ({ member, query }) => {
    const team = await ownTeam((await seasonSeenBy(member, query.season)).id, member.id);
    return { transfers: team ? transfersOf(team) : [] };
  });

  serve(fantasyRoutes.standings, async ({ member, query }) =>
    pageOf(await standingsIn(await seasonSeenBy(member, query.season)), query.page, member.id),
  );

  serve(fantasyRoutes.season, async ({ member, params }) => {
    const { team, row, locked, ranked, seasonId } = await rankedTeam(member, params.id);
    return { ...row, seasonId, managers: ranked.length, weeks: weekScores(team, locked) };
  });

  serve(fantasyRoutes.week, async ({ member, params }) => {
    const { game, team, locked } = await rankedTeam(member, params.id);
    const asked = locked.filter(({ week }) => week === params.week);
    return { squad: scoredSquad(game, team, found(asked, 'locked week')) };
  });
}
