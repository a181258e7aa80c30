import { z } from 'zod';

/** Where a link opens. */
export const Site = z.enum(['app', 'console']);
export type Site = z.infer<typeof Site>;

export type PasswordLink = { email: string; code: string };

/** The code follows a #, which a browser sends to no server, so it stays out of every log. */
export const passwordLinkTo = (leagueAddress: string, site: Site, link: PasswordLink) =>
  `${leagueAddress}/${site}/set-password#${new URLSearchParams(link).toString()}`;

export function passwordLinkIn({ pathname, hash }: { pathname: string; hash: string }): PasswordLink | null {
  const fields = new URLSearchParams(hash.slice(1));
  const [email, code] = [fields.get('email'), fields.get('code')];
  return pathname.endsWith('/set-password') && email && code ? { email, code } : null;
}
