import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { createMailer, type EmailMessage } from '../../platform/mail/mailer';
import { CODE_MINUTES, issueCode } from './resetCodes';
import { members } from '../../records/members/tables';

type Account = typeof members.$inferSelect;

const ANSWER_MS = 100;

const codeEmail = ({ name, email }: Account, code: string): EmailMessage => ({
  to: { name, address: email },
  subject: 'Your Floodlit code',
  text: [
    `Hello ${name},`,
    'Enter this code in Floodlit to set your password:',
    code,
    `It works once, within ${CODE_MINUTES} minutes, and replaces any earlier code.`,
    "If you didn't ask for it, ignore this e-mail. Your password hasn't changed.",
  ].join('\n\n'),
});

/**
 * Gives `sendCode(email)`, which takes the same time for every address. Waiting for the e-mail would
 * tell the caller that the address is known.
 */
export function createCodeSender({ app, db, settings, finishBeforeClose }: Context) {
  const sendMail = createMailer(settings);

  async function deliver(member: Account) {
    const code = await issueCode(db, settings.TOKEN_SECRET, member);
    if (code) await sendMail(codeEmail(member, code));
  }

  async function beginDelivery(email: string) {
    const [member] = await db.select().from(members).where(eq(members.email, email));
    if (!member) return;
    const report = (err: unknown) => app.log.error({ err, memberId: member.id }, 'A reset code was not sent');
    finishBeforeClose(deliver(member).catch(report));
  }

  return (email: string) => Promise.all([sleep(ANSWER_MS), beginDelivery(email)]);
}
