import type { DateOrder } from '@floodlit/league/imports';
import { casual, GB, type Chrono, type Component } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { lookedUp } from './cells';
import { quoted } from './findings';
import type { Upload } from './importer';

const LONGEST_SPELLING = 50;
const LONGEST_SEASON_DAYS = 366;
const SPREADSHEET_DAY_ZERO = new Date(1899, 11, 30, 12);
// Counted from here, "tomorrow" is out of range, and not another date at each import.
const LONG_AGO = new Date(1970, 0, 15, 12);

/** The parts of a date or a time, in two digits or more, if the whole text is one and states them all. */
function statedParts(reader: Chrono, text: string, parts: Component[]) {
  const [result] = text.length > LONGEST_SPELLING ? [] : reader.parse(text, LONG_AGO);
  if (result?.text !== text || result.end) return undefined;
  const { start } = result;
  // The league's zone applies, so a time that names another would be misread.
  if (start.isCertain('timezoneOffset') && start.get('hour') !== 0) return undefined;
  if (!parts.every((part) => part === 'minute' || start.isCertain(part))) return undefined;
  return parts.map((part) => String(start.get(part)).padStart(2, '0'));
}

interface WrittenDate {
  text: string;
  /** As `2026-10-22`. */
  readings: Record<DateOrder, string>;
}

function readDate(text: string): WrittenDate | undefined {
  // A date cell that has lost its format is saved as the spreadsheet's count of days.
  const spelt = /^\d{5}$/.test(text)
    ? format(addDays(SPREADSHEET_DAY_ZERO, Number(text)), 'yyyy-MM-dd')
    : text;
  const [dayFirst, monthFirst] = [GB, casual].map((reader) =>
    statedParts(reader, spelt, ['year', 'month', 'day'])?.join('-'),
  );
  if (!dayFirst || !monthFirst || !/^2\d{3}-/.test(dayFirst)) return undefined;
  // The reader would take the slip 2026-13-01 for 13 January.
  if (Number(/^\D*\d{4}\W(\d+)/.exec(text)?.[1]) > 12) return undefined;
  return { text, readings: { 'day-first': dayFirst, 'month-first': monthFirst } };
}

export const DateCell = lookedUp(readDate, 'Write a date that exists, such as 2026-10-22 or 22 Oct 2026.');

// A bare 7 may be morning or evening.
export const TimeCell = lookedUp(
  (text) => (/^\d+\D/.test(text) ? statedParts(GB, `at ${text}`, ['hour', 'minute'])?.join(':') : undefined),
  'Write a time such as 19:30 or 7:30 pm.',
);

/** The order that a date such as 22/10/2026 proves, as 22 is no month. */
function provenOrder({ text }: WrittenDate): DateOrder | undefined {
  const [, first, second] = /^\D*(\d\d?)[./-](\d\d?)[./-]/.exec(text) ?? [];
  if (Number(first) > 12) return 'day-first';
  return Number(second) > 12 ? 'month-first' : undefined;
}

const inFull = (day: string) => format(parseISO(day), 'd MMMM yyyy');
const IN_WORDS: Record<DateOrder, string> = {
  'day-first': 'the day first',
  'month-first': 'the month first',
};

type Reading = Pick<Upload, 'dateOrder' | 'findings'>;
type Dated = { row: number; date: WrittenDate };

/** The admin's choice, or else what the file's own dates prove. Undefined if it matters and nothing tells. */
function settleOrder(entries: Dated[], { dateOrder, findings }: Reading): DateOrder | undefined {
  const witness = entries.find(({ date }) => provenOrder(date));
  const order = dateOrder ?? (witness && provenOrder(witness.date));
  if (order) {
    const source = dateOrder ? 'you chose' : `row ${witness?.row} has`;
    for (const { row, date } of entries) {
      const own: DateOrder = provenOrder(date) ?? order;
      if (own === order) continue;
      findings.problem(
        row,
        'date',
        `${quoted(date.text)} has ${IN_WORDS[own]}, but ${source} ${IN_WORDS[order]}.`,
      );
    }
    return order;
  }

  const unclear = entries.find(({ date }) => date.readings['day-first'] !== date.readings['month-first']);
  if (!unclear) return 'day-first';
  const { text, readings } = unclear.date;
  const [dayFirst, monthFirst] = [inFull(readings['day-first']), inFull(readings['month-first'])];
  findings.ambiguousDate = { text, readings: { 'day-first': dayFirst, 'month-first': monthFirst } };
  findings.problem(
    unclear.row,
    'date',
    `${quoted(text)} may be ${dayFirst} or ${monthFirst}. Choose whether the day or the month comes first.`,
  );
  return undefined;
}

/** Gives each entry its `day`, reading all of a file's dates in one order. */
export function withDays<Entry extends Dated>(entries: Entry[], reading: Reading) {
  const order = settleOrder(entries, reading);
  const dated = order ? entries.map((entry) => ({ ...entry, day: entry.date.readings[order] })) : [];

  // Catches a mistyped year, and 26-10-22 written year first.
  const middle = dated.map(({ day }) => day).sort()[Math.floor(dated.length / 2)] ?? '';
  for (const { row, date, day } of dated) {
    if (Math.abs(differenceInDays(day, middle)) <= LONGEST_SEASON_DAYS) continue;
    reading.findings.problem(
      row,
      'date',
      `${quoted(date.text)} reads as ${inFull(day)}, over a year from the other fixtures.`,
    );
  }
  return dated;
}
