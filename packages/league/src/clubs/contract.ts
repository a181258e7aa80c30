import { z } from 'zod';
import { Player } from '../accounts';
import { defineRoutes, Id, IdParams } from '../api';

const HexColour = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Give a colour as # and six hex digits.');

/** A club's colours, from which its shirt is drawn, and its shield when it has no crest. */
export const Kit = z.object({
  primary: HexColour,
  secondary: HexColour,
  pattern: z.enum(['sash', 'hoops', 'stripes', 'chevron', 'halves']),
});
export type Kit = z.infer<typeof Kit>;

export const Club = z.object({
  id: Id,
  name: z.string(),
  shortName: z.string(),
  crestUrl: z.string().nullable(),
  kit: Kit,
});
export type Club = z.infer<typeof Club>;

export const clubRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/clubs',
    summary: 'Every club, by name',
    access: 'member',
    answer: z.object({ clubs: z.array(Club) }),
    follows: ['clubs'],
  },
  one: {
    method: 'GET',
    path: '/clubs/:id',
    summary: 'A club and its approved players',
    access: 'member',
    params: IdParams,
    answer: Club.extend({ squad: z.array(Player) }),
    follows: ['clubs', 'members'],
  },
});
