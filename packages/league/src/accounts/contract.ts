import { z } from 'zod';
import { defineRoutes, Done, Id, IdParams, Seen } from '../api';
import { LeagueIdentity } from '../identity';
import { LeagueRules } from '../seasons';
import { Member, MemberStatus } from './member';
import { Site } from './passwordLinks';

const MAX_PASSWORD_LENGTH = 200;
const PASSWORD_TOO_LONG = `A password can have at most ${MAX_PASSWORD_LENGTH} characters.`;

export const Email = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail address.')
  .max(254, 'This e-mail address is too long.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address such as name@example.com.');

export const Credentials = z.object({
  email: Email,
  password: z
    .string('Enter your password.')
    .min(1, 'Enter your password.')
    .max(MAX_PASSWORD_LENGTH, PASSWORD_TOO_LONG),
});

export const CodeRequest = z.object({
  email: Email,
  /** Where the e-mail's link opens: the app, unless given. */
  site: Site.optional(),
});

export const PasswordChange = z.object({
  email: Email,
  /** Eight digits, or the long code of the e-mail's link. */
  code: z
    .string('Enter the eight-digit code from the e-mail.')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^(\d{8}|[\da-f]{32})$/, 'Enter the eight-digit code from the e-mail.'),
  password: z
    .string('Choose a password.')
    .min(8, 'Choose a password of at least 8 characters.')
    .max(MAX_PASSWORD_LENGTH, PASSWORD_TOO_LONG),
});

export const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof Tokens>;

const SignedIn = Tokens.extend({ member: Member });
const RefreshTokenBody = Tokens.pick({ refreshToken: true });

export const accountRoutes = defineRoutes({
  about: {
    method: 'GET',
    path: '/about',
    summary: "The league's name and logo, and where to join it",
    access: 'public',
    answer: LeagueIdentity.omit({ arenas: true }).extend({ websiteUrl: z.string().nullable() }),
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: Credentials,
    answer: SignedIn,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens; it stays good until its successor is used',
    access: 'public',
    body: RefreshTokenBody,
    answer: SignedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: "End the refresh token's session",
    access: 'public',
    body: RefreshTokenBody,
    answer: Done,
  },
  requestCode: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'E-mail a code and a link for setting a password',
    access: 'public',
    body: CodeRequest,
    answer: Done,
  },
  setPassword: {
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Set a password with an e-mailed code, end other sessions and sign in',
    access: 'public',
    body: PasswordChange,
    answer: SignedIn,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: "The caller's record and, if they may see the league, its name, arenas, rules and time zone",
    access: 'account',
    answer: z.object({
      member: Member,
      league: LeagueRules.extend({
        ...LeagueIdentity.shape,
        timeZone: z.string(),
        seasonId: Id.nullable().default(null),
      }).nullable(),
    }),
    follows: ['members', 'rules', 'settings'],
  },
  setStatus: {
    method: 'PUT',
    path: '/admin/members/:id/status',
    summary: 'Approve or reject an account',
    access: 'admin',
    params: IdParams,
    body: z.object({ status: MemberStatus, seen: Seen }),
    answer: Member,
  },
});
