import { compact, range } from 'es-toolkit';
import type { Pairing } from './rounds';

// A week's slots are numbered by time and then arena. A club's tally has a cell for each time and each arena.
type Week = (Pairing | undefined)[];
const ARENAS = 2;
const timeOf = (slot: number) => slot >> 1;
const arenaOf = (slot: number) => slot & 1;

// A wish outweighs a perfectly even share, but never another club's fair one.
const COSTS = { uneven: 1, unwanted: 4, unfair: 100 };

// The search is bounded by steps, not by the clock, so that a seed gives the same season on any machine.
const COOLING_STEPS = 300_000;
const heatAt = (step: number) => 0.3 - (0.18 * (step % COOLING_STEPS)) / COOLING_STEPS;

// One annealing run makes any season fair. A short one gets more, since they can make it perfectly even.
const stepsFor = (matchCount: number) => COOLING_STEPS * (matchCount <= 120 ? 6 : 1);

// A small league can be stuck where every swap is unfair, so now and then one is made whatever it costs.
const FORCE_EVERY = 20_000;

interface Draw {
  rounds: Pairing[][];
  timeCount: number;
  /** For each club, the numbers of the times that it would rather not have. */
  avoided: number[][];
  /** From 0 up to 1. */
  random: () => number;
}

const outside = (count: number, low: number, high: number) => Math.max(0, low - count, count - high);

/** For each cell of a club's tally, what each count from 0 to `games` costs. */
function costsOf(games: number, timeCount: number, avoided: number[]) {
  const counts = range(games + 1);
  const around = (share: number, leastShare = share) =>
    counts.map(
      (count) =>
        COSTS.uneven * outside(count, Math.floor(share), Math.ceil(share)) ** 2 +
        COSTS.unfair * outside(count, Math.round(leastShare) - 1, Math.round(share) + 1) ** 2,
    );
  const unwanted = counts.map((count) => COSTS.unwanted * count + count ** 2);
  const wanted = around(games / Math.max(1, timeCount - avoided.length), games / timeCount);
  return [
    ...range(timeCount).map((time) => (avoided.includes(time) ? unwanted : wanted)),
    ...range(ARENAS).map(() => around(games / ARENAS)),
  ];
}

/** Every club's count of each time and arena, as matches are moved between slots. */
function createTallies(weeks: Week[], { timeCount, avoided }: Draw) {
  const games = (2 * compact(weeks.flat()).length) / avoided.length;
  const cells = avoided.flatMap((times) => costsOf(games, timeCount, times));
  const costs = Int32Array.from(cells.flat());
  // Each count is stored as an index into `costs`, so that its cost takes one look-up.
  const places = Int32Array.from(cells, (_, cell) => cell * (games + 1));
  const timeCell = (club: number, slot: number) => club * (timeCount + ARENAS) + timeOf(slot);
  const arenaCell = (club: number, slot: number) => club * (timeCount + ARENAS) + timeCount + arenaOf(slot);

  function add(pairing: Pairing | undefined, slot: number, change: number) {
    for (const club of pairing ?? []) {
      places[timeCell(club, slot)]! += change;
      places[arenaCell(club, slot)]! += change;
    }
  }
  function shiftCost(fromCell: number, toCell: number) {
    if (fromCell === toCell) return 0;
    const from = places[fromCell]!;
    const to = places[toCell]!;
    return costs[from - 1]! - costs[from]! + costs[to + 1]! - costs[to]!;
  }
  const clubCost = (club: number, from: number, to: number) =>
    shiftCost(timeCell(club, from), timeCell(club, to)) +
    shiftCost(arenaCell(club, from), arenaCell(club, to));

  for (const week of weeks) week.forEach((pairing, slot) => add(pairing, slot, 1));
  return {
    firstCost: places.reduce((total, place) => total + costs[place]!, 0),
    costOfMove: (pairing: Pairing | undefined, from: number, to: number) =>
      pairing ? clubCost(pairing[0], from, to) + clubCost(pairing[1], from, to) : 0,
    move(pairing: Pairing | undefined, from: number, to: number) {
      add(pairing, from, -1);
      add(pairing, to, 1);
    },
  };
}

/** Gives each match a time and an arena, by simulated annealing over swaps of two slots in one week. */
export function shareSlots(draw: Draw) {
  const { rounds, timeCount, random } = draw;
  const slotCount = timeCount * ARENAS;
  const weeks = rounds.map((round): Week => range(slotCount).map((slot) => round[slot]));
  const { firstCost, costOfMove, move } = createTallies(weeks, draw);
  const below = (limit: number) => Math.floor(random() * limit);
  const copy = () => weeks.map((week) => [...week]);

  let cost = firstCost;
  let best = { cost, weeks: copy() };
  const steps = stepsFor(rounds.flat().length);
  for (let step = 1; step <= steps && best.cost > 0; step++) {
    const week = weeks[below(weeks.length)]!;
    const from = below(slotCount);
    const to = below(slotCount);
    const one = week[from];
    const other = week[to];
    const rise = costOfMove(one, from, to) + costOfMove(other, to, from);
    if (rise > 0 && step % FORCE_EVERY > 0 && random() > Math.exp(-rise / heatAt(step))) continue;
    move(one, from, to);
    move(other, to, from);
    week[from] = other;
    week[to] = one;
    cost += rise;
    if (cost < best.cost) best = { cost, weeks: copy() };
  }

  return best.weeks.map((week) =>
    week.flatMap((pairing, slot) => (pairing ? [{ pairing, time: timeOf(slot), arena: arenaOf(slot) }] : [])),
  );
}
