import { useDeferredValue } from 'react';

const SCREENFUL = 16;

/** Gives one screenful of a large squad to paint at once, and the whole of it straight after. */
export function useScreenfulFirst<Row>(rows: readonly Row[]) {
  const isCutShort = useDeferredValue(false, rows.length > SCREENFUL);
  return isCutShort ? rows.slice(0, SCREENFUL) : rows;
}
