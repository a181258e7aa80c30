import { z } from 'zod';

/** A zone's own name, since iOS may refuse an alias such as US/Eastern. Empty if there is no such zone. */
function ownNameOf(timeZone: string) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return '';
  }
}

const numberBetween = (min: number, max: number) => {
  const hint = `a whole number from ${min} to ${max}`;
  return z.coerce.number(hint).int(hint).min(min, hint).max(max, hint);
};

const ProxyRange = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const isProxyList = (list: string) =>
  list.split(',').every((range) => ProxyRange.safeParse(range.trim()).success);

const SECRET_HINT = 'a random string of at least 32 characters, as from `openssl rand -hex 32`';
const SENDER_HINT = 'a sender such as "League <league@example.com>"';
const ZONE_HINT = "the league's time zone, such as Europe/London";

// Each message completes the sentence "Set it to …".
const Environment = z.object({
  DATABASE_URL: z.string('a postgres:// address').regex(/^postgres(ql)?:\/\//, 'a postgres:// address'),
  TOKEN_SECRET: z.string(SECRET_HINT).min(32, SECRET_HINT),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string(SENDER_HINT).includes('@', SENDER_HINT),
  TIME_ZONE: z.string(ZONE_HINT).overwrite(ownNameOf).min(1, ZONE_HINT),
  WEBSITE_URL: z.url({ protocol: /^https?$/, error: 'an http:// or https:// address' }).optional(),
  /** The addresses or ranges of reverse proxies whose X-Forwarded headers are believed, with commas between. */
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, '"loopback", or IP addresses or ranges with commas between')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: numberBetween(0, 65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info'], 'silent, error, warn or info').default('info'),
  ACCESS_TOKEN_SECONDS: numberBetween(1, 86_400).default(900),
});

export type Settings = z.infer<typeof Environment>;

export const SETTING_NAMES = Environment.keyof().options;

/** Throws an error that names each missing or wrong setting, and never its value. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = Environment.safeParse(given);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${name in given ? 'not valid' : 'missing'}. Set it to ${message}.`;
  });
  throw new Error(problems.join('\n'));
}
