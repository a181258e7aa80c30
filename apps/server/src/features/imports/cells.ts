import type { Club } from '@floodlit/league/clubs';
import {
  FORMULA_ERROR,
  NOTHING,
  SKIP_ROWS,
  unescapeCell,
  type ImportQuestion,
} from '@floodlit/league/imports';
import { memoize, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { flatMapPaced } from '../../platform/pacing';
import { nameKey } from '../../records/clubs/names';
import { either, quoted, shortened, type Findings, type SheetRow } from './findings';
import { plainWord } from './headings';

export const EMPTY = "This cell can't be empty.";

/** All that a column can hold, from which the admin says what an unknown value means. */
interface Choices {
  subject: string;
  /** `text` is what the cell would have said. */
  options: { value: string; label: string; text: string }[];
}

/** A cell that `find` understands, or else the message. */
export const lookedUp = <Value>(
  find: (text: string) => Value | undefined,
  message: string,
  choices?: Choices,
) =>
  z.string().transform((input, { issues }) => {
    const value = find(input);
    if (value === undefined) issues.push({ code: 'custom', input, message, params: choices });
    return value ?? z.NEVER;
  });

/** One of a few values, each with the other words that people write for it. The first of those is its label. */
export function choice<Value extends string>(
  subject: string,
  otherWords: Record<Value, [string, ...string[]]>,
) {
  const values = Object.keys(otherWords) as Value[];
  const meant = new Map(values.flatMap((value) => otherWords[value].map((word) => [plainWord(word), value])));
  for (const value of values) meant.set(plainWord(value), value);
  return lookedUp((text) => meant.get(plainWord(text)), `Write ${either.format(values)}.`, {
    subject,
    options: values.map((value) => ({ value, label: otherWords[value][0], text: value })),
  });
}

/** A number with a decimal point or comma, and perhaps a unit. 1.000 may be a thousand, so it is refused. */
export const numeric = (rule: z.ZodNumber, unit: RegExp | '' = '') =>
  z
    .string()
    .overwrite((text) => text.normalize('NFKC').replace(unit, '').trim())
    .transform((text) => (/^\d+([.,]\d\d?)?$/.test(text) ? Number(text.replace(',', '.')) : NaN))
    .pipe(rule);

/** A club by its name, or by a short name that is only its own. */
export function clubAmong(clubs: Club[]) {
  const named = new Map<string, Club | undefined>();
  for (const club of clubs) {
    const short = nameKey(club.shortName);
    named.set(short, named.has(short) ? undefined : club);
  }
  for (const club of clubs) named.set(nameKey(club.name), club);
  return lookedUp(
    memoize((text: string) => named.get(nameKey(text))),
    'No club has this name. Check its spelling, or add the club first.',
    { subject: 'club', options: clubs.map(({ id, name }) => ({ value: id, label: name, text: name })) },
  );
}

const valueQuestion = ({ subject, options }: Choices, text: string): ImportQuestion => ({
  id: `${subject}:${shortened(text).toLowerCase()}`,
  title: `Which ${subject} is ${quoted(text)}?`,
  detail: 'Your answer goes for every row that has it.',
  options: [...options, { value: SKIP_ROWS, label: 'Skip those rows' }],
});

function damageIn(text: string) {
  if (FORMULA_ERROR.test(text)) return `${quoted(text)} is a formula's error.`;
  return text.includes('\ufffd') && `${quoted(text)} has lost a letter.`;
}

/** The rows whose cells all fit the shape. Each cell that doesn't is a problem, or a question if it has few options. */
export function readCells<Shape extends z.ZodRawShape>(rows: SheetRow[], shape: Shape, findings: Findings) {
  const schema = z.object(shape);

  function faultsIn(row: number, given: SheetRow['cells'], error: z.ZodError) {
    return uniqBy(error.issues, ({ path }) => path[0]).map((issue) => {
      const column = String(issue.path[0]);
      const text = given[column];
      const problem = {
        row,
        column,
        cause: text ? `${quoted(text)} can't be used. ${issue.message}` : EMPTY,
      };
      const choices = issue.code === 'custom' ? (issue.params as Choices | undefined) : undefined;
      if (!text || !choices?.options.length) return { problem };
      const question = valueQuestion(choices, text);
      const answer = findings.answerTo(question.id);
      return {
        problem,
        question,
        answer,
        meant: choices.options.find(({ value }) => value === answer)?.text,
      };
    });
  }

  return flatMapPaced(rows, ({ row, cells, isFaulty }) => {
    if (isFaulty) return [];
    const given: SheetRow['cells'] = {};
    for (const [column, text] of Object.entries(cells)) {
      const damage = damageIn(text);
      if (damage) {
        findings.problem(row, column, damage);
        return [];
      }
      if (text && !NOTHING.test(text)) given[column] = unescapeCell(text);
    }
    const { success, data, error } = schema.safeParse(given);
    if (success) return [{ row, ...data }];

    const faults = faultsIn(row, given, error);
    if (faults.some(({ answer }) => answer === SKIP_ROWS)) return [];
    // A row with other faults may be no record at all, but a total or a note, so nothing is asked about it.
    const isAskable = faults.every(({ question }) => question);
    for (const { problem, question, meant } of faults) {
      if (meant) given[problem.column] = meant;
      else if (question && isAskable) findings.ask(question, problem);
      else findings.problem(row, problem.column, problem.cause);
    }
    return faults.every(({ meant }) => meant) ? [{ row, ...schema.parse(given) }] : [];
  });
}
