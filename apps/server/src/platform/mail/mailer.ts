import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

// Nodemailer's own limits are minutes long, and a closing server waits for its mail.
const TIMEOUT_MS = 20_000;

export interface EmailMessage {
  to: { name: string; address: string };
  subject: string;
  text: string;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings) {
  const transport = createTransport(
    { url: SMTP_URL, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from: MAIL_FROM },
  );
  return (message: EmailMessage) => transport.sendMail(message);
}
