import { FORMULA_ERROR } from '@floodlit/league/imports';
import { deburr } from 'es-toolkit';
import type { SheetRow } from './findings';
import { plainWord } from './headings';

const wordsOf = (name: string) => deburr(name).split(' ').map(plainWord).filter(Boolean);

/** Equal for two spellings of one name: case, accents, punctuation and the order of its words don't count. */
export const personKey = (name: string) => wordsOf(name).sort().join(' ');

const generationOf = (name: string) => wordsOf(name).find((word) => /^(jn?r|sn?r|junior|senior)$/.test(word));

/** People change their surnames. Those who share a mailbox tend to differ in their first names. */
export const hasSameFirstName = (one: string, other: string) =>
  wordsOf(one)[0] === wordsOf(other)[0] && generationOf(one) === generationOf(other);

/** Joins a name that a file gives in parts. */
export function withWholeName({ first_name, last_name, ...cells }: SheetRow['cells']): SheetRow['cells'] {
  const [first, last] = [first_name, last_name].map((part = '') =>
    /^(\p{Pd}+|n\/a)$/iu.test(part) ? '' : part,
  );
  const { name = '' } = cells;
  // Beside a surname alone, a column headed Name holds the first name.
  const isWhole =
    first || !last || (name.includes(' ') && wordsOf(last).every((word) => wordsOf(name).includes(word)));
  if (name && isWhole) return cells;
  const parts = [first || name, last ?? ''];
  const whole = parts.find((part) => FORMULA_ERROR.test(part)) ?? parts.join(' ').trim();
  return whole ? { ...cells, name: whole } : cells;
}
