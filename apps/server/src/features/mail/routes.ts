import { mailRoutes } from '@floodlit/league/mail';
import type { Context } from '../../context';
import { readTogether } from '../../platform/database/store';
import { queueJobs } from '../../platform/jobs/queue';
import { readMailStatus, retryEmails } from './status';
import { composeTestEmails, TEST_EMAIL } from './testEmail';

export function serveMail(context: Context) {
  const { serve, db, write, emails } = context;
  composeTestEmails(context);

  serve(mailRoutes.status, () => readTogether(db, (moment) => readMailStatus(moment, emails.labels)));

  serve(mailRoutes.sendTest, async ({ member }) => {
    await write((writing) => queueJobs(writing, TEST_EMAIL, [{ memberId: member.id }]));
    return { ok: true } as const;
  });

  serve(mailRoutes.retry, async () => {
    await write((writing) => retryEmails(writing, emails.labels));
    return { ok: true } as const;
  });
}
