import { createTransport } from 'nodemailer';
import { FinalFailure, WORKERS } from '../jobs/workers';
import { isLoopback } from '../loopback';
import type { Settings } from '../settings';
import { layOut, type EmailContent, type Letterhead } from './layout';

// Nodemailer's own limits are minutes long, and a closing server waits for the e-mails under way.
const TIMEOUT_MS = 20_000;

const UNREACHABLE = "The mail server couldn't be reached.";

/** By Nodemailer's error code. */
const CAUSES: Record<string, string> = {
  EAUTH: 'The mail server refused the user or password in SMTP_URL.',
  ECONNECTION: UNREACHABLE,
  EDNS: UNREACHABLE,
  EENVELOPE: 'The mail server refused the sender or the recipient.',
  ESOCKET: UNREACHABLE,
  ETIMEDOUT: UNREACHABLE,
  ETLS: "The connection couldn't be encrypted, so nothing was sent.",
};

function explain(error: Error & { code?: string; command?: string; responseCode?: number }): never {
  const { code = '', command, responseCode = 0 } = error;
  // The rest is the mail server's own words, which PostgreSQL must be able to store.
  const detail = error.message.slice(0, 300).replace(/[\p{Cc}\p{Cs}]+/gu, ' ');
  const Failure = command === 'RCPT TO' && responseCode >= 500 ? FinalFailure : Error;
  throw new Failure(`${CAUSES[code] ?? "The mail server didn't take it."} (${detail})`);
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings) {
  const url = new URL(SMTP_URL);
  if (!isLoopback(url.hostname)) url.searchParams.set('requireTLS', 'true');
  const transport = createTransport(
    {
      url: url.href,
      pool: true,
      maxConnections: WORKERS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: MAIL_FROM },
  );
  return {
    send: ({ name, email }: { name: string; email: string }, content: EmailContent, letterhead: Letterhead) =>
      transport
        .sendMail({ to: { name, address: email }, ...layOut(name, content, letterhead) })
        .catch(explain),
    close: () => transport.close(),
  };
}

export type Mailer = ReturnType<typeof createMailer>;
