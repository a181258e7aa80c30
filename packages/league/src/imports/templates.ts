import type { ImportKind } from './contract';

export const IMPORT_COLUMNS = {
  clubs: { required: ['name'], optional: ['short_name', 'crest_url'] },
  members: {
    required: ['name', 'email', 'gender', 'club', 'position'],
    optional: ['role', 'status', 'member_no', 'photo_url', 'price', 'shirt_no'],
  },
  fixtures: {
    required: ['week', 'date', 'time', 'arena', 'home', 'away'],
    optional: ['home_goals', 'away_goals'],
  },
} as const satisfies Record<ImportKind, { required: string[]; optional: string[] }>;

/** Everything that a column of this kind of file can be read as. A member's name may come in two parts. */
export const readableColumns = (kind: ImportKind): string[] => [
  ...IMPORT_COLUMNS[kind].required,
  ...(kind === 'members' ? ['first_name', 'last_name'] : []),
  ...IMPORT_COLUMNS[kind].optional,
];

/** The required columns that a file lacks, and the first that it has twice. */
export function columnProblems(kind: ImportKind, columns: (string | null)[]) {
  const hasNameInParts = columns.includes('first_name') && columns.includes('last_name');
  const required: readonly string[] = IMPORT_COLUMNS[kind].required;
  return {
    missing: required.filter((column) => !columns.includes(column) && !(column === 'name' && hasNameInParts)),
    repeated: columns.find((column, index) => column && columns.indexOf(column) < index),
  };
}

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
