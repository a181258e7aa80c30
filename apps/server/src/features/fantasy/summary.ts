import { doubtOf, squadIn, transfersIn, weekScores, type TeamSummary } from '@floodlit/league/fantasy';
import { sumBy } from 'es-toolkit';
import { outlookOf, type Banned } from './outlook';
import type { Game } from './players';
import { rowOf, type Place } from './ranking';
import type { Scores } from './scores';
import type { Team } from './teams';

// All that the game knows of someone whose club was deleted.
const CLUBLESS = { name: 'A former player', distinctName: undefined, clubId: '', hasLeft: true };

/** The players who may score nothing for a team in a week, the captain first. */
function doubtsAbout(team: Team, game: Game, week: number, banned: Banned): TeamSummary['doubts'] {
  const [squad, outlook] = [squadIn(team, week), outlookOf(game, week, banned)];
  const doubts = (squad?.players ?? []).flatMap((memberId) => {
    const { name, distinctName, clubId, hasLeft } = game.players.get(memberId) ?? CLUBLESS;
    const { recent } = game.prices.valuationOf(memberId);
    const doubt = doubtOf({ memberId, clubId, hasLeft, recent }, outlook);
    return doubt ? { memberId, name, distinctName, doubt, isCaptain: memberId === squad?.captainId } : [];
  });
  return doubts.sort((a, b) => Number(b.isCaptain) - Number(a.isCaptain));
}

/** `week` is the one that the team's changes count in, unless the last has locked. */
export function summaryOf(
  { game, tallies, locked }: Scores,
  place: Place,
  week: number | null,
  banned: Banned,
): TeamSummary {
  const { team } = place.tally;
  return {
    ...rowOf(place),
    week,
    version: team.version,
    managers: tallies.length,
    latest: weekScores(team, locked.slice(-1))[0] ?? null,
    waitingCost: week === null ? 0 : sumBy(transfersIn(team, week), ({ cost }) => cost),
    doubts: week === null ? [] : doubtsAbout(team, game, week, banned),
  };
}
