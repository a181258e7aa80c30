import { z } from 'zod';
import { defineRoutes, Id } from '../api';
import { NoticeKind } from './kinds';
import { MAX_NOTICES_LISTED, NoticeList } from './notice';

export const EmailPrefs = z.object(
  Object.fromEntries(NoticeKind.options.map((kind) => [kind, z.boolean()])) as Record<
    NoticeKind,
    z.ZodBoolean
  >,
);
export type EmailPrefs = z.infer<typeof EmailPrefs>;

export const noticeRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/notices',
    summary: `The caller's newest ${MAX_NOTICES_LISTED} notices, and the announcements pinned for them`,
    access: 'member',
    answer: NoticeList,
    follows: ['notices', 'announcements'],
  },
  markRead: {
    method: 'PUT',
    path: '/notices/read',
    summary: "Mark notices as read; an id that isn't among the caller's is ignored",
    access: 'member',
    body: z.object({ ids: z.array(Id).max(1_000, 'Mark at most 1,000 notices at a time.') }),
    answer: NoticeList,
  },
  emailPrefs: {
    method: 'GET',
    path: '/me/emails',
    summary: 'Which kinds of notice the caller gets by e-mail',
    access: 'member',
    answer: EmailPrefs,
    follows: ['alerts'],
  },
  setEmailPrefs: {
    method: 'PUT',
    path: '/me/emails',
    summary: 'Turn kinds of e-mail on or off; a kind left out stays as it is',
    access: 'member',
    body: EmailPrefs.partial(),
    answer: EmailPrefs,
  },
});
