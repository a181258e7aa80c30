import { IMPORT_COLUMNS, readableColumns, type ImportKind } from '@floodlit/league/imports';
import { uniq } from 'es-toolkit';

export const MAX_TITLE_ROWS = 30;

/** Letters and digits only, so that "Short Name", "short_name" and "shortName" are one word. */
export const plainWord = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

type Headings = Partial<Record<string, string[]>>;

const SURE: Headings = {
  name: ['full name', 'member name', 'player name', 'player'],
  first_name: ['first', 'first names', 'given name', 'given names', 'forename', 'forenames', 'name first'],
  last_name: ['last', 'surname', 'family name', 'name last'],
  short_name: ['short', 'abbreviation'],
  crest_url: ['crest'],
  email: ['email address'],
  club: ['club name', 'team'],
  member_no: ['member number', 'member id'],
  shirt_no: ['shirt', 'shirt number', 'squad no', 'squad number', 'jersey', 'jersey number'],
  photo_url: ['photo'],
  week: ['gameweek', 'round'],
  time: ['kick-off', 'kick-off time'],
  home: ['home club', 'home team'],
  away: ['away club', 'away team'],
  home_goals: ['home score'],
  away_goals: ['away score'],
};

/** These count only where no sure heading names the column. */
const LIKELY: Record<ImportKind, Headings> = {
  clubs: { name: ['club', 'club name', 'team', 'team name'], short_name: ['abbr', 'initials'] },
  members: {
    name: ['member', 'first and last name'],
    email: ['mail', 'contact email', 'work email'],
    gender: ['sex', 'M/F'],
    club: ['team name', 'squad'],
    position: ['pos'],
    member_no: ['membership no', 'membership number'],
  },
  fixtures: {
    week: ['wk', 'GW', 'matchweek', 'matchday', 'week no', 'week number', 'round number'],
    date: ['match date', 'fixture date'],
    time: ['KO', 'KO time', 'start', 'start time', 'match time'],
    arena: ['pitch', 'venue', 'ground', 'field', 'court', 'location'],
    home: ['home side', 'team 1'],
    away: ['away side', 'team 2', 'visitors'],
  },
};

/** What a form's question adds to a heading, as in "Which team do you play for?" or "Gender (M/F)". */
const ASKING =
  /\([^()]*\)|\b(what['’]s|what|which|is|are|your|you|do|the|for|in|play|playing|preferred|main|usual|please|enter|select|choose)\b/gi;

/** Reads the headings of one kind of file. */
export function headingReader(kind: ImportKind) {
  const columns = readableColumns(kind);
  const optional: readonly string[] = IMPORT_COLUMNS[kind].optional;
  const byHeading = (headings: Headings) =>
    columns.flatMap((column) =>
      [column, ...(headings[column] ?? [])].map((heading) => [plainWord(heading), column] as const),
    );
  const sure = new Map(byHeading(SURE));
  const known = new Map([...sure, ...byHeading(LIKELY[kind])]);

  function columnNamed(heading: string) {
    const asked = known.get(plainWord(heading.replace(ASKING, '')));
    return known.get(plainWord(heading)) ?? (asked && !optional.includes(asked) ? asked : undefined);
  }

  return {
    /** How many columns these cells would name as headings. */
    score: (cells: string[]) => uniq(cells.flatMap((cell) => columnNamed(cell) ?? [])).length,

    /** What each heading names. Of two for one column, one with cells under it wins, and then a sure one. */
    columnsOf(headings: string[], isFilled: (index: number) => boolean) {
      const claims = headings.map((heading, index) => ({
        column: columnNamed(heading),
        strength: 2 * Number(isFilled(index)) + Number(sure.has(plainWord(heading))),
      }));
      return claims.map(({ column, strength }) =>
        column && !claims.some((other) => other.column === column && other.strength > strength)
          ? column
          : null,
      );
    },
  };
}

/** Where a table starts among a file's first rows: at the one that names the most columns, or else the widest. */
export function findHeadings(kind: ImportKind, firstRows: string[][]) {
  const { score } = headingReader(kind);
  const scores = firstRows.map(score);
  const ranks = scores.some(Boolean)
    ? scores
    : firstRows.map((cells) => cells.filter((cell) => cell.trim()).length);
  return ranks.indexOf(Math.max(...ranks));
}

/** What a table with these headings lists, if that is plain. A club needs only a name, so it is tried last. */
export function kindOfFile(headings: string[]): ImportKind | undefined {
  const names = (kind: ImportKind) => headingReader(kind).score(headings);
  if (names('fixtures') >= 4) return 'fixtures';
  if (names('members') >= 4) return 'members';
  return names('clubs') >= 1 ? 'clubs' : undefined;
}
