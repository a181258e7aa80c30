/** Letters and digits only, so that "Short Name", "short_name" and "shortName" are one word. */
export const plainWord = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

const OTHER_HEADINGS: Partial<Record<string, string[]>> = {
  name: ['full name', 'member name', 'player name', 'player'],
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

/** Gives the one of `columns` that a heading names, if any. */
export function columnFinder(columns: readonly string[]) {
  const named = new Map(
    columns.flatMap((column) =>
      [column, ...(OTHER_HEADINGS[column] ?? [])].map((heading) => [plainWord(heading), column] as const),
    ),
  );
  return (heading: string) => named.get(plainWord(heading));
}
