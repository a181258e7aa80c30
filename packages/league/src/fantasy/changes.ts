import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Problem } from '../api';
import { CHIP_NAMES, type FantasyChip } from './chips';
import type { FirstPick, TeamChange } from './contract';
import {
  allowanceIn,
  costOfTransfers,
  isFirstWeek,
  makesTransfersFree,
  sellingTenths,
  squadIn,
  transfersIn,
  type PriceOf,
  type Squad,
  type StoredTransfer,
  type TeamHistory,
} from './history';
import { selectionProblem } from './selection';

const MAX_WEEKLY_TRANSFERS = 200;

/** What a change is judged against. */
export interface ChangeContext {
  week: number;
  squadSize: number;
  budgetTenths: number;
  priceOf: PriceOf;
  isForSale: (playerId: string) => boolean;
}

type ChangeResult = { problem: Problem } | { problem?: never; history: TeamHistory };

const refuse = (code: string, message: string) => ({ problem: { code, message } });

const NOT_FOR_SALE = refuse('not_for_sale', "One of these players isn't in the league. Pick another.");

interface ChipState {
  chipsUsed: readonly (FantasyChip | null)[];
  activeChip: FantasyChip | null;
  isFirstWeek: boolean;
}

/** Why a chip can't be played now, if it can't. */
export function chipObstacle(chip: FantasyChip, state: ChipState) {
  const { chipsUsed, activeChip } = state;
  if (chipsUsed.includes(chip)) return `You have already played your ${CHIP_NAMES[chip]} this season.`;
  if (activeChip) return `One chip a week: your ${CHIP_NAMES[activeChip]} is already active.`;
  if (state.isFirstWeek && makesTransfersFree(chip)) {
    return 'Transfers are free until your first deadline, so keep this chip for later.';
  }
  return null;
}

export function pickTeam(
  { players, captainId, viceCaptainId = null }: Omit<FirstPick, 'name' | 'week'>,
  { week, squadSize, budgetTenths, priceOf, isForSale }: ChangeContext,
): ChangeResult {
  if (!players.every(isForSale)) return NOT_FOR_SALE;
  const paidTenths = players.map((id) => priceOf(id) ?? 0);
  const bankTenths = paidTenths.reduce((left, paid) => left - paid, budgetTenths);
  const squad = { week, players, paidTenths, captainId, viceCaptainId, bankTenths, chip: null };
  const problem = selectionProblem(squad, squadSize);
  return problem ? { problem } : { history: { squads: [squad], transfers: [] } };
}

function afterTransfer(squad: Squad, { outId, inId, soldTenths, paidTenths }: StoredTransfer): Squad {
  const place = squad.players.indexOf(outId);
  return {
    ...squad,
    players: squad.players.map((id, index) => (index === place ? inId : id)),
    paidTenths: squad.paidTenths.map((paid, index) => (index === place ? paidTenths : paid)),
    bankTenths: squad.bankTenths + soldTenths - paidTenths,
  };
}

type Change = Omit<TeamChange, 'name' | 'week' | 'version'>;

/** A vice-captain who is sold or made captain leaves the post empty, unless the change names another. */
function withCaptains(squad: Squad, { captainId = squad.captainId, viceCaptainId }: Change): Squad {
  const stays = squad.players.find((id) => id === squad.viceCaptainId && id !== captainId) ?? null;
  return { ...squad, captainId, viceCaptainId: viceCaptainId === undefined ? stays : viceCaptainId };
}

/** An unchanged week stores no squad, since that would stop the team from returning to an earlier week that reopens. */
function withSquad({ squads, transfers }: TeamHistory, squad: Squad): TeamHistory {
  const earlier = { squads: squads.filter(({ week }) => week < squad.week), transfers };
  const isUntouched =
    transfersIn(earlier, squad.week).length === 0 && isEqual(squadIn(earlier, squad.week), squad);
  return isUntouched ? earlier : { squads: [...earlier.squads, squad], transfers };
}

/** Makes all of a change or none of it. */
export function applyChange(
  history: TeamHistory,
  change: Change,
  { week, squadSize, priceOf, isForSale }: ChangeContext,
): ChangeResult {
  const before = squadIn(history, week);
  if (!before) return refuse('no_team', 'Pick a team first.');

  const { chip } = change;
  const chipsUsed = history.squads.map((squad) => squad.chip);
  const chipState = { chipsUsed, activeChip: before.chip, isFirstWeek: isFirstWeek(history, week) };
  const obstacle = chip && chipObstacle(chip, chipState);
  if (obstacle) return refuse('chip_unavailable', obstacle);

  const unsold = sellingTenths(before, priceOf);
  const allowance = allowanceIn(history, week);
  const made: StoredTransfer[] = [];
  for (const { outId, inId } of change.transfers ?? []) {
    const soldTenths = unsold.get(outId);
    if (soldTenths === undefined) return refuse('not_owned', 'Sell only players in your squad, each once.');
    if (before.players.includes(inId)) return refuse('duplicate_player', "Buy only players you don't have.");
    if (!isForSale(inId)) return NOT_FOR_SALE;
    unsold.delete(outId);
    const cost = costOfTransfers(made.length + 1, allowance) - costOfTransfers(made.length, allowance);
    made.push({ week, outId, inId, soldTenths, paidTenths: priceOf(inId) ?? 0, cost });
  }
  if (made.length > 0 && transfersIn(history, week).length + made.length > MAX_WEEKLY_TRANSFERS) {
    return refuse('too_many_transfers', `A team can make at most ${MAX_WEEKLY_TRANSFERS} transfers a week.`);
  }

  const squad = { ...withCaptains(made.reduce(afterTransfer, before), change), chip: chip ?? before.chip };
  const problem = selectionProblem(squad, squadSize);
  if (problem) return { problem };
  const transfers = [...history.transfers, ...made].map((transfer) =>
    makesTransfersFree(chip) && transfer.week === week ? { ...transfer, cost: 0 } : transfer,
  );
  return { history: withSquad({ ...history, transfers }, squad) };
}
