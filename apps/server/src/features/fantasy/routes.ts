import type { Member } from '@floodlit/league/accounts';
import { fantasyRoutes, openWeekFor } from '@floodlit/league/fantasy';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../platform/http/refusal';
import type { SeasonRow } from '../../records/seasons/tables';
import { cacheFantasy } from './caching';
import { updateOpenDeadlines } from './deadlines';
import { manageFirstTeam, manageTeam } from './managing';
import { profileOf, readMarket } from './market';
import { outlookOf } from './outlook';
import { deadlineOf, describeTeam, transfersOf } from './ownTeam';
import type { Game } from './players';
import { indexOfOwner } from './ranking';
import { reviewOf } from './review';
import { pageOf, scoredSquad, seasonOf } from './standings';
import { summaryOf } from './summary';
import { fantasyTeams } from './tables';
import { ownedBy, readTeams, type Team } from './teams';

const openWeekIn = ({ state }: SeasonRow, { programme }: Game, team?: Team) =>
  state === 'closed' ? undefined : openWeekFor(team, programme.weeks, Date.now());

export async function serveFantasy(context: Context) {
  const { db, serve, serveBySeason, seasonSeenBy, writeAs, writeInTurn } = context;
  const { gameOf, gameAndTeamsOf, scoresIn, bannedIn, tableIn } = cacheFantasy(context);
  await writeInTurn(null, updateOpenDeadlines);

  const ownTeam = async (seasonId: string, memberId: string) =>
    (await readTeams(db, ownedBy(seasonId, memberId)))[0];

  async function rankedTeam(member: Member, id: string) {
    const stored = db.select({ seasonId: fantasyTeams.seasonId }).from(fantasyTeams);
    const { seasonId } = found(await stored.where(eq(fantasyTeams.id, id)), 'team');
    const scores = await scoresIn(await seasonSeenBy(member, seasonId));
    const places = scores.overall().filter(({ tally }) => tally.team.id === id);
    return { scores, place: found(places, 'team'), seasonId };
  }

  serveBySeason(fantasyRoutes.market, async (season) => readMarket(db, ...(await gameAndTeamsOf(season))));

  serve(fantasyRoutes.player, async ({ member, params, query }) =>
    profileOf(...(await gameAndTeamsOf(await seasonSeenBy(member, query.season))), params.id),
  );

  serve(fantasyRoutes.outlook, async ({ member, query }) => {
    const season = await seasonSeenBy(member, query.season);
    const [game, banned, table] = await Promise.all([gameOf(season), bannedIn(season), tableIn(season)]);
    return outlookOf(game, query.week ?? openWeekIn(season, game)?.week ?? null, banned, table);
  });

  // Every phone asks for this, so it is answered from memory alone.
  serve(fantasyRoutes.summary, async ({ member }) => {
    const season = await seasonSeenBy(member);
    const [scores, banned] = await Promise.all([scoresIn(season), bannedIn(season)]);
    const places = scores.overall();
    const place = places[indexOfOwner(places, member.id)];
    const open = openWeekIn(season, scores.game, place?.tally.team);
    return {
      team: place ? summaryOf(scores, place, open?.week ?? null, banned) : null,
      deadline: open ? deadlineOf(open) : null,
      weeksLeft: scores.game.programme.weeks.length - scores.locked.length,
    };
  });

  serve(fantasyRoutes.mine, async ({ member, query }) => {
    const season = await seasonSeenBy(member, query.season);
    const [team, game] = await Promise.all([ownTeam(season.id, member.id), gameOf(season)]);
    const open = openWeekIn(season, game, team);
    return {
      team: team ? describeTeam(team, open, game.prices.priceOf) : null,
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
    pageOf(await scoresIn(await seasonSeenBy(member, query.season)), query, member.id),
  );

  serve(fantasyRoutes.review, async ({ member, params, query }) => {
    const season = await seasonSeenBy(member, query.season);
    return reviewOf(await scoresIn(season), params.week, season.squadSize);
  });

  serve(fantasyRoutes.season, async ({ member, params }) => {
    const { scores, place, seasonId } = await rankedTeam(member, params.id);
    return { ...seasonOf(scores, place), seasonId };
  });

  serve(fantasyRoutes.week, async ({ member, params }) => {
    const { scores, place } = await rankedTeam(member, params.id);
    return { squad: scoredSquad(scores, place.tally.team, params.week) };
  });
}
