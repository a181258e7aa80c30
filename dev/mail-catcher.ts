import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  /** The eight-digit code in the text, if there is one. */
  code: string | undefined;
}

/** An SMTP server on loopback that keeps what it is sent and delivers nothing. */
export async function startMailCatcher(onLetter?: (letter: Letter) => void) {
  const letters: Letter[] = [];
  const read = new Set<Letter>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function receive(message: NodeJS.ReadableStream, recipients: { address: string }[]) {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(message));
    const code = /\b\d{4} ?\d{4}\b/.exec(text)?.[0].replace(' ', '');
    for (const { address } of recipients) {
      const letter = { to: address, subject, text, code };
      letters.push(letter);
      onLetter?.(letter);
    }
    arrivals.emit('letter');
  }

  const smtp = new SMTPServer({
    // The library's built-in certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (message, { envelope }, done) => void receive(message, envelope.rcptTo).then(() => done(), done),
  });
  // A sender that hangs up mid-letter reports that itself. Unheard, it would end this process.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    letters,
    /** The oldest code for this address that no earlier call has given, waiting for one if need be. */
    async nextCode(email: string) {
      for (;;) {
        const letter = letters.find((each) => each.to === email && each.code && !read.has(each));
        if (letter?.code) {
          read.add(letter);
          return letter.code;
        }
        await once(arrivals, 'letter');
      }
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
