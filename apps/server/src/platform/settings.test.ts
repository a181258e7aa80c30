import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://db.example.com/floodlit',
  TOKEN_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'League <league@example.com>',
  TIME_ZONE: 'Europe/London',
};

test('an optional setting that is absent or empty takes its default', () => {
  expect(readSettings({ ...REQUIRED, PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    ACCESS_TOKEN_SECONDS: 900,
  });
});

test.each([
  ['US/Eastern', 'America/New_York'],
  ['europe/london', 'Europe/London'],
])('the time zone %s reaches phones as %s', (given, sent) => {
  expect(readSettings({ ...REQUIRED, TIME_ZONE: given }).TIME_ZONE).toBe(sent);
});

test('every missing setting is named at once', () => {
  for (const name of Object.keys(REQUIRED))
    expect(() => readSettings({})).toThrow(`${name} is missing. Set it to`);
});

test.for([
  ['DATABASE_URL', 'mysql://league:hunter2@db.example.com'],
  ['TOKEN_SECRET', 's'.repeat(31)],
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'The Committee'],
  ['TIME_ZONE', 'Europe/Larkhill'],
  ['WEBSITE_URL', 'javascript:void(0)'],
  ['TRUST_PROXY', '10.0.0.0/8, localhost'],
  ['PORT', '65536'],
  ['LOG_LEVEL', 'loud'],
  ['ACCESS_TOKEN_SECONDS', '15m'],
])('a wrong %s is named, and its value is not', ([name, value]) => {
  const read = () => readSettings({ ...REQUIRED, [name]: value });
  expect(read).toThrow(`${name} is not valid. Set it to`);
  expect(read).not.toThrow(value);
});
