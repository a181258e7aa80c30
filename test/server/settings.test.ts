import { settingsRoutes } from '@floodlit/league/settings';
import { expect } from 'vitest';
import { test } from './support';

test("the league's address starts unset, and takes only a web address from a form that is up to date", async ({
  admin,
}) => {
  expect(await admin.call(settingsRoutes.read)).toMatchObject({ address: null });
  await admin.call(settingsRoutes.save, { body: { address: ' https://me@League.test/console/ ' } });
  await admin.call(settingsRoutes.save, { body: {} });

  for (const address of ['league.test', 'javascript:void(0)', '']) {
    expect(await admin.refusal(settingsRoutes.save, { body: { address } })).toMatchObject({
      message: 'Give an address such as https://league.example.org.',
    });
  }
  const late = { address: 'https://other.test', seen: { address: null } };
  expect(await admin.refusal(settingsRoutes.save, { body: late })).toMatchObject({
    code: 'changed_meanwhile',
  });
  expect(await admin.call(settingsRoutes.read)).toMatchObject({ address: 'https://league.test' });
});
