import type { Problem } from '../api';
import { CHIP_NAMES, type FantasyChip } from './chips';
import type { FirstPick, TeamChange } from './contract';
import {
  countsIn,
  isFirstRound,
  makesTransfersFree,
  sellingTenths,
  squadIn,
  type Deal,
  type Entry,
  type PriceOf,
  type Squad,
} from './entry';
import type { Round } from './rounds';
import { selectionProblem } from './selection';

const MAX_WEEKLY_TRANSFERS = 200;

/** What a change is judged against. */
export interface Terms {
  round: Round;
  squadSize: number;
  budgetTenths: number;
  priceOf: PriceOf;
  isForSale: (playerId: string) => boolean;
}

export type Ruling = { problem: Problem } | { problem?: never; entry: Entry };

const refuse = (code: string, message: string) => ({ problem: { code, message } });

const NOT_FOR_SALE = refuse('not_for_sale', "One of these players isn't in the league. Pick another.");

interface ChipState {
  chipsUsed: readonly (FantasyChip | null)[];
  activeChip: FantasyChip | null;
  isFirstWeek: boolean;
}

/** Why a chip can't be played now, if it can't. */
export function chipObstacle(chip: FantasyChip, { chipsUsed, activeChip, isFirstWeek }: ChipState) {
  if (chipsUsed.includes(chip)) return `You have already played your ${CHIP_NAMES[chip]} this season.`;
  if (activeChip) return `One chip a week: your ${CHIP_NAMES[activeChip]} is already active.`;
  if (isFirstWeek && makesTransfersFree(chip)) {
    return 'Transfers are free until your first deadline, so keep this chip for later.';
  }
  return null;
}

export function enterGame(
  { players, captainId }: Pick<FirstPick, 'players' | 'captainId'>,
  terms: Terms,
): Ruling {
  if (!players.every(terms.isForSale)) return NOT_FOR_SALE;
  const paidTenths = players.map((id) => terms.priceOf(id) ?? 0);
  const bankTenths = paidTenths.reduce((left, paid) => left - paid, terms.budgetTenths);
  const squad = { week: terms.round.week, players, paidTenths, captainId, bankTenths, chip: null };
  const problem = selectionProblem(squad, terms.squadSize);
  return problem ? { problem } : { entry: { squads: [squad], deals: [] } };
}

function afterDeal(squad: Squad, { outId, inId, soldTenths, paidTenths }: Deal): Squad {
  const place = squad.players.indexOf(outId);
  return {
    ...squad,
    players: squad.players.map((id, index) => (index === place ? inId : id)),
    paidTenths: squad.paidTenths.map((paid, index) => (index === place ? paidTenths : paid)),
    bankTenths: squad.bankTenths + soldTenths - paidTenths,
  };
}

/** Makes all of a change or none of it. */
export function changeEntry(
  entry: Entry,
  { transfers = [], captainId, chip }: Pick<TeamChange, 'transfers' | 'captainId' | 'chip'>,
  { round, squadSize, priceOf, isForSale }: Terms,
): Ruling {
  const before = squadIn(entry, round);
  if (!before) return refuse('no_team', 'Pick a team first.');

  const chipsUsed = entry.squads.map((squad) => squad.chip);
  const chipState = { chipsUsed, activeChip: before.chip, isFirstWeek: isFirstRound(entry, round) };
  const obstacle = chip && chipObstacle(chip, chipState);
  if (obstacle) return refuse('chip_unavailable', obstacle);

  const unsold = sellingTenths(before, priceOf);
  const deals: Deal[] = [];
  for (const { outId, inId } of transfers) {
    const soldTenths = unsold.get(outId);
    if (soldTenths === undefined) return refuse('not_owned', 'Sell only players in your squad, each once.');
    if (before.players.includes(inId)) return refuse('duplicate_player', "Buy only players you don't have.");
    if (!isForSale(inId)) return NOT_FOR_SALE;
    unsold.delete(outId);
    deals.push({ week: before.week, outId, inId, soldTenths, paidTenths: priceOf(inId) ?? 0 });
  }
  const allDeals = [...entry.deals, ...deals];
  if (allDeals.filter((deal) => countsIn(round, deal)).length > MAX_WEEKLY_TRANSFERS) {
    return refuse('too_many_transfers', `A team can make at most ${MAX_WEEKLY_TRANSFERS} transfers a week.`);
  }

  const chosen = { captainId: captainId ?? before.captainId, chip: chip ?? before.chip };
  const squad = { ...deals.reduce(afterDeal, before), ...chosen };
  const problem = selectionProblem(squad, squadSize);
  const earlier = entry.squads.filter(({ week }) => week < squad.week);
  return problem ? { problem } : { entry: { squads: [...earlier, squad], deals: allDeals } };
}
