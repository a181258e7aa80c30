import { deburr } from 'es-toolkit/string/deburr';

export const MAX_SEARCH_LENGTH = 80;

/** Without case or accents. A phone's keyboard types a curly apostrophe where a spreadsheet has a straight one. */
export const plainText = (text: string) => deburr(text.toLowerCase()).replace(/[‘’ʼ`´]/g, "'");

/** What a search looks through: the name, and the name unpunctuated, so that "obrien" finds O'Brien. */
export function searchableName(name: string) {
  const text = plainText(name);
  return `${text} ${text.replace(/['.-]/g, '')}`;
}

/** Tells whether a `searchableName` holds every word of `search`, in any order. A blank search matches all. */
export function wordMatcher(search: string) {
  const words = plainText(search).split(/\s+/);
  return (searchable: string) => words.every((word) => searchable.includes(word));
}

/** The same for a name as it is written. */
export function nameMatcher(search: string) {
  const matches = wordMatcher(search);
  return (name: string) => matches(searchableName(name));
}
