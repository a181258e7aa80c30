import { minuteAt, type ClockTimes, type Substitution } from '../matches';
import type { TimelineRow } from '../timeline';

function minuteOf(match: ClockTimes, row: TimelineRow) {
  if ('event' in row) return row.event.minute;
  if (row.kind === 'stoppage') return row.minute;
  // Nothing follows the row that ends a match.
  return row.kind === 'whistle' && row.id !== 'fulltime' ? minuteAt(match, row.at) : Infinity;
}

/** The swaps made between one row of a timeline and the next. Takes the rows earliest first. */
export function swapsAfterRow<Swap extends Pick<Substitution, 'minute'>>(
  match: ClockTimes,
  rows: readonly TimelineRow[],
  row: TimelineRow,
  swaps: readonly Swap[],
) {
  const minutes = rows.map((each) => minuteOf(match, each));
  return swaps.filter((swap) => rows[minutes.findLastIndex((minute) => minute <= swap.minute)] === row);
}
