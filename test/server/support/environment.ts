import { randomUUID } from 'node:crypto';

/** Every required setting. The two addresses lead nowhere until a fixture replaces them. */
export const ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.invalid/floodlit',
  SMTP_URL: 'smtp://mail.invalid',
  TOKEN_SECRET: randomUUID(),
  MAIL_FROM: 'League <league@example.com>',
  TIME_ZONE: 'Europe/London',
};
