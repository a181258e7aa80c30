import { Id } from '@floodlit/league/api';
import { NOTICE_KIND_NAMES, NoticeKind } from '@floodlit/league/notices';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { digest, isSameDigest } from '../../platform/digest';
import { layOutPage } from '../../platform/mail/layout';
import type { Settings } from '../../platform/settings';
import { members } from '../../records/members/tables';
import { readLeagueSettings } from '../../records/settings/leagueSettings';
import { saveEmailPrefs } from './emailPrefs';

const PATH = '/unsubscribe';

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
};

const BROKEN_LINK = {
  title: "This link doesn't work",
  paragraphs: ["Part of it may be missing. You can also turn e-mails off in Floodlit's Settings."],
};

const Link = z.object({
  member: Id,
  kinds: z
    .string()
    .transform((kinds) => kinds.split('.'))
    .pipe(z.array(NoticeKind)),
  token: z.string(),
});

const tokenFor = ({ TOKEN_SECRET }: Settings, memberId: string, kinds: NoticeKind[]) =>
  digest(TOKEN_SECRET, `unsubscribe ${memberId} ${kinds.join()}`);

/** The token is in the query, which the server never logs. */
export function unsubscribePath(settings: Settings, member: string, kinds: NoticeKind[]) {
  const query = new URLSearchParams({
    member,
    kinds: kinds.join('.'),
    token: tokenFor(settings, member, kinds),
  });
  return `${PATH}?${query.toString()}`;
}

function readLink(settings: Settings, query: unknown) {
  const { data: link } = Link.safeParse(query);
  return link && isSameDigest(link.token, tokenFor(settings, link.member, link.kinds)) ? link : undefined;
}

/** RFC 8058. Only a POST unsubscribes, since mail scanners open every link. */
export async function serveUnsubscribing({ app, db, write, settings }: Context) {
  async function pageFor(method: string, { member, kinds }: z.infer<typeof Link>) {
    const names = kinds.map((kind) => `• ${NOTICE_KIND_NAMES[kind]}`).join('\n');
    if (method !== 'POST')
      return { title: 'Stop these e-mails?', paragraphs: [names], button: 'Unsubscribe' };
    await write(async (writing) => {
      if (await writing.db.$count(members, and(eq(members.id, member), isNull(members.erasedAt))))
        await saveEmailPrefs(writing, member, Object.fromEntries(kinds.map((kind) => [kind, false])));
    });
    return {
      title: "You won't get these e-mails",
      paragraphs: [names, "You can turn them on again in Floodlit's Settings."],
    };
  }

  await app.register(async (site) => {
    // Mail programs post a form, in either encoding, that says nothing more than the address does.
    site.removeAllContentTypeParsers();
    site.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
    site.route({
      method: ['GET', 'POST'],
      url: PATH,
      config: { access: 'public' },
      schema: { hide: true },
      async handler({ method, query }, reply) {
        const link = readLink(settings, query);
        const page = link ? await pageFor(method, link) : BROKEN_LINK;
        const html = layOutPage(page, (await readLeagueSettings(db)).name);
        return reply
          .code(link ? 200 : 404)
          .headers(PAGE_HEADERS)
          .send(html);
      },
    });
  });
}
