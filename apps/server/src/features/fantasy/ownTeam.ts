import {
  allowanceIn,
  fromTenths,
  isFirstWeek,
  ownedSquad,
  sellingTenths,
  squadIn,
  type Deadline,
  type FantasyTeam,
  type FantasyWeek,
  type PriceOf,
  type Transfer,
} from '@floodlit/league/fantasy';
import { pick, sum } from 'es-toolkit';
import { notFound } from '../../platform/http/refusal';
import type { Team } from './teams';

const CLOSED = { freeTransfers: 0, unlimitedTransfers: false };

export const deadlineOf = ({ week, deadline }: FantasyWeek): Deadline => ({
  week,
  at: Number.isFinite(deadline) ? new Date(deadline).toISOString() : null,
});

/** `open` is the week that the team's changes count in, unless the last has locked. */
export function describeTeam(team: Team, open: FantasyWeek | undefined, priceOf: PriceOf): FantasyTeam {
  const squad = open ? squadIn(team, open.week) : ownedSquad(team);
  if (!squad) throw notFound('squad');
  const selling = [...sellingTenths(squad, priceOf)];
  const chips = team.squads.flatMap(({ chip, week }) => (chip ? [{ chip, week }] : []));
  return {
    ...pick(team, ['id', 'ownerId', 'name', 'version']),
    ...pick(squad, ['players', 'captainId', 'viceCaptainId']),
    ...(open ? allowanceIn(team, open.week) : CLOSED),
    week: open?.week ?? null,
    bank: fromTenths(squad.bankTenths),
    sellingPrices: Object.fromEntries(selling.map(([playerId, tenths]) => [playerId, fromTenths(tenths)])),
    value: fromTenths(sum(selling.map(([, tenths]) => tenths))),
    isFirstWeek: open !== undefined && isFirstWeek(team, open.week),
    activeChip: open ? squad.chip : null,
    chipsUsed: chips.map(({ chip }) => chip),
    chipWeeks: Object.fromEntries(chips.map(({ chip, week }) => [chip, week])),
  };
}

export const transfersOf = ({ id: teamId, transfers }: Team): Transfer[] =>
  transfers
    .map(({ week, outId, inId, cost, soldTenths, paidTenths }) => ({
      ...{ teamId, week, outId, inId, cost },
      soldFor: fromTenths(soldTenths),
      boughtFor: fromTenths(paidTenths),
    }))
    .reverse();
