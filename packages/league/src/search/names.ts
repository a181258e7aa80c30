import { deburr } from 'es-toolkit/string';

export const MAX_SEARCH_LENGTH = 80;

// A phone's keyboard types a curly apostrophe where a spreadsheet has a straight one.
const plain = (text: string) => deburr(text.toLowerCase()).replace(/[‘’ʼ`´]/g, "'");

/** The words of a search, blind to case and accents. Every character is plain text. */
export const searchWords = (search: string) => plain(search).split(/\s+/).filter(Boolean);

/** What a search looks through: the name, and the name unpunctuated, so that "obrien" finds O'Brien. */
export function searchableName(name: string) {
  const text = plain(name);
  return `${text} ${text.replace(/['.-]/g, '')}`;
}

/** Tells whether a name holds every word of `search`, in any order. A blank search matches all. */
export function nameMatcher(search: string) {
  const words = searchWords(search);
  return (name: string) => words.every((word) => searchableName(name).includes(word));
}
