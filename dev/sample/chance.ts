import { sortBy, sumBy } from 'es-toolkit';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { v5 as uuidFromName } from 'uuid';

/** The same id for the same words, on every run. */
export const sampleId = (...words: (string | number)[]) => uuidFromName(words.join('/'), uuidFromName.URL);

/** Random choices that repeat for the same `purpose`, so that new sample data leaves the rest as it was. */
export function createChance(purpose: string) {
  const generator = xoroshiro128plus(Number.parseInt(sampleId(purpose).slice(0, 8), 16));
  const between = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  return {
    between,
    percent: (likelihood: number) => between(1, 100) <= likelihood,
    /** Weights are whole numbers. */
    pick<Item>(items: readonly Item[], weightOf: (item: Item) => number = () => 1) {
      let ticket = between(1, Math.max(1, sumBy(items, weightOf)));
      const picked = items.find((item) => (ticket -= weightOf(item)) <= 0);
      if (picked === undefined) throw new Error('There is nothing to pick from.');
      return picked;
    },
    /** No item overtakes one that is more than `reach` places ahead of it. */
    shuffle<Item>(items: readonly Item[], reach = 1_000_000) {
      const placed = items.map((item, index) => ({ item, place: index + between(0, reach) }));
      return sortBy(placed, ['place']).map(({ item }) => item);
    },
  };
}

export type Chance = ReturnType<typeof createChance>;
