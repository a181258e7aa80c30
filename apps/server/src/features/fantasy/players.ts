import type { Player } from '@floodlit/league/accounts';
import {
  fromTenths,
  outingsOf,
  ownedSquad,
  totalPoints,
  type FantasyPlayer,
  type Outing,
} from '@floodlit/league/fantasy';
import { kickoffOf, opponentOf } from '@floodlit/league/matches';
import { RATED_WEEKS, resultFor } from '@floodlit/league/table';
import { partition } from 'es-toolkit';
import type { Prices } from './prices';
import type { Scores } from './scores';
import type { Team } from './teams';

export function marketOf({ forSale, valuations }: Prices, teams: Team[]) {
  const owners = new Map<string, number>();
  for (const team of teams) {
    for (const id of ownedSquad(team)?.players ?? []) owners.set(id, (owners.get(id) ?? 0) + 1);
  }
  const list = ({ id, name, clubId, position }: Player) => {
    const { startingTenths = 0, tenths = 0, form = 0 } = valuations.get(id) ?? {};
    const selectedPct = Math.round((1000 * (owners.get(id) ?? 0)) / Math.max(teams.length, 1)) / 10;
    const prices = { price: fromTenths(tenths), startingPrice: fromTenths(startingTenths) };
    return { memberId: id, name, clubId, position, form, selectedPct, ...prices };
  };
  return [...forSale.values()].map(list);
}

/** A player's matches in a programme, played and to come. */
export const outingsIn = (player: { id: string; clubId: string | null }, programme: Scores['programme']) =>
  outingsOf(player, programme).map(({ played: { match, week }, clubId, lines, points }): Outing => {
    const { scored, conceded } = resultFor(match, clubId);
    const fixture = { matchId: match.id, kickoff: kickoffOf(match), opponentId: opponentOf(match, clubId) };
    return { ...fixture, week, status: match.status, scored, conceded, lines, points };
  });

export function profileOf<Listed extends FantasyPlayer>(player: Listed, scores: Scores) {
  const outings = outingsIn({ id: player.memberId, clubId: player.clubId }, scores.programme);
  const [coming, played] = partition(outings, ({ status }) => status === 'scheduled');
  return { ...player, points: totalPoints(played), played, fixtures: coming.slice(0, RATED_WEEKS) };
}
