import { z } from 'zod';
import { Player } from '../accounts';
import { defineRoutes, Id, IdParams, InSeason } from '../api';

const HexColour = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Give a colour as # and six hex digits.');

/** A club's colours, from which its shirt is drawn, and its shield when it has no crest. */
export const Kit = z.object({
  primary: HexColour,
  secondary: HexColour,
  pattern: z.enum(['sash', 'hoops', 'stripes', 'chevron', 'halves']),
});
export type Kit = z.infer<typeof Kit>;

/** What becomes of a withdrawn club's matches: all are void, or the unplayed ones are awarded. */
export const Withdrawal = z.enum(['void', 'award'], 'The results must be void or award.');
export type Withdrawal = z.infer<typeof Withdrawal>;

/** A club as it is in one season. It keeps its id from season to season. */
export const Club = z.object({
  id: Id,
  name: z.string(),
  shortName: z.string(),
  crestUrl: z.string().nullable(),
  kit: Kit,
  withdrawal: Withdrawal.nullable().default(null),
});
export type Club = z.infer<typeof Club>;

export const clubRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/clubs',
    summary: "A season's clubs, by name",
    access: 'member',
    query: InSeason,
    answer: z.object({ clubs: z.array(Club) }),
    follows: ['clubs'],
  },
  one: {
    method: 'GET',
    path: '/clubs/:id',
    summary: 'A club and its squad; for a closed season, the squad that it ended with',
    access: 'member',
    params: IdParams,
    query: InSeason,
    answer: Club.extend({ squad: z.array(Player) }),
    follows: ['clubs', 'members'],
  },
});
