import { setImmediate } from 'node:timers/promises';

// A goal makes about ten queries, and may wait this long after each.
const SLICE_MS = 1;

/** For `for await` over thousands of rows: other requests get their turn between one slice and the next. */
export async function* paced<Item>(items: Iterable<Item>) {
  let sliceStart = performance.now();
  for (const item of items) {
    if (performance.now() - sliceStart > SLICE_MS) {
      await setImmediate();
      sliceStart = performance.now();
    }
    yield item;
  }
}

export async function mapPaced<Item, Result>(items: Iterable<Item>, map: (item: Item) => Result) {
  const results: Result[] = [];
  for await (const item of paced(items)) results.push(map(item));
  return results;
}

export const flatMapPaced = async <Item, Result>(
  items: Iterable<Item>,
  map: (item: Item) => Result | readonly Result[],
) => (await mapPaced(items, map)).flatMap<Result>((results) => results);
