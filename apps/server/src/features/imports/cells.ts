import type { Club } from '@floodlit/league/clubs';
import { z } from 'zod';
import { flatMapPaced } from '../../platform/pacing';
import { nameKey } from '../../records/clubs/names';
import { quoted, type Findings } from './findings';
import { plainWord } from './headings';
import type { SheetRow } from './sheet';

export const EMPTY = "This cell can't be empty.";

const NOTHING = /^(\p{Pd}+|n\/a|null)$/iu;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!)$/;

const either = new Intl.ListFormat('en-GB', { type: 'disjunction' });

/** One of a few values, each of which people also write in other words. */
export function choice<Value extends string>(otherWords: Record<Value, string[]>) {
  const values = Object.keys(otherWords) as Value[];
  const meant = new Map(
    values.flatMap((value) => [value, ...otherWords[value]].map((word) => [plainWord(word), value])),
  );
  return lookedUp((text) => meant.get(plainWord(text)), `Write ${either.format(values)}.`);
}

/** A cell that `find` understands, or else the message. */
export const lookedUp = <Value>(find: (text: string) => Value | undefined, message: string) =>
  z.string().transform((input, { issues }) => {
    const value = find(input);
    if (value === undefined) issues.push({ code: 'custom', input, message });
    return value ?? z.NEVER;
  });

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
    (text) => named.get(nameKey(text)),
    'No club has this name. Check its spelling, or add the club first.',
  );
}

/** The rows whose cells all fit the shape. Each cell that doesn't is a problem. */
export function readCells<Shape extends z.ZodRawShape>(rows: SheetRow[], shape: Shape, findings: Findings) {
  const schema = z.object(shape);
  return flatMapPaced(rows, ({ row, cells }) => {
    const given: SheetRow['cells'] = {};
    for (const [column, text = ''] of Object.entries(cells)) {
      if (FORMULA_ERROR.test(text)) {
        findings.problem(row, column, `${quoted(text)} is a formula's error. Mend it in the spreadsheet.`);
        return [];
      }
      if (!NOTHING.test(text)) given[column] = text;
    }
    const { data, error } = schema.safeParse(given);
    for (const [column, causes] of Object.entries<string[] | undefined>(
      error ? z.flattenError(error).fieldErrors : {},
    )) {
      const text = given[column];
      findings.problem(row, column, text ? `${quoted(text)} can't be used. ${causes?.[0]}` : EMPTY);
    }
    return data ? [{ row, ...data }] : [];
  });
}
