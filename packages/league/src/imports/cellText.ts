/** What people write in a cell to say that it is empty. */
export const NOTHING = /^(\p{Pd}+|n\/a|null)$/iu;
export const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!|SPILL!|CALC!)$/;

const FORMULA = /^\s*[=+\-@＝＋－＠]/;
/** Text that a spreadsheet would turn into another number or a date: 007, 1E5, 26-04, or over 11 digits. */
const MISTAKEN_FOR_A_NUMBER = /^(0\d+|\d{12,}|\d+E\+?\d+|\d+([-/.,:]\d+)+)$/i;
const QUOTED = /^"([^"]*)"$/;

const withoutStraySpace = (text: string) =>
  text
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** A cell without the invisible marks, extra spaces and quotation marks that pasting and saving leave. */
export const tidyCell = (cell: string) => withoutStraySpace(cell).replace(QUOTED, '$1').trim().normalize();

function needsApostrophe(text: string) {
  const bare = withoutStraySpace(text).replace(/^'+/, '');
  return [FORMULA, MISTAKEN_FOR_A_NUMBER, NOTHING, FORMULA_ERROR, QUOTED].some((form) => form.test(bare));
}

/** Puts an apostrophe before text that a spreadsheet, or the import, would take for something else. */
export const escapeCell = (text: string) => (needsApostrophe(text) ? `'${text}` : text);

/** Undoes `escapeCell`, and leaves a name such as 't Hart alone. */
export const unescapeCell = (cell: string) =>
  cell.startsWith("'") && needsApostrophe(cell) ? cell.slice(1) : cell;
