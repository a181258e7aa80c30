import { fantasyRoutes } from '@floodlit/league/fantasy';
import type { Context } from '../../context';
import { readTogether } from '../../platform/database/store';
import { found } from '../../platform/http/refusal';
import { keepLocksThrough } from './locks';
import { manageTeam, ownedBy } from './managing';
import { deadlineFor, describeTeam, transfersOf } from './ownTeam';
import { marketOf, profileOf } from './players';
import { followPrices } from './prices';
import { followScores } from './scores';
import { followStandings, pageOf } from './standings';
import { followTeams, readTeams } from './teams';
import { fieldedIn, weeksPlayed } from './weeks';

export function serveFantasy(context: Context) {
  const { serve, serveShared, derive, write, db, onMatchChange } = context;
  const prices = followPrices(context);
  const scores = followScores(context, prices);
  const teams = followTeams(context);
  const standings = followStandings(context, { prices, scores, teams });
  const keptMarket = derive<ReturnType<typeof marketOf>>(fantasyRoutes.market.follows, 1);
  const market = () => keptMarket('', async () => marketOf(await prices(), await teams()));

  const teamOf = async (memberId: string) =>
    (await readTogether(db, (moment) => readTeams(moment, ownedBy(memberId))))[0];

  async function rankedTeam(id: string) {
    const { ranked, locked } = await standings();
    return {
      ...found(
        ranked.filter(({ team }) => team.id === id),
        'team',
      ),
      locked,
      managers: ranked.length,
    };
  }

  onMatchChange(keepLocksThrough);

  serveShared(fantasyRoutes.market, async () => ({ players: await market() }));

  serveShared(fantasyRoutes.player, async ({ params }) => {
    const listed = (await market()).filter(({ memberId }) => memberId === params.id);
    return profileOf(found(listed, 'player'), await scores());
  });

  serve(fantasyRoutes.mine, async ({ member }) => {
    const [team, { rounds }, { priceOf }] = await Promise.all([teamOf(member.id), scores(), prices()]);
    const now = Date.now();
    return {
      team: team ? describeTeam(team, rounds, now, priceOf) : null,
      deadline: deadlineFor(team, rounds, now),
    };
  });

  for (const route of [fantasyRoutes.enter, fantasyRoutes.change]) {
    serve(route, async ({ member, body }) => {
      const today = await prices();
      return write((writing) => manageTeam(writing, member, body, today));
    });
  }

  serve(fantasyRoutes.transfers, async ({ member }) => {
    const [team, { rounds }] = await Promise.all([teamOf(member.id), scores()]);
    return { transfers: team ? transfersOf(team, rounds) : [] };
  });

  serve(fantasyRoutes.standings, async ({ member, query }) =>
    pageOf(await standings(), query.page, member.id),
  );

  serve(fantasyRoutes.season, async ({ params }) => {
    const { team, row, locked, managers } = await rankedTeam(params.id);
    return { ...row, managers, weeks: weeksPlayed(team, locked, await scores()) };
  });

  serve(fantasyRoutes.week, async ({ params }) => {
    const { team, locked } = await rankedTeam(params.id);
    const round = found(
      locked.filter(({ week }) => week === params.week),
      'locked week',
    );
    return { squad: fieldedIn(team, round, await prices(), await scores()) };
  });
}
