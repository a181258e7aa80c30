import { z } from 'zod';
import { defineRoutes, Done, Id, Instant } from '../api';

const ListedEmail = z.object({
  id: Id,
  label: z.string(),
  name: z.string(),
  email: z.string(),
  state: z.enum(['waiting', 'retrying', 'failed', 'sent']),
  /** Why the last try failed. */
  reason: z.string().nullable(),
  queuedAt: Instant,
});
export type ListedEmail = z.infer<typeof ListedEmail>;

export const mailRoutes = defineRoutes({
  status: {
    method: 'GET',
    path: '/admin/mail',
    summary: 'Counts of recent e-mails, the newest 50 that met a failure, and the newest 50 others',
    access: 'admin',
    answer: z.object({
      counts: z.record(ListedEmail.shape.state, z.int()),
      failures: z.array(ListedEmail),
      others: z.array(ListedEmail),
    }),
  },
  sendTest: {
    method: 'POST',
    path: '/admin/mail/test',
    summary: 'Queue a test e-mail to the caller',
    access: 'admin',
    answer: Done,
  },
  sendNow: {
    method: 'POST',
    path: '/admin/mail/send',
    summary: 'E-mail the newest notices now, without waiting for more to join them',
    access: 'admin',
    answer: Done,
  },
  retry: {
    method: 'POST',
    path: '/admin/mail/retry',
    summary: 'Try every e-mail that met a failure again now',
    access: 'admin',
    answer: Done,
  },
});
