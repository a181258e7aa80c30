import type { ImportKind } from './contract';

export const IMPORT_COLUMNS = {
  clubs: { required: ['name', 'short_name'], optional: ['crest_url'] },
  members: {
    required: ['name', 'email', 'gender', 'club', 'position'],
    optional: ['role', 'status', 'member_no', 'photo_url', 'price', 'shirt_no'],
  },
  fixtures: {
    required: ['week', 'date', 'time', 'arena', 'home', 'away'],
    optional: ['home_goals', 'away_goals'],
  },
} as const satisfies Record<ImportKind, { required: string[]; optional: string[] }>;

const EXAMPLE_ROWS: Record<ImportKind, string[]> = {
  clubs: ['Example United,EXU,', 'Example Town,EXT,'],
  members: [
    'Alex Example,alex@example.com,F,Example United,MID,captain,approved,,,9.5,8',
    'Sam Example,sam@example.com,M,Example Town,GK,,,,,,',
  ],
  fixtures: [
    '1,2030-09-19,19:00,A,Example United,Example Town,,',
    '2,2030-09-26,20:00,B,Example Town,Example United,,',
  ],
};

/** A CSV file to fill in: every heading, and two rows to replace. */
export function importTemplate(kind: ImportKind) {
  const { required, optional } = IMPORT_COLUMNS[kind];
  return [[...required, ...optional].join(','), ...EXAMPLE_ROWS[kind], ''].join('\r\n');
}
