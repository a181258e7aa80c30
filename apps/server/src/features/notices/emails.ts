import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, sql } from 'drizzle-orm';
import { partition, uniq } from 'es-toolkit';
import type { Context } from '../../context';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import type { EmailKind } from '../../records/members/emails';
import { readOutsiders } from '../../records/notices/recipients';
import { noticeRecipients, notices } from '../../records/notices/tables';
import { readEmailPrefs } from './emailPrefs';
import { unsubscribePath } from './unsubscribing';

export const NOTICE_EMAIL: EmailKind = {
  name: 'notice e-mail',
  label: 'Notice',
  keyOf: ({ memberId }) => memberId,
};

/** An e-mail that was given up on leaves its notices to the member's next one, while they are still news. */
const NEWS_FOR_MS = 7 * millisecondsInDay;

type Due = typeof notices.$inferSelect;

const isDue = eq(noticeRecipients.email, 'due');

const copiesOf = (memberId: string, some: Due[]) =>
  and(
    eq(noticeRecipients.memberId, memberId),
    isAmong(
      noticeRecipients.noticeId,
      some.map(({ id }) => id),
    ),
  );

/** Gives the member's notices that are to go now, oldest first. The rest of those due never will. */
async function takeWanted(db: Database, memberId: string) {
  const due = await db
    .select({ notice: notices })
    .from(noticeRecipients)
    .innerJoin(notices, eq(notices.id, noticeRecipients.noticeId))
    .where(and(eq(noticeRecipients.memberId, memberId), isDue))
    .orderBy(notices.position);
  const isInLeague = (await readOutsiders(db, [memberId])).size === 0;
  const prefs = await readEmailPrefs(db, memberId);
  const [wanted, unwanted] = partition(
    due.map(({ notice }) => notice),
    ({ kind, createdAt, emailUntil }) =>
      isInLeague &&
      prefs[kind] &&
      Date.now() < (emailUntil ? Date.parse(emailUntil) : Date.parse(createdAt) + NEWS_FOR_MS),
  );
  if (unwanted.length > 0)
    await db
      .update(noticeRecipients)
      .set({ email: null })
      .where(and(copiesOf(memberId, unwanted), isDue));
  return wanted;
}

/** What the notices are about, or else their list. Given `?notice=`, the app marks them as read. */
function linkTo(items: Due[]) {
  const newest = items.at(-1);
  if (!newest || items.some(({ link }) => link !== newest.link)) return '/notices';
  // An announcement's own screen marks it.
  return newest.kind === 'announcement' ? newest.link : `${newest.link}?notice=${newest.id}`;
}

export const composeNoticeEmails = ({ db, emails, settings }: Context) =>
  emails.compose(NOTICE_EMAIL, async ({ member, leagueAddress }) => {
    const items = await takeWanted(db, member.id);
    const [first, ...others] = items;
    if (!first) return null;
    const kinds = uniq(items.map(({ kind }) => kind));
    return {
      subject: others.length > 0 ? `${first.title} (and ${others.length} more)` : first.title,
      paragraphs: [],
      items,
      notes: leagueAddress ? [] : ["Choose which e-mails you get in Floodlit's Settings."],
      ...(leagueAddress && {
        settingsUrl: `${leagueAddress}/app/settings/emails`,
        button: { label: 'Open in Floodlit', url: `${leagueAddress}/app${linkTo(items)}` },
        unsubscribeUrl: leagueAddress + unsubscribePath(settings, member.id, kinds),
      }),

      async onSending(tx) {
        const marked = await tx
          .update(noticeRecipients)
          .set({ email: 'sent' })
          .where(and(copiesOf(member.id, items), isDue))
          .returning({ id: noticeRecipients.noticeId });
        if (marked.length < items.length)
          throw new Error('Its notices changed on the way, so it will be written again.');
      },

      async onRefused(tx) {
        const unlessOutdated = sql`case when ${noticeRecipients.key} is not null then 'due' end`;
        await tx.update(noticeRecipients).set({ email: unlessOutdated }).where(copiesOf(member.id, items));
      },
    };
  });
