import { announcementRoutes, noticeRoutes } from '@floodlit/league/notices';
import type { Context } from '../../context';
import { readAnnouncements, saveAnnouncement, withdrawAnnouncement } from './announcements';
import { readEmailPrefs, saveEmailPrefs } from './emailPrefs';
import { markRead, readNoticeList } from './list';

export function serveNotices(context: Context) {
  const { serve, db, write, writeAs } = context;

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
