import { tidyCell, type ImportKind } from '@floodlit/league/imports';
import Papa from 'papaparse';
import { findHeadings, MAX_TITLE_ROWS } from './headings';
import { MAX_LINE_LENGTH, MAX_LINES, overLimit, UnreadableFile, type FileRow } from './files';

const lineBreaksIn = (text: string) => text.split('\n').length - 1;

/** A CSV file's rows that hold anything, from its headings down. It stops at the first past `limit`. */
export function readCsv(kind: ImportKind, text: string, limit: number) {
  if (!text.trim()) throw new UnreadableFile('This file is empty.');
  const lines = text.split(/\r\n?|\n/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) throw overLimit(MAX_LINES, 'lines, empty ones included');
  if (lines.some((line) => line.length > MAX_LINE_LENGTH)) {
    throw overLimit(MAX_LINE_LENGTH, 'characters in a line');
  }
  const firstRows = lines.slice(0, MAX_TITLE_ROWS + 1).map((line) => line.split(/[,;\t|]/));
  const titleLength = findHeadings(kind, firstRows);
  const table = lines.slice(titleLength).join('\n').trimEnd();

  const rows: FileRow[] = [];
  let [row, position] = [titleLength, 0];
  Papa.parse<string[]>(table, {
    newline: '\n',
    skipEmptyLines: 'greedy',
    step({ data, errors, meta: { cursor } }, parser) {
      // Skipped rows count, and a line break inside a cell doesn't.
      row += 1 + lineBreaksIn(table.slice(position, cursor - 1)) - lineBreaksIn(data.join(''));
      position = cursor;
      const isMisquoted = errors.some(({ type }) => type === 'Quotes');
      if (rows.push({ row, cells: data.map(tidyCell), isMisquoted }) > limit) parser.abort();
    },
  });
  return rows;
}
