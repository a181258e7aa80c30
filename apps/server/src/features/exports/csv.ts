import { escapeCell } from '@floodlit/league/imports';
import Papa from 'papaparse';
import { mapPaced } from '../../platform/pacing';

/** A date or a time is written `asItStands`, for the spreadsheet to read as one. */
type Cell = string | number | { asItStands: string } | null | undefined;

/** A CSV file of these records, with a column for each of `columns`. No text in it is a formula. */
export async function csvOf<Item>(records: Item[], columns: Record<string, (record: Item) => Cell>) {
  const rows = await mapPaced(records, (record) =>
    Object.values(columns).map((cellOf) => {
      const cell = cellOf(record);
      return typeof cell === 'string' ? escapeCell(cell) : cell instanceof Object ? cell.asItStands : cell;
    }),
  );
  // Without a byte-order mark, Excel reads UTF-8 as the computer's 8-bit encoding.
  return Buffer.from(`\ufeff${Papa.unparse([Object.keys(columns), ...rows])}\r\n`);
}
