import {
  countsIn,
  fromTenths,
  isFirstRound,
  openRound,
  ownedSquad,
  sellingTenths,
  squadIn,
  tradingIn,
  type Deadline,
  type FantasyTeam,
  type PriceOf,
  type Round,
  type Transfer,
} from '@floodlit/league/fantasy';
import { sum } from 'es-toolkit';
import { notFound } from '../../platform/http/refusal';
import type { Team } from './teams';

const CLOSED = { freeTransfers: 0, unlimitedTransfers: false };

export function deadlineFor(team: Team | undefined, rounds: Round[], now: number): Deadline | null {
  const round = openRound(rounds, now, team);
  if (!round) return null;
  return { week: round.week, at: Number.isFinite(round.at) ? new Date(round.at).toISOString() : null };
}

export function describeTeam(team: Team, rounds: Round[], now: number, priceOf: PriceOf): FantasyTeam {
  const { id, ownerId, name, version } = team;
  const round = openRound(rounds, now, team);
  const squad = round ? squadIn(team, round) : ownedSquad(team);
  if (!squad) throw notFound('squad');
  const { freeTransfers, unlimitedTransfers } = round ? tradingIn(team, round) : CLOSED;
  const selling = [...sellingTenths(squad, priceOf)];
  const chips = team.squads.flatMap(({ chip, week }) =>
    chip ? [{ chip, week: rounds.find((played) => countsIn(played, { week }))?.week ?? week }] : [],
  );
  return {
    ...{ id, ownerId, name, version, freeTransfers, unlimitedTransfers },
    week: round?.week ?? null,
    players: squad.players,
    captainId: squad.captainId,
    bank: fromTenths(squad.bankTenths),
    sellingPrices: Object.fromEntries(selling.map(([playerId, tenths]) => [playerId, fromTenths(tenths)])),
    value: fromTenths(sum(selling.map(([, tenths]) => tenths))),
    isFirstWeek: round !== undefined && isFirstRound(team, round),
    activeChip: round ? squad.chip : null,
    chipsUsed: chips.map(({ chip }) => chip),
    chipWeeks: Object.fromEntries(chips.map(({ chip, week }) => [chip, week])),
  };
}

export const transfersOf = (team: Team, rounds: Round[]): Transfer[] =>
  rounds
    .flatMap((round) =>
      tradingIn(team, round).deals.map(({ deal: { outId, inId, soldTenths, paidTenths }, cost }) => ({
        ...{ teamId: team.id, week: round.week, outId, inId, cost },
        soldFor: fromTenths(soldTenths),
        boughtFor: fromTenths(paidTenths),
      })),
    )
    .reverse();
