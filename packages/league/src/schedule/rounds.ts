import { range } from 'es-toolkit';

/** Two clubs, by their numbers from 0. */
export type Pairing = [home: number, away: number];

/** Who plays whom each week, in de Werra's order, which alternates home and away as far as one leg can. */
export function pairRounds(clubCount: number, legs: 1 | 2): Pairing[][] {
  const circle = roundCount(clubCount, 1);
  // Starting from the third round keeps repeats away from a leg's ends, where they would make three in a row.
  const firstLeg = range(2, circle + 2).map((turn) => {
    const round = turn % circle;
    const pairings = range(1, (circle + 1) / 2).map((step): Pairing => {
      const [ahead, behind] = [(round + step) % circle, (round - step + circle) % circle];
      return step % 2 ? [ahead, behind] : [behind, ahead];
    });
    // The club left over meets the one outside the circle, or has a bye if there is none.
    if (circle < clubCount) pairings.push(round % 2 ? [circle, round] : [round, circle]);
    return pairings;
  });
  if (legs === 1) return firstLeg;

  // Returning the first week last carries the alternation across the legs. Four clubs do better without.
  const shift = clubCount > 4 ? 1 : 0;
  const secondLeg = [...firstLeg.slice(shift), ...firstLeg.slice(0, shift)];
  return [...firstLeg, ...secondLeg.map((round) => round.map(([home, away]): Pairing => [away, home]))];
}

export const roundCount = (clubCount: number, legs: number) => (clubCount - 1 + (clubCount % 2)) * legs;
