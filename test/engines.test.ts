import { readFileSync } from 'node:fs';
import { fromRoot } from '@floodlit/dev/paths';
import { minVersion, satisfies } from 'semver';
import { expect, test } from 'vitest';

const read = (file) => JSON.parse(readFileSync(fromRoot(file), 'utf8'));
const oldestOfEachLine = read('package.json')
  .engines.node.split('||')
  .map((range) => minVersion(range).version);

test.for(oldestOfEachLine)('every dependency supports Node %s, which `engines` allows', (version) => {
  const unsupported = Object.entries(read('package-lock.json').packages)
    // npm leaves out an optional package that doesn't fit, such as another platform's binary.
    .filter(([, { engines, optional }]) => !optional && !satisfies(version, engines?.node ?? '*'))
    .map(([path, { engines }]) => `${path} needs ${engines.node}`);
  expect(unsupported).toEqual([]);
});
