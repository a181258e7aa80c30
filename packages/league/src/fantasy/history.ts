import type { FantasyChip } from './chips';
import { openWeek, type FantasyWeek } from './weeks';

export const FREE_TRANSFERS = 1;
export const TRANSFER_COST = 4;

/** A team as its manager left it in one week. */
export interface Squad {
  week: number;
  players: string[];
  /** In the order of `players`. */
  paidTenths: number[];
  captainId: string;
  viceCaptainId: string | null;
  bankTenths: number;
  chip: FantasyChip | null;
}

export interface StoredTransfer {
  week: number;
  outId: string;
  inId: string;
  soldTenths: number;
  paidTenths: number;
  /** In points. */
  cost: number;
}

/** All that a manager has done in a season, earliest first. A week without a change has no squad. */
export interface TeamHistory {
  squads: Squad[];
  transfers: StoredTransfer[];
}

/** Today's price in tenths. */
export type PriceOf = (playerId: string) => number | undefined;

/** The squad that a team owns going into a week. A Free Hit's is only borrowed. */
export const ownedSquad = ({ squads }: TeamHistory, beforeWeek = Infinity) =>
  squads.findLast(({ week, chip }) => week < beforeWeek && chip !== 'free_hit');

/** The stored squad that plays in a week, unless the team joined later. Its chip counts only in its own week. */
export const storedSquadIn = ({ squads }: TeamHistory, week: number) =>
  squads.findLast((squad) => squad.week === week || (squad.week < week && squad.chip !== 'free_hit'));

/** The same, as that week's own. */
export function squadIn(history: TeamHistory, week: number): Squad | undefined {
  const squad = storedSquadIn(history, week);
  return squad && squad.week < week ? { ...squad, week, chip: null } : squad;
}

/** The week that a team's changes count in, which is never before one that it has already changed. */
export const openWeekFor = (history: TeamHistory | undefined, weeks: readonly FantasyWeek[], now: number) =>
  openWeek(weeks, now, history?.squads.at(-1)?.week);

export const isFirstWeek = ({ squads: [first] }: TeamHistory, week: number) => !first || first.week === week;

export const makesTransfersFree = (chip: FantasyChip | null | undefined) =>
  chip === 'wildcard' || chip === 'free_hit';

export const transfersIn = ({ transfers }: TeamHistory, week: number) =>
  transfers.filter((transfer) => transfer.week === week);

export interface Allowance {
  freeTransfers: number;
  unlimitedTransfers: boolean;
}

export const allowanceIn = (history: TeamHistory, week: number): Allowance => ({
  freeTransfers: Math.max(0, FREE_TRANSFERS - transfersIn(history, week).length),
  unlimitedTransfers: isFirstWeek(history, week) || makesTransfersFree(squadIn(history, week)?.chip),
});

/** In points. */
export const costOfTransfers = (count: number, { freeTransfers, unlimitedTransfers }: Allowance) =>
  unlimitedTransfers ? 0 : Math.max(0, count - freeTransfers) * TRANSFER_COST;

/** By player id, what each of a squad sells for: the lower of the price paid and today's. */
export const sellingTenths = ({ players, paidTenths }: Squad, priceOf: PriceOf) =>
  new Map(players.map((id, place) => [id, Math.min(paidTenths[place] ?? 0, priceOf(id) ?? Infinity)]));
