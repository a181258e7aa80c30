import { plainText } from '../search';

/** What people and browsers add after a name: "-crest", " (1)", ".jpg". */
const ENDING = /([\s_.-]+(crest|badge|logo|photo))?(\s*\(\d+\))?\.\w+$/i;

/** Equal for spellings that differ in case, accents or punctuation, or in the order of their words. */
function keysOf(name: string) {
  const words =
    plainText(name.normalize())
      .replaceAll("'", '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  // The order of a number's parts matters.
  return /\d/.test(name) ? [words.join('')] : [words.join(''), [...words].sort().join('')];
}

/** Gives a function that finds everyone whom a file is named after. */
export function fileNameMatcher<Owner>(owners: Owner[], namesOf: (owner: Owner) => string[]) {
  const byKey = new Map<string, Owner[]>();
  for (const owner of owners) {
    for (const key of namesOf(owner).flatMap(keysOf))
      if (key) byKey.set(key, [...(byKey.get(key) ?? []), owner]);
  }
  const named = (name: string) => [...new Set(keysOf(name).flatMap((key) => byKey.get(key) ?? []))];

  return (fileName: string) => {
    const stem = fileName.replace(ENDING, '');
    const found = named(stem);
    // A sign-up form saves an upload as "IMG_1234 - Its Sender".
    return found.length > 0 ? found : named(stem.replace(/^.* - /, ''));
  };
}
