import type { Topic } from '@floodlit/league/api';
import { fantasyRoutes, lockedWeeks } from '@floodlit/league/fantasy';
import type { Context } from '../../context';
import { isAmong } from '../../platform/database/columns';
import { readTogether } from '../../platform/database/store';
import { matches } from '../../records/matches/tables';
import { readRegistrations } from '../../records/members/players';
import type { SeasonRow } from '../../records/seasons/tables';
import { readWeeks } from './deadlines';
import { playersOf, pricesOf, type Game } from './players';
import { programmeOf, readMatchVersions, readScoredMatches, type ProgrammeMatch } from './programme';
import { earlierWeeksScorer, standingsOf, type Standings } from './standings';
import { fantasyTeams } from './tables';
import { readTeams, readTeamVersions, type Team } from './teams';
import { versionedCopy } from './versioned';

const SEASONS_KEPT = 4;

/** What the fantasy reads keep in memory for each season. None may be called inside a transaction. */
export function cacheFantasy({ db, deriveBySeason }: Context) {
  function kept<Value>(topics: Topic[], load: (season: SeasonRow) => Promise<Value>) {
    const cache = deriveBySeason<Value>(topics, SEASONS_KEPT);
    return (season: SeasonRow) => cache(season, '', load);
  }

  // These outlast a goal, a result or a transfer, so that only the match or team that changed is read again.
  const copies = kept(['rules'], async ({ scoring }) => ({
    scoring,
    updateMatches: versionedCopy<ProgrammeMatch>(),
    updateTeams: versionedCopy<Team>(),
    scoreEarlierWeeks: earlierWeeksScorer(),
  }));

  const seasonPlayers = kept(['members', 'rules'], async (season) =>
    playersOf(season, await readRegistrations(db, season.id)),
  );

  const gameOf = kept(['members', 'rules', 'table', 'fixtures', 'lineups'], async (season): Promise<Game> => {
    const [{ updateMatches, scoring }, players] = await Promise.all([copies(season), seasonPlayers(season)]);
    const programme = await readTogether(db, async (moment) => {
      const scored = await updateMatches(await readMatchVersions(moment, season.id), (ids) =>
        readScoredMatches(moment, scoring, isAmong(matches.id, ids)),
      );
      return programmeOf(await readWeeks(moment, season.id), scored);
    });
    return { players, programme, prices: pricesOf(players, programme.matches) };
  });

  const teamsOf = kept(['fantasy', 'members'], async (season) => {
    const { updateTeams } = await copies(season);
    return readTogether(db, async (moment) =>
      updateTeams(await readTeamVersions(moment, season.id), (ids) =>
        readTeams(moment, isAmong(fantasyTeams.id, ids)),
      ),
    );
  });

  const gameAndTeamsOf = (season: SeasonRow) => Promise.all([gameOf(season), teamsOf(season)]);

  const keptStandings = deriveBySeason<Standings>(fantasyRoutes.standings.follows, SEASONS_KEPT);

  async function standingsIn(season: SeasonRow) {
    const [{ programme }] = await gameAndTeamsOf(season);
    const now = Date.now();
    // Nothing announces that a deadline has passed, so the key counts them.
    return keptStandings(season, String(lockedWeeks(programme.weeks, now).length), async () =>
      standingsOf(...(await gameAndTeamsOf(season)), now, (await copies(season)).scoreEarlierWeeks),
    );
  }

  return { gameOf, gameAndTeamsOf, standingsIn };
}
