import { calendarFeedRoutes } from '@floodlit/league/calendarFeed';
import etag from 'etag';
import type { FastifyRequest } from 'fastify';
import fresh from 'fresh';
import type { Context } from '../../context';
import { createMemberTurns } from '../../platform/http/turns';
import { readLeagueSettings } from '../../records/settings/leagueSettings';
import { readFeed, selectOwnFeed, turnOffFeed, turnOnFeed } from './feeds';
import { writeCalendar } from './icalendar';

/** The league's address or, until the admin has given it, the one that the caller used. */
const originOf = ({ address }: { address: string | null }, { protocol, host }: FastifyRequest) =>
  address ?? `${protocol}://${host}`;

export function serveCalendar({ serve, db, write }: Context) {
  const feedTurns = createMemberTurns();

  const urlOf = async ({ secret }: { secret: string }, request: FastifyRequest) =>
    originOf(await readLeagueSettings(db), request) + calendarFeedRoutes.feed.path.replace(':secret', secret);

  serve(calendarFeedRoutes.address, async ({ member, request }) => {
    const [feed] = await selectOwnFeed(db, member.id);
    return { url: feed ? await urlOf(feed, request) : null };
  });

  serve(calendarFeedRoutes.turnOn, async ({ member, request }) => ({
    url: await urlOf(await write((writing) => turnOnFeed(writing, member.id)), request),
  }));

  serve(calendarFeedRoutes.turnOff, async ({ member }) => {
    await write((writing) => turnOffFeed(writing, member.id));
    return { ok: true } as const;
  });

  serve(calendarFeedRoutes.feed, async ({ params: { secret }, request, reply }) => {
    const held = await feedTurns(secret, () => readFeed(db, secret));
    const feed = { name: held.name ?? 'Floodlit', origin: originOf(held, request), entries: held.entries };
    const headers = {
      'cache-control': 'private, no-store',
      etag: etag(JSON.stringify(feed), { weak: true }),
    };
    reply.headers(headers).type('text/calendar; charset=utf-8');
    if (!fresh(request.headers, headers)) return writeCalendar(feed);
    reply.code(304);
    return Buffer.alloc(0);
  });
}
