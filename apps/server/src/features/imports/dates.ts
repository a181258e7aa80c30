import { DateOrder } from '@floodlit/league/imports';
import { casual, GB, type Chrono, type Component } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { lookedUp } from './cells';
import { quoted, type Findings } from './findings';

const LONGEST_SPELLING = 50;
const LONGEST_SEASON_DAYS = 366;
// A match may be put back to the season's end, but is seldom brought far forward.
const MOST_DAYS_LATE = 280;
const MOST_DAYS_EARLY = 200;
const SPREADSHEET_DAY_ZERO = new Date(1899, 11, 30, 12);
// Counted from here, "tomorrow" is out of range, and not another date at each import.
const LONG_AGO = new Date(1970, 0, 15, 12);

/** The parts of a date or a time, in two digits or more, if the whole text is one and states them all. */
export function statedParts(reader: Chrono, text: string, parts: Component[]) {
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

type Dated = { row: number; week: number; date: WrittenDate };

/** The admin's choice, or else what the file's own dates prove. Undefined if it matters and nothing tells. */
function settleOrder(entries: Dated[], findings: Findings): DateOrder | undefined {
  const dateOrder = DateOrder.safeParse(findings.answerTo('dateOrder')).data;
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
  findings.ask(
    {
      id: 'dateOrder',
      title: `Which day is ${text}?`,
      detail: 'This file’s dates can be read either way round. Your answer goes for all of them.',
      options: [
        { value: 'day-first', label: `Day first: ${dayFirst}` },
        { value: 'month-first', label: `Month first: ${monthFirst}` },
      ],
    },
    {
      row: unclear.row,
      column: 'date',
      cause: `${quoted(text)} may be ${dayFirst} or ${monthFirst}. Choose whether the day or the month comes first.`,
    },
  );
  findings.found.ambiguousDate = { text, readings: { 'day-first': dayFirst, 'month-first': monthFirst } };
  return undefined;
}

/** Gives a check for a mistyped year, or 26-10-22 written year first: a date far from where its week puts it. */
function yearChecker(dated: (Dated & { day: string })[]) {
  const middleOf = (values: number[]) => values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
  const dayNumber = (day: string) => Date.parse(day) / millisecondsInDay;
  const middle = middleOf(dated.map(({ day }) => dayNumber(day)));
  const weekZero = middleOf(dated.map(({ day, week }) => dayNumber(day) - 7 * week));

  return ({ date, day, week }: (typeof dated)[number]) => {
    const fromMiddle = Math.abs(dayNumber(day) - middle);
    const daysLate = dayNumber(day) - (weekZero + 7 * week);
    const isOutOfOrder = daysLate < -MOST_DAYS_EARLY || daysLate > MOST_DAYS_LATE;
    if (fromMiddle <= LONGEST_SEASON_DAYS / (isOutOfOrder ? 2 : 1)) return undefined;
    const distance = fromMiddle > LONGEST_SEASON_DAYS ? 'over a year' : 'far';
    return `${quoted(date.text)} reads as ${inFull(day)}, ${distance} from the other fixtures. Check the year, ${day.slice(0, 4)}.`;
  };
}

/** Gives each entry its `day`, reading all of a file's dates in one order, and any doubt about its year. */
export function withDays<Entry extends Dated>(entries: Entry[], findings: Findings) {
  const order = settleOrder(entries, findings);
  const dated = order ? entries.map((entry) => ({ ...entry, day: entry.date.readings[order] })) : [];
  const yearProblemOf = yearChecker(dated);
  return dated.map((entry) => ({ ...entry, yearProblem: yearProblemOf(entry) }));
}
