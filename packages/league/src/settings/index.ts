import { z } from 'zod';
import { defineRoutes, oneLine, Seen, WebUrl } from '../api';

const ADDRESS_HINT = 'Give an address such as https://league.example.org.';

/** The server is always at the root of its host, so a pasted page's address is cut down to that. */
const Address = z
  .url({ protocol: /^https?$/, error: ADDRESS_HINT, abort: true })
  .max(300, ADDRESS_HINT)
  .pipe(z.string().overwrite((url) => new URL(url).origin));

const ArenaEntry = z.object({
  name: oneLine("The arena's name", 24),
  address: oneLine("The arena's address", 160).nullable(),
});

/** What the admin sets once for the whole league, whatever the season. */
export const LeagueSettings = z.object({
  name: oneLine("The league's name", 60).nullable(),
  logoUrl: z.string().nullable(),
  arenas: z
    .object({ A: ArenaEntry, B: ArenaEntry })
    .refine(({ A, B }) => A.name.toLowerCase() !== B.name.toLowerCase(), {
      path: ['B', 'name'],
      message: 'The two arenas need different names.',
    }),
  /** Where members reach this server. Links in e-mails start with it. */
  address: Address.nullable(),
  /** The league's privacy policy, which the app links to. */
  privacyUrl: WebUrl.nullable(),
});
export type LeagueSettings = z.infer<typeof LeagueSettings>;

export const settingsRoutes = defineRoutes({
  privacy: {
    method: 'GET',
    path: '/privacy',
    summary: "Where to read the league's privacy policy",
    access: 'public',
    answer: LeagueSettings.pick({ privacyUrl: true }),
  },
  read: {
    method: 'GET',
    path: '/admin/settings',
    summary: "The league's settings",
    access: 'admin',
    answer: LeagueSettings,
    follows: ['settings'],
  },
  save: {
    method: 'PATCH',
    path: '/admin/settings',
    summary: 'Change the settings that are given',
    access: 'admin',
    body: LeagueSettings.omit({ logoUrl: true }).partial().extend({ seen: Seen }),
    answer: LeagueSettings,
  },
});
