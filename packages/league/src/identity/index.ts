import { z } from 'zod';

const ArenaDetails = z.object({ name: z.string(), address: z.string().nullable() });

const Arenas = z.object({ A: ArenaDetails, B: ArenaDetails });
export type Arenas = z.infer<typeof Arenas>;

export const UNNAMED_ARENAS: Arenas = {
  A: { name: 'Arena A', address: null },
  B: { name: 'Arena B', address: null },
};

/** What the league calls itself and its arenas. */
export const LeagueIdentity = z.object({
  name: z.string().nullable().default(null),
  logoUrl: z.string().nullable().default(null),
  arenas: Arenas.default(UNNAMED_ARENAS),
});
export type LeagueIdentity = z.infer<typeof LeagueIdentity>;

/** Gives the function that names an arena, wherever one is shown. */
export const arenaNamer = (league: { arenas: Arenas }) => (arena: keyof Arenas) => league.arenas[arena].name;

export type ArenaNamer = ReturnType<typeof arenaNamer>;
