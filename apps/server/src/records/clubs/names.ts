import type { Club } from '@floodlit/league/clubs';
import { tidyCell } from '@floodlit/league/imports';
import { range } from 'es-toolkit';

/** Equal for two typings of a name: case, invisible marks and the shape of an apostrophe or a dash don't count. */
export const nameKey = (name: string) =>
  tidyCell(name)
    .toLowerCase()
    .replace(/[‘’´`]/g, "'")
    .replace(/\p{Pd}/gu, '-');

/** Words in a club's name that don't tell it from another. */
const COMMON_WORDS = ['THE', 'FC', 'AFC'];

/** A short name that none of `taken` is: the name's first letters, or else others of its letters, or else a number. */
export function freshShortName(name: string, taken: string[]) {
  const all = name
    .toUpperCase()
    .normalize()
    .split(' ')
    .map((word) => word.replace(/[^\p{L}\p{N}]/gu, ''));
  const words = all.filter((word) => word && !COMMON_WORDS.includes(word)).map((word) => [...word]);
  const [first = 'C', second = '', ...rest] = words.flat();
  const initials = words.slice(1).map(([letter]) => letter);
  const candidates = [
    ...[rest[0], ...initials, ...rest].map((third = '') => first + second + third),
    ...range(1, 1000).map((number) => (number < 100 ? first + number : String(number))),
  ];
  return candidates.find((short) => [...short].length > 1 && !taken.includes(short)) ?? first + first;
}

/** Clubs that join `present` from other seasons, each with another short name if its own is now taken. */
export function withFreeShortNames(joining: Club[], present: Club[]) {
  const taken = present.map(({ shortName }) => shortName);
  const wanted = joining.map(({ shortName }) => shortName);
  return joining.map((club) => {
    const isFree = !taken.includes(club.shortName);
    const shortName = isFree ? club.shortName : freshShortName(club.name, [...taken, ...wanted]);
    taken.push(shortName);
    return { ...club, shortName };
  });
}
