import { randomUUID } from 'node:crypto';
import { mailRoutes } from '@floodlit/league/mail';
import { announcementRoutes, noticeRoutes } from '@floodlit/league/notices';
import { notify, withdrawNotices } from '@floodlit/server/records/notices/notifying';
import { jobsDone } from '../support/jobs';

export const announce = (admin, details = {}, id: string = randomUUID()) =>
  admin.call(announcementRoutes.save, {
    params: { id },
    body: { title: 'Bar open', body: 'Until late', ...details },
  });

export const listOf = (caller) => caller.call(noticeRoutes.list);

const inWrite = (db, work) => db.transaction((tx) => work({ db: tx, announce() {} }));

/** Notifies as a write would, though no app is told. */
export const tell = (db, members, ...notices) =>
  inWrite(db, (writing) =>
    notify(
      writing,
      notices.map((notice) => ({
        ...{ key: randomUUID(), kind: 'matchMoved', title: 'Moved', body: 'To Friday', link: '/fixtures' },
        memberIds: members.map(({ id }) => id),
        ...notice,
      })),
    ),
  );

export const withdraw = (db, key) => inWrite(db, (writing) => withdrawNotices(writing, [{ key }]));

export const moved = (from, to) => ({ key: 'match', change: { from, to }, title: to });

export async function sendEmails(admin, db) {
  await admin.call(mailRoutes.sendNow);
  await jobsDone(db);
}
