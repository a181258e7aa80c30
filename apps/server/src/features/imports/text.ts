import { isUtf8 } from 'node:buffer';
import { legacyHookDecode as decode } from '@exodus/bytes/encoding-lite.js';
import { Encoding } from '@floodlit/league/imports';
import { uniq, uniqBy } from 'es-toolkit';
import { UnreadableFile } from './files';
import { either, quoted, shortened, type Findings } from './findings';

const WORDS_PAST_ASCII = /[^,;\t|"\r\n]{0,24}\P{ASCII}[^,;\t|"\r\n]{0,24}/gu;
/** What Western European text holds besides ASCII: accented letters, prices, apostrophes and dashes. */
const WESTERN = /(?<![À-ÿ])[À-ÿ]{1,3}|[£€](?!\p{L})|’(?=\p{Lu}|s\b|\s)|(?<!\p{L})[–—]|\u00a0/gu;

/** Each distinct way to read the bytes, labelled with just enough of the file's words to tell it from the others. */
function readingsOf(bytes: Uint8Array) {
  const readings = Encoding.options.map((value) => ({
    value,
    words: uniq(decode(bytes, value).match(WORDS_PAST_ASCII) ?? []),
  }));
  const distinct = uniqBy(readings, ({ words }) => words.join());
  const telling = distinct.flatMap(({ words }) =>
    distinct.map((other) => words.findIndex((word, index) => word !== other.words[index])),
  );
  return distinct.map(({ value, words }) => ({
    value,
    label: words
      .filter((_, index) => telling.includes(index))
      .map(shortened)
      .join(', '),
  }));
}

/**
 * A file's text, or undefined while the admin has yet to say which 8-bit encoding it is in. A script can't be
 * shown a name, so for one that `isScripted`, Western European text is Windows-1252.
 */
export function textOf(bytes: Uint8Array, findings: Findings, isScripted: boolean) {
  // A byte-order mark overrides the encoding that is named.
  const [unicode, western] = [decode(bytes, 'utf-8'), decode(bytes, 'windows-1252')];
  if (unicode.includes('\0')) {
    throw new UnreadableFile(
      "This isn't a CSV file. In your spreadsheet, choose Save As, then CSV UTF-8 or .xlsx.",
    );
  }
  if (unicode === western || isUtf8(bytes)) return unicode;
  const { data: encoding } = Encoding.safeParse(findings.answerTo('encoding'));
  if (encoding) return decode(bytes, encoding);
  if (isScripted && !/\P{ASCII}/u.test(western.replace(WESTERN, ''))) {
    return western;
  }

  const options = readingsOf(bytes);
  const named = options.slice(0, 3).map(({ value, label }) => `${quoted(label)} (${value})`);
  findings.ask(
    {
      id: 'encoding',
      title: 'Which is spelt rightly?',
      detail: 'This file doesn’t say how it stores accents. If none is right, save it as .xlsx or CSV UTF-8.',
      options,
    },
    { row: null, column: null, cause: `This file may say ${either.format(named)}. Choose its encoding.` },
  );
  return undefined;
}
