import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import example from './example.json';
import { readRecordings } from './recordings';

const folder = mkdtempSync(join(tmpdir(), 'floodlit-replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(content) {
  const file = join(folder, 'matches.json');
  writeFileSync(file, typeof content === 'string' ? content : JSON.stringify(content));
  return readRecordings(file);
}

const [match] = example;
const withEvent = (change) => [match, { ...match, events: [{ ...match.events[0], ...change }] }];

test('a file saved with a byte-order mark reads the same', async () => {
  expect(await read(`\ufeff${JSON.stringify(example)}`)).toEqual(example);
});

test.each([
  ['is not JSON', 'home,away\nHarbour,Uplands'],
  ['is over 5 MB', ' '.repeat(6_000_000)],
  ['must hold a list of matches', match],
  ['has no matches', []],
  ['at most 184 matches', Array(185).fill(match)],
  ['Match 1: homeGoals must be a whole number', [{ ...match, homeGoals: '2' }]],
  ['Match 2, event 1: The type must be one of goal,', withEvent({ type: 'penalty' })],
  ['Match 2, event 1: The minute must be a whole number from 1 to 150', withEvent({ minute: 151 })],
  ['Match 2, event 1: Minute 4 is not in half 2', withEvent({ half: 2 })],
  [
    'Match 1, event 3: Events must be listed earliest first',
    [{ ...match, events: match.events.toReversed() }],
  ],
])('a bad file is refused: %s', async (message, content) => {
  await expect(read(content)).rejects.toThrow(message);
});

test('a folder is not a file', async () => {
  await expect(readRecordings(folder)).rejects.toThrow(`There is no file at ${folder}.`);
});
