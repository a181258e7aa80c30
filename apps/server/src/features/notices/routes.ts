import { mailRoutes } from '@floodlit/league/mail';
import { announcementRoutes, noticeRoutes } from '@floodlit/league/notices';
import type { Context } from '../../context';
import { readAnnouncements, saveAnnouncement, withdrawAnnouncement } from './announcements';
import { readEmailPrefs, saveEmailPrefs } from './emailPrefs';
import { composeNoticeEmails } from './emails';
import { gatherNotices, stopGathering } from './gathering';
import { markRead, readNoticeList } from './list';
import { serveUnsubscribing } from './unsubscribing';

export async function serveNotices(context: Context) {
  const { serve, db, write, writeAs } = context;
  gatherNotices(context);
  composeNoticeEmails(context);
  await serveUnsubscribing(context);

  serve(mailRoutes.sendNow, async () => {
    await write(stopGathering);
    return { ok: true } as const;
  });

  serve(noticeRoutes.list, ({ member }) => readNoticeList(db, member));

  serve(noticeRoutes.markRead, ({ member, body }) =>
    write(async (writing) => {
      await markRead(writing, member.id, body.ids);
      return readNoticeList(writing.db, member);
    }),
  );

  serve(noticeRoutes.emailPrefs, ({ member }) => readEmailPrefs(db, member.id));

  serve(noticeRoutes.setEmailPrefs, ({ member, body }) =>
    write(async (writing) => {
      await saveEmailPrefs(writing, member.id, body);
      return readEmailPrefs(writing.db, member.id);
    }),
  );

  serve(announcementRoutes.list, () => readAnnouncements(db));

  serve(announcementRoutes.save, ({ member, params, body }) =>
    writeAs(member, (writing) => saveAnnouncement(writing, params.id, body)),
  );

  serve(announcementRoutes.withdraw, async ({ member, params }) => {
    await writeAs(member, (writing) => withdrawAnnouncement(writing, params.id));
    return { ok: true } as const;
  });
}
