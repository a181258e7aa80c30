import { z } from 'zod';
import { defineRoutes, Id, IdParams, Instant, oneLine, Seen, wholeNumber } from '../api';

export const MAX_BAN = 99;

export const Ban = z.object({
  /** For a ban that a card earned, the card's id. */
  id: Id,
  memberId: Id,
  cause: z.enum(['sending_off', 'yellows', 'admin']),
  /** The match of its card. */
  matchId: Id.nullable(),
  /** It covers the matches that kick off after this. */
  startsAt: Instant,
  matchCount: z.int(),
  matchesLeft: z.int(),
  /** Why the admin gave or changed it. */
  reason: z.string().nullable(),
  isLifted: z.boolean(),
});
export type Ban = z.infer<typeof Ban>;

export const BanEntry = z.object({
  memberId: Id,
  /** In all, with those already served. */
  matchCount: wholeNumber('The number of matches', 1, MAX_BAN),
  reason: oneLine('A reason', 200),
  isLifted: z.boolean().default(false),
  seen: Seen,
});
export type BanEntry = z.infer<typeof BanEntry>;

const follows = ['bans', 'fixtures', 'lineups', 'members'] as const;

export const banRoutes = defineRoutes({
  standing: {
    method: 'GET',
    path: '/bans',
    summary: 'The players who are banned, with the matches that each has still to miss',
    access: 'member',
    answer: z.object({ banned: z.array(Ban.pick({ memberId: true, matchesLeft: true })) }),
    follows,
  },
  all: {
    method: 'GET',
    path: '/admin/bans',
    summary: 'Every ban of every season with its cause, newest first',
    access: 'admin',
    answer: z.object({ bans: z.array(Ban) }),
    follows,
  },
  save: {
    method: 'PUT',
    path: '/admin/bans/:id',
    summary: 'Ban a player from the next kick-off, or lengthen, shorten or lift any ban',
    access: 'admin',
    params: IdParams,
    body: BanEntry,
    answer: Ban,
  },
});
