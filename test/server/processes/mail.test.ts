import { startMailCatcher } from '@floodlit/dev/mail-catcher';
import { accountRoutes } from '@floodlit/league/accounts';
import { expect, onTestFinished } from 'vitest';
import { backUp } from '../../support/postgres';
import { seededDatabase, startInstance, test } from './fixtures';

test('instances that start together set up one queue, whose unsent e-mail is in a backup', async ({
  mail,
}) => {
  const { url, league } = await seededDatabase();
  const { email } = league.member;
  const broken = await startMailCatcher(undefined, {
    onConnect: (_session, done) => done(new Error('Closed')),
  });
  onTestFinished(broken.close);
  const instances = await Promise.all([1, 2].map(() => startInstance(url, { SMTP_URL: broken.url })));
  await instances[0].anyone.call(accountRoutes.requestCode, { body: { email } });
  for (const { process } of instances) {
    process.kill();
    expect(await process).toMatchObject({ exitCode: 0 });
  }
  const restore = await backUp(url);
  await restore();

  const { anyone } = await startInstance(url, { SMTP_URL: mail.url });
  const body = { email, code: await mail.nextCode(email), password: 'a brand new password' };
  expect(await anyone.call(accountRoutes.setPassword, { body })).toMatchObject({ member: { email } });
});
