import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Attachment } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: Attachment[];
  /** By name, in lower case. */
  headers: Record<string, string>;
  /** The first link in the text, if there is one. */
  link: string | undefined;
  /** The eight-digit code in the text, if there is one. */
  code: string | undefined;
}

/** An SMTP server on loopback that keeps what it is sent and delivers nothing. */
export async function startMailCatcher(
  onEmail?: (message: EmailMessage) => void,
  options?: SMTPServerOptions,
) {
  const emails: EmailMessage[] = [];
  const read = new Set<EmailMessage>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function receive(stream: NodeJS.ReadableStream, recipients: { address: string }[]) {
    const {
      subject = '',
      text = '',
      html = '',
      attachments,
      headers,
    } = await PostalMime.parse(await buffer(stream));
    const code = /\b\d{4} ?\d{4}\b/.exec(text)?.[0].replace(' ', '');
    for (const { address } of recipients) {
      const message = {
        to: address,
        subject,
        text,
        html,
        attachments,
        headers: Object.fromEntries(headers.map(({ key, value }) => [key, value])),
        code,
        link: /https?:\S+/.exec(text)?.[0],
      };
      emails.push(message);
      onEmail?.(message);
    }
    arrivals.emit('message');
  }

  const smtp = new SMTPServer({
    // The library's built-in certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
    onData: (stream, { envelope }, done) => void receive(stream, envelope.rcptTo).then(() => done(), done),
  });
  // A sender that hangs up mid-message reports that itself. With no listener, this process would end.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    /** The oldest code for this address that no earlier call has given, waiting for one if need be. */
    async nextCode(email: string) {
      for (;;) {
        const message = emails.find((each) => each.to === email && each.code && !read.has(each));
        if (message?.code) {
          read.add(message);
          return message.code;
        }
        await once(arrivals, 'message');
      }
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
