import { readdir, readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import logins from '@floodlit/dev/logins.json' with { type: 'json' };
import { fromRoot } from '@floodlit/dev/paths';
import { FORMER_CLUB, SAMPLE_CLUBS } from '@floodlit/dev/sample/clubs';
import { expect } from '@playwright/test';
import { execa } from 'execa';
import { test } from './fixtures';

const FAKE_TOKEN = 'fake-push-token';
const FROM_DEV = [
  ...Object.values(logins).flatMap(Object.values),
  ...[...SAMPLE_CLUBS, FORMER_CLUB].map(({ name }) => name),
  FAKE_TOKEN,
];

/** Those of the texts that a file under the folder holds. Hermes keeps a string as ASCII or as UTF-16. */
async function foundUnder(folder: string, texts: string[]) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  const bytes = Buffer.concat(
    await Promise.all(files.map((file) => readFile(join(file.parentPath, file.name)))),
  );
  return texts.filter((text) => bytes.includes(text) || bytes.includes(text, 0, 'utf16le'));
}

// Each build is also searched for words of its own, to show that the search can read it.
const BUILDS = [
  { name: 'web', folder: 'apps/mobile/dist/web', own: 'Forgot password?' },
  { name: 'console', folder: 'apps/console/dist', own: 'Set or reset your password' },
  { name: 'server', folder: 'apps/server', own: 'Your Floodlit code' },
  {
    name: 'Android',
    folder: fromRoot('apps/mobile/dist/phone/_expo/static/js/android'),
    own: 'https://league.test',
  },
  { name: 'iOS', folder: fromRoot('apps/mobile/dist/phone/_expo/static/js/ios'), own: 'https://league.test' },
];

for (const { name, folder, own } of BUILDS) {
  test(`the ${name} build holds no test login, sample club or fake token`, async ({ installed }) => {
    expect(await foundUnder(resolve(installed.root, folder), [...FROM_DEV, own])).toEqual([own]);
  });
}

test("the fake token searched for is the development app's", async () => {
  expect(await readFile(fromRoot('dev/app/localPushGateway.ts'), 'utf8')).toContain(FAKE_TOKEN);
});

for (const [platform, address] of [
  ['android', 'http://league.test'],
  ['ios', ''],
]) {
  test(`an ${platform} release build stops on the server address "${address}"`, async () => {
    const { exitCode, all } = await execa({
      cwd: fromRoot('apps/mobile'),
      env: {
        EXPO_PUBLIC_SERVER_URL: address,
        EXPO_NO_DOTENV: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      preferLocal: true,
      reject: false,
      all: true,
    })`expo export --platform ${platform} --output-dir dist/refused`;
    expect(exitCode).toBe(1);
    expect(all).toContain('A release build refuses plain HTTP');
  });
}
