import { randomBytes } from 'node:crypto';
import { parseCookie, stringifySetCookie } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { digest, isSameDigest } from '../../platform/digest';

// The cookie has a mark for each of the last accounts to sign in on a device. A mark names nobody and opens
// nothing: it only gives the device its own count of failed sign-ins. So it outlasts a sign-out.
const COOKIE = 'floodlit-device';
const MOST_MARKS = 8;
// The longest that browsers allow.
const KEPT_SECONDS = 400 * 86_400;

const markOf = (secret: string, email: string, id: string) =>
  `${id}.${digest(secret, `device ${id} ${email}`)}`;

const marksIn = ({ headers }: FastifyRequest) =>
  (parseCookie(headers.cookie ?? '')[COOKIE] ?? '')
    .split('~', MOST_MARKS)
    .filter((mark) => /^[\w-]{16}\.[\w-]{43}$/.test(mark));

/** The device's mark, if it has signed in with this address before. It takes no query. */
export const knownDevice = (secret: string, request: FastifyRequest, email: string) =>
  marksIn(request).find((mark) => isSameDigest(mark, markOf(secret, email, mark.slice(0, 16))));

export function rememberDevice(secret: string, reply: FastifyReply, email: string) {
  const { request } = reply;
  const mark =
    knownDevice(secret, request, email) ?? markOf(secret, email, randomBytes(12).toString('base64url'));
  const cookie = stringifySetCookie({
    name: COOKIE,
    value: [...new Set([mark, ...marksIn(request)])].slice(0, MOST_MARKS).join('~'),
    path: '/auth',
    maxAge: KEPT_SECONDS,
    httpOnly: true,
    sameSite: 'strict',
    secure: request.protocol === 'https',
  });
  void reply.header('set-cookie', cookie);
}
