import {
  clubIdIn,
  fromTenths,
  openWeek,
  ownedSquad,
  totalPoints,
  type FantasyPlayer,
  type PlayerMatch,
} from '@floodlit/league/fantasy';
import { isNotPlayed, kickoffOf, opponentOf } from '@floodlit/league/matches';
import { RATED_WEEKS, resultFor } from '@floodlit/league/table';
import { partition } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { notFound } from '../../platform/http/refusal';
import { members } from '../../records/members/tables';
import type { Game, SeasonPlayer } from './players';
import type { Team } from './teams';

// Keyed by object: after a result the list of teams is the same one, and after a transfer so is every other team.
const ownersCounted = new WeakMap<Team[], Map<string, number>>();
const picksChecked = new WeakMap<Team, { players: Game['players']; clublessIds: string[] }>();

/** By player id, how many teams own each. */
function countOwners(teams: Team[]) {
  const counted = ownersCounted.get(teams);
  if (counted) return counted;
  const owners = new Map<string, number>();
  for (const team of teams)
    for (const id of ownedSquad(team)?.players ?? []) owners.set(id, (owners.get(id) ?? 0) + 1);
  ownersCounted.set(teams, owners);
  return owners;
}

/** Everyone whom a team has ever picked and who is in none of the season's squads. */
function clublessIdsOf(team: Team, { players }: Game) {
  const checked = picksChecked.get(team);
  if (checked?.players === players) return checked.clublessIds;
  const traded = team.transfers.flatMap(({ inId, outId }) => [inId, outId]);
  const clublessIds = [...(team.squads[0]?.players ?? []), ...traded].filter((id) => !players.has(id));
  picksChecked.set(team, { players, clublessIds });
  return clublessIds;
}

function listingsAmong(teams: Team[], { prices }: Game) {
  const owners = countOwners(teams);
  return (player: SeasonPlayer): FantasyPlayer => {
    const { id, name, distinctName, clubId, position, hasLeft } = player;
    const { tenths, ...valuation } = prices.valuationOf(id);
    const selectedPct = Math.round((1000 * (owners.get(id) ?? 0)) / Math.max(teams.length, 1)) / 10;
    const price = fromTenths(tenths);
    return { memberId: id, name, distinctName, clubId, position, hasLeft, price, selectedPct, ...valuation };
  };
}

async function readClubless(db: Database, game: Game, teams: Team[]) {
  const ids = teams.flatMap((team) => clublessIdsOf(team, game));
  if (ids.length === 0) return [];
  const { id: memberId, name } = members;
  return db.select({ memberId, name }).from(members).where(isAmong(memberId, ids)).orderBy(memberId);
}

export async function readMarket(db: Database, game: Game, teams: Team[]) {
  const listed = [...game.players.values()].map(listingsAmong(teams, game));
  const [players, leavers] = partition(listed, ({ hasLeft }) => !hasLeft);
  return { players, leavers, clubless: await readClubless(db, game, teams) };
}

/** A player's matches, played and to come, in one week or the whole season. */
export function playerMatches({ players, programme }: Game, id: string, week?: number) {
  const player = players.get(id) ?? { id, registrations: [] };
  const searched = week === undefined ? programme.matches : programme.matchesIn(week);
  return searched.flatMap((played): PlayerMatch[] => {
    const clubId = clubIdIn(played, player);
    if (!clubId) return [];
    const { match } = played;
    if (isNotPlayed(match, Date.now())) return [];
    const { lines = [], points = 0 } = played.players.get(id) ?? {};
    const { scored, conceded } = resultFor(match, clubId);
    const fixture = { matchId: match.id, kickoff: kickoffOf(match), opponentId: opponentOf(match, clubId) };
    const result = { status: match.status, scored, conceded, lines, points };
    return [{ ...fixture, ...result, week: programme.scoringWeekOf(match) }];
  });
}

export function profileOf(game: Game, teams: Team[], id: string) {
  const player = game.players.get(id);
  if (!player) throw notFound('player');
  const [coming, played] = partition(playerMatches(game, id), ({ status }) => status === 'scheduled');
  // Someone who buys the player now scores from the open week on.
  const fromWeek = openWeek(game.programme.weeks, Date.now())?.week ?? Infinity;
  return {
    ...listingsAmong(teams, game)(player),
    startingPrice: fromTenths(player.startingTenths),
    points: totalPoints(played),
    played,
    fixtures: coming.filter(({ week }) => week !== null && week >= fromWeek).slice(0, RATED_WEEKS),
  };
}
