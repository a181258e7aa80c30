import { tableOf, tableRoutes } from '@floodlit/league/table';
import type { Context } from '../../context';
import type { Versioned } from '../../platform/database/versioned';
import { readAdjustments } from '../../records/clubs/adjustments';
import { readClubs } from '../../records/clubs/reading';
import { readRegistrations } from '../../records/members/players';
import type { SeasonRow } from '../../records/seasons/tables';
import { readWeeks } from './deadlines';
import { readBanned } from './outlook';
import { playersOf, pricesOf, type Game } from './players';
import { programmeOf } from './programme';
import { scoresOf, type Scores } from './scores';
import { readSeasonTeams, type Team } from './teams';

/**
 * What the fantasy reads keep in memory for each season. A match or team that hasn't changed stays the same
 * object, so each step redoes only what has. None may be called inside a transaction.
 */
export function cacheFantasy({ db, keepBySeason, seasonMatches }: Context) {
  const playersIn = keepBySeason(['members', 'rules'], async (season) =>
    playersOf(season, await readRegistrations(db, season.id)),
  );

  const gameOf = keepBySeason<Game>(
    ['members', 'rules', 'table', 'fixtures', 'lineups'],
    async (season, outdated) => {
      const [players, weeks, matches] = await Promise.all([
        playersIn(season),
        readWeeks(db, season.id),
        seasonMatches(season),
      ]);
      const programme = programmeOf(weeks, matches, season.scoring, outdated?.programme);
      return { players, programme, prices: pricesOf(players, programme.matches, outdated) };
    },
  );

  const teamsOf = keepBySeason<Versioned<Team>[]>(['fantasy', 'members'], (season, outdated) =>
    readSeasonTeams(db, season.id, outdated),
  );

  const gameAndTeamsOf = (season: SeasonRow) => Promise.all([gameOf(season), teamsOf(season)]);

  // It follows no topic, since none announces a deadline: `scoresOf` sees for itself what has changed.
  const lastScores = keepBySeason<{ scores?: Promise<Scores> }>([], async () => ({}));

  async function scoresIn(season: SeasonRow) {
    const [[game, teams], last] = await Promise.all([gameAndTeamsOf(season), lastScores(season)]);
    // Each waits for the one before, so that readers who come together share the work.
    const before = Promise.resolve(last.scores).catch(() => undefined);
    return (last.scores = before.then((outdated) => scoresOf(game, teams, Date.now(), outdated)));
  }

  // Which matches a ban covers changes with no goal or result.
  const bannedIn = keepBySeason(['bans', 'members', 'lineups'], () => readBanned(db));

  const tableIn = keepBySeason(tableRoutes.table.follows, async (season) => {
    const [clubs, played, adjustments] = await Promise.all([
      readClubs(db, season.id),
      seasonMatches(season),
      readAdjustments(db, season.id),
    ]);
    const matches = played.map(({ match }) => match);
    return tableOf(clubs, matches, adjustments);
  });

  return { gameOf, gameAndTeamsOf, scoresIn, bannedIn, tableIn };
}
