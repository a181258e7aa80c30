import type { Position } from '../accounts';
import { toTenths } from './money';
import type { FantasyPlayer } from './records';

type Candidate = Pick<FantasyPlayer, 'memberId' | 'position' | 'form'>;

/** A squad that is being picked. */
interface Unfilled {
  players: readonly string[];
  squadSize: number;
  bankTenths: number;
  priceOf: (id: string) => number;
}

/** Any mix is legal, but a team of goalkeepers would look like a fault. */
const USUAL_SHAPE: Record<Position, number> = { GK: 1, DEF: 4, MID: 4, FWD: 2 };

/** What the cheapest `count` of these prices come to. Infinity if there are too few. */
const leastFor = (count: number, rising: readonly number[]) =>
  count > rising.length ? Infinity : rising.slice(0, count).reduce((sum, price) => sum + price, 0);

/** The same, where one of them must be the player who costs `price`. */
const leastWith = (price: number, count: number, rising: readonly number[]) =>
  Math.max(price + leastFor(count - 1, rising), leastFor(count, rising));

const risingPrices = (pool: readonly Candidate[], { priceOf }: Unfilled) =>
  pool.map(({ memberId }) => toTenths(priceOf(memberId))).sort((a, b) => a - b);

const unpicked = <Player extends Candidate>(market: readonly Player[], { players }: Unfilled) =>
  market.filter(({ memberId }) => !players.includes(memberId));

/** Gives the tenths that the bank lacks to buy a player and still fill the other empty places. */
export function shortfallIn(squad: Unfilled, market: readonly Candidate[]) {
  const rising = risingPrices(unpicked(market, squad), squad);
  const places = Math.min(squad.squadSize - squad.players.length, rising.length);
  return (id: string) =>
    places <= 0 || squad.players.includes(id)
      ? 0
      : Math.max(0, leastWith(toTenths(squad.priceOf(id)), places, rising) - squad.bankTenths);
}

interface Taste<Player> {
  isAvoided: (player: Player) => boolean;
  /** From 0 up to 1. The same numbers give the same picks. */
  random: () => number;
}

/**
 * Players for every empty place, or null if the bank can't pay for any such set. It takes as few avoided
 * players as it can, and draws lots that favour form.
 */
export function autoPick<Player extends Candidate>(
  squad: Unfilled,
  market: readonly Player[],
  { isAvoided, random }: Taste<Player>,
) {
  const places = Math.max(0, squad.squadSize - squad.players.length);
  const forSale = unpicked(market, squad);
  const [wanted, avoided] = [forSale.filter((player) => !isAvoided(player)), forSale.filter(isAvoided)];
  const [wantedPrices, avoidedPrices] = [risingPrices(wanted, squad), risingPrices(avoided, squad)];
  const avoidedCount = Array.from({ length: places + 1 }, (_, count) => count).find(
    (count) => leastFor(places - count, wantedPrices) + leastFor(count, avoidedPrices) <= squad.bankTenths,
  );
  if (avoidedCount === undefined) return null;

  const positions = market.flatMap(({ memberId, position }) =>
    squad.players.includes(memberId) ? position : [],
  );
  const crowding = (position: Position) =>
    1 + ((2 * positions.filter((held) => held === position).length) / USUAL_SHAPE[position]) ** 2;
  const picks: string[] = [];
  let { bankTenths } = squad;

  function draw(count: number, pool: Player[], reserveTenths: number) {
    let lots = pool
      .map(({ memberId, position, form }) => ({
        ...{ memberId, position, price: toTenths(squad.priceOf(memberId)) },
        appeal: (Math.max(form, 0) + 1) * random(),
      }))
      .sort((a, b) => a.price - b.price);
    for (let left = count; left > 0; left--) {
      const rising = lots.map(({ price }) => price);
      const best = lots
        .filter(({ price }) => leastWith(price, left, rising) <= bankTenths - reserveTenths)
        .reduce((a, b) => (b.appeal / crowding(b.position) > a.appeal / crowding(a.position) ? b : a));
      lots = lots.filter((lot) => lot !== best);
      picks.push(best.memberId);
      positions.push(best.position);
      bankTenths -= best.price;
    }
  }

  draw(places - avoidedCount, wanted, leastFor(avoidedCount, avoidedPrices));
  draw(avoidedCount, avoided, 0);
  return picks;
}
