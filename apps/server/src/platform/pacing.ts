import { setImmediate } from 'node:timers/promises';

// A goal makes about ten queries, and may wait this long after each.
const SLICE_MS = 1;

/** For thousands of rows: other requests get their turn between one slice and the next. */
export async function mapPaced<Item, Result>(items: Iterable<Item>, map: (item: Item) => Result) {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (const item of items) {
    if (performance.now() - sliceStart > SLICE_MS) {
      await setImmediate();
      sliceStart = performance.now();
    }
    results.push(map(item));
  }
  return results;
}

export async function forEachPaced<Item>(items: Iterable<Item>, visit: (item: Item) => void) {
  await mapPaced(items, visit);
}

export const flatMapPaced = async <Item, Result>(
  items: Iterable<Item>,
  map: (item: Item) => Result | readonly Result[],
) => (await mapPaced(items, map)).flatMap<Result>((results) => results);
