import type { ImportKind } from '@floodlit/league/imports';

/** In the order in which a new league needs them. */
export const KINDS = [
  {
    kind: 'clubs',
    title: 'Clubs',
    purpose: 'Their names come first: members and fixtures refer to them.',
    matchedBy: 'name',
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
    matchedBy: 'week, home club and away club',
  },
] as const satisfies { kind: ImportKind; title: string; purpose: string; matchedBy: string }[];

export const importPath = (kind: ImportKind) => `/league/import?kind=${kind}`;
