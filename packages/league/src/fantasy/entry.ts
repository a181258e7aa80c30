import type { FantasyChip } from './chips';
import type { Round } from './rounds';

export const FREE_TRANSFERS = 1;
export const TRANSFER_COST = 4;

/** A team as its manager left it in one week. */
export interface Squad {
  week: number;
  players: string[];
  /** In the order of `players`. */
  paidTenths: number[];
  captainId: string;
  bankTenths: number;
  chip: FantasyChip | null;
}

export interface Deal {
  week: number;
  outId: string;
  inId: string;
  soldTenths: number;
  paidTenths: number;
}

/** All that a manager has done in a season, earliest first. A week without a change has no squad. */
export interface Entry {
  squads: Squad[];
  deals: Deal[];
}

/** Today's price in tenths. */
export type PriceOf = (playerId: string) => number | undefined;

export const countsIn = (round: Round, { week }: { week: number }) =>
  round.firstWeek <= week && week <= round.week;

/** The squad that a team owns going into a week. A Free Hit's is only borrowed. */
export const ownedSquad = ({ squads }: Entry, beforeWeek = Infinity) =>
  squads.findLast(({ week, chip }) => week < beforeWeek && chip !== 'free_hit');

function changedIn({ squads }: Entry, round: Round) {
  const latest = squads.findLast(({ week }) => week <= round.week);
  return latest && countsIn(round, latest) ? latest : undefined;
}

/** The squad that plays in a round, unless the team joined later. */
export function squadIn(entry: Entry, round: Round): Squad | undefined {
  const changed = changedIn(entry, round);
  if (changed) return changed;
  const owned = ownedSquad(entry, round.firstWeek);
  return owned && { ...owned, week: round.week, chip: null };
}

/** The round that changes count in. If a week reopens, a team already changed for the next stays on that one. */
export function openRound(rounds: readonly Round[], now: number, entry?: Entry) {
  const reached = entry?.squads.at(-1)?.week ?? 0;
  return rounds.find(({ week, at }) => at > now && week >= reached);
}

export const isFirstRound = ({ squads: [first] }: Entry, round: Round) => !first || countsIn(round, first);

export const makesTransfersFree = (chip: FantasyChip | null | undefined) =>
  chip === 'wildcard' || chip === 'free_hit';

export interface Allowance {
  freeTransfers: number;
  unlimitedTransfers: boolean;
}

/** In points. */
export const costOfTransfers = (count: number, { freeTransfers, unlimitedTransfers }: Allowance) =>
  unlimitedTransfers ? 0 : Math.max(0, count - freeTransfers) * TRANSFER_COST;

/** A round's transfers with what each costs, and what is left free. A chip also pays for those made before it. */
export function tradingIn(entry: Entry, round: Round) {
  const unlimitedTransfers = isFirstRound(entry, round) || makesTransfersFree(changedIn(entry, round)?.chip);
  const deals = entry.deals
    .filter((deal) => countsIn(round, deal))
    .map((deal, made) => ({ deal, cost: unlimitedTransfers || made < FREE_TRANSFERS ? 0 : TRANSFER_COST }));
  return { deals, unlimitedTransfers, freeTransfers: Math.max(0, FREE_TRANSFERS - deals.length) };
}

/** By player id, what each of a squad sells for: the lower of the price paid and today's. */
export const sellingTenths = ({ players, paidTenths }: Squad, priceOf: PriceOf) =>
  new Map(players.map((id, place) => [id, Math.min(paidTenths[place] ?? 0, priceOf(id) ?? Infinity)]));
