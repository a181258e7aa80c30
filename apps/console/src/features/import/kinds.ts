import type { ImportKind } from '@floodlit/league/imports';
import { upperFirst } from 'es-toolkit';

/** In the order in which a new league needs them. */
export const KINDS = [
  {
    kind: 'clubs',
    title: 'Clubs',
    purpose: 'Their names come first: members and fixtures refer to them.',
    matchedBy: 'name or short name',
  },
  {
    kind: 'members',
    title: 'Members',
    purpose: 'Each then sets a password in the app, by e-mailed code.',
    matchedBy: 'e-mail',
  },
  {
    kind: 'fixtures',
    title: 'Fixtures',
    purpose: 'The season’s programme, with any results so far.',
    matchedBy: 'their clubs, and week or kick-off',
  },
] as const satisfies { kind: ImportKind; title: string; purpose: string; matchedBy: string }[];

export const importPath = (kind: ImportKind) => `/league/import?kind=${kind}`;

const COLUMN_NAMES: Partial<Record<string, string>> = {
  email: 'E-mail',
  member_no: 'Member number',
  shirt_no: 'Shirt number',
  photo_url: 'Photo link',
  crest_url: 'Crest link',
  home: 'Home club',
  away: 'Away club',
};

export const columnName = (column: string) => COLUMN_NAMES[column] ?? upperFirst(column.replace('_', ' '));
