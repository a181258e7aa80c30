import { tidyCell, type ImportKind } from '@floodlit/league/imports';
import { mapValues } from 'es-toolkit';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { MAX_LINES, overLimit, UnreadableFile, type FileRow } from './files';
import { either, quoted, type Findings } from './findings';
import { findHeadings, kindOfFile, MAX_TITLE_ROWS } from './headings';

const MAX_UNPACKED_MB = 30;
const MAX_CELLS = 2_000_000;
/** Deflate packs at most about a thousand to one, so a step unpacks to 4 MB or less. */
const STEP_BYTES = 4096;

export const isWorkbook = (bytes: Uint8Array) =>
  Buffer.from(bytes.subarray(0, 4)).toString() === 'PK\x03\x04';

/** A workbook's XML parts. Bytes are counted as they come, since the sizes that an archive states may be false. */
function unpack(bytes: Uint8Array) {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  const archive = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (size > MAX_UNPACKED_MB * 2 ** 20) throw overLimit(MAX_UNPACKED_MB, 'MB once unpacked');
  }
  return mapValues(Object.fromEntries(parts), (chunks) => Buffer.concat(chunks).toString());
}

/** The reader fills each sheet's whole rectangle, so one stray cell far out would take gigabytes. */
function refuseIfVast(parts: string[]) {
  let cells = 0;
  for (const xml of parts) {
    let [height, width] = [0, 1];
    for (const [, letters = '', row] of xml.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)["']/g)) {
      height = Math.max(height, Number(row));
      width = Math.max(
        width,
        [...letters].reduce((column, letter) => 26 * column + parseInt(letter, 36) - 9, 0),
      );
    }
    cells += height * width;
    if (height > MAX_LINES) throw overLimit(MAX_LINES, 'lines, empty ones included');
    if (cells > MAX_CELLS) throw overLimit(MAX_CELLS, 'cells, empty ones included');
  }
}

const forReader = (xml: string) =>
  xml
    // Formatting alone can run to a sheet's last row and column.
    .replace(/<c\s[^<>]*\/>/g, '')
    .replace(/<row\s[^<>]*(\/>|><\/row>)/g, '')
    // The reader takes #REF! for an empty cell, which would mean "keep" or "default".
    .replace(/(<(?:\w+:)?c\s[^<>]*\bt=)"e"/g, '$1"str"');

/** A cell as a CSV file would have it. The reader gives a date or a time as an instant in UTC. */
function textOfCell(value: unknown) {
  // A spreadsheet shows 15 digits, which hides a sum's rounding error.
  if (typeof value === 'number')
    return Math.abs(value) < 1e15
      ? String(Number(value.toPrecision(15)))
      : value.toExponential().toUpperCase();
  if (typeof value === 'string') return tidyCell(value);
  if (!(value instanceof Date)) return typeof value === 'boolean' ? String(value) : '';
  const toTheSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
  const [day = '', time = ''] = toTheSecond.toISOString().slice(0, -8).split('T');
  // No leading zero, since whoever typed 7:30 may have meant the evening.
  if (toTheSecond.getUTCFullYear() <= 1904 && /-(12-3.|01-01)$/.test(day)) return time.replace(/^0/, '');
  return time === '00:00' ? day : `${day} ${time}`;
}

async function readSheets(bytes: Uint8Array) {
  try {
    const parts = mapValues(unpack(bytes), forReader);
    refuseIfVast(Object.values(parts));
    const checked = zipSync(
      mapValues(parts, (xml) => Buffer.from(xml)),
      { level: 0 },
    );
    return await readXlsxFile(new Blob([checked as Uint8Array<ArrayBuffer>]));
  } catch (cause) {
    if (cause instanceof UnreadableFile) throw cause;
    throw new UnreadableFile(
      "This workbook can't be read. In your spreadsheet, choose Save As, then CSV UTF-8 or .xlsx.",
      { cause },
    );
  }
}

/** The rows of the sheet that holds this kind of record, from its headings down. Undefined while that is in doubt. */
export async function readWorkbook(kind: ImportKind, bytes: Uint8Array, findings: Findings) {
  const tables = (await readSheets(bytes)).flatMap(({ sheet: name, data }) => {
    const rows = data
      .map((cells, index): FileRow => ({ row: index + 1, cells: cells.map(textOfCell) }))
      .filter(({ cells }) => cells.some(Boolean));
    const firstRows = rows.slice(0, MAX_TITLE_ROWS + 1).map(({ cells }) => cells);
    const index = findHeadings(kind, firstRows);
    const headings = firstRows[index];
    return headings ? { name, fits: kindOfFile(headings) === kind, rows: rows.slice(index) } : [];
  });
  if (tables.length === 0) throw new UnreadableFile('This file is empty.');
  const fitting = tables.filter(({ fits, rows }) => fits && rows.length > 1);
  const candidates = fitting.length > 0 && !findings.answerTo('sheet') ? fitting : tables;
  if (candidates.length === 1) return candidates[0]?.rows;

  const names = candidates.map(({ name }) => name);
  const chosen = findings.ask(
    {
      id: 'sheet',
      title: `Which sheet has the ${kind}?`,
      detail: 'One sheet is imported at a time.',
      options: names.map((name) => ({ value: name, label: name })),
    },
    { row: null, column: null, cause: `Choose a sheet: ${either.format(names.map(quoted))}.` },
  );
  return candidates.find(({ name }) => name === chosen)?.rows;
}
