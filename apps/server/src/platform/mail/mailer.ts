import { Readable } from 'node:stream';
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

/** The whole e-mail left, and no answer came. */
export class MayHaveArrived extends FinalFailure {
  constructor() {
    super("Sending was cut short. It may have arrived, so it isn't sent again.");
  }
}

type SmtpError = Error & { code?: string; command?: string; responseCode?: number };

function explain(error: SmtpError) {
  const { code = '', command, responseCode = 0 } = error;
  // The rest is the mail server's own words, which PostgreSQL must be able to store.
  const detail = error.message.slice(0, 300).replace(/[\p{Cc}\p{Cs}]+/gu, ' ');
  const Failure = command === 'RCPT TO' && responseCode >= 500 ? FinalFailure : Error;
  return new Failure(`${CAUSES[code] ?? "The mail server didn't take it."} (${detail})`);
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

  transport.use('stream', ({ message, data }, done) => {
    const { beforeEnd } = data as { beforeEnd: () => Promise<void> };
    async function* heldAtEnd(bytes: Readable) {
      yield* bytes;
      await beforeEnd();
    }
    message.processFunc((bytes) => Readable.from(heldAtEnd(bytes)));
    done();
  });

  /**
   * A mail server discards an e-mail whose last line never comes. `commit` runs just before that line, and stops
   * the e-mail by throwing. With one, any failure but `MayHaveArrived` means that nothing was delivered.
   */
  async function send(
    { name, email }: { name: string; email: string },
    content: EmailContent,
    letterhead: Letterhead,
    commit?: () => Promise<void>,
  ) {
    const progress: { committing?: Promise<void>; hasLeft?: true } = {};
    const mail = {
      to: { name, address: email },
      ...layOut(name, content, letterhead),
      async beforeEnd() {
        if (!commit) return;
        // Nodemailer starts again by itself when a connection closes.
        if (progress.hasLeft) throw new MayHaveArrived();
        await (progress.committing ??= commit());
        progress.hasLeft = true;
      },
    };
    await transport.sendMail(mail).catch(async (error: unknown) => {
      if (progress.hasLeft && !(error as SmtpError).responseCode) throw new MayHaveArrived();
      await progress.committing;
      throw explain(error as SmtpError);
    });
  }

  return { send, close: () => transport.close() };
}

export type Mailer = ReturnType<typeof createMailer>;
