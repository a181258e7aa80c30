import { z } from 'zod';

const MINUTE_MS = 60_000;
const PLAY_STORE_MAX = 2_100_000_000;
const ID_HINT = 'APP_ID must be a reversed domain name in letters and digits, such as org.example.league.';
const NUMBER_HINT = `BUILD_NUMBER must be a whole number from 1 to ${PLAY_STORE_MAX}.`;

const BuildSettings = z.object({
  // Android refuses a hyphen, and iOS an underscore.
  APP_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, ID_HINT)
    .default('app.floodlit.members'),
  // The stores refuse a number that doesn't rise. Minutes since 1970 rise on any computer, with no counter to keep.
  BUILD_NUMBER: z.coerce
    .number(NUMBER_HINT)
    .int(NUMBER_HINT)
    .min(1, NUMBER_HINT)
    .max(PLAY_STORE_MAX, NUMBER_HINT)
    .default(() => Math.floor(Date.now() / MINUTE_MS)),
});

/** What the stores know a build by. An empty variable counts as unset. */
export function readBuildSettings({ APP_ID, BUILD_NUMBER }: Record<string, string | undefined>) {
  const { data, error } = BuildSettings.safeParse({
    APP_ID: APP_ID || undefined,
    BUILD_NUMBER: BUILD_NUMBER || undefined,
  });
  if (error) throw new Error(error.issues.map(({ message }) => message).join('\n'));
  return data;
}
