import { startMailCatcher } from '@floodlit/dev/mail-catcher';
import { mailRoutes } from '@floodlit/league/mail';
import { expect, onTestFinished } from 'vitest';

export const refusal = (responseCode, message) => Object.assign(new Error(message), { responseCode });
export const failuresSeenBy = (admin) =>
  expect.poll(async () => (await admin.call(mailRoutes.status)).failures);

export async function mailServer(options, onEmail?) {
  const mail = await startMailCatcher(onEmail, options);
  onTestFinished(mail.close);
  return mail;
}

export async function brokenMailServer() {
  let isDown = true;
  const mail = await mailServer({
    onMailFrom: (_from, _session, done) => done(isDown ? refusal(451, 'Out of order') : null),
  });
  return { ...mail, mend: () => (isDown = false) };
}
