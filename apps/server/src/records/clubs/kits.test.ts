import { expect, test } from 'vitest';
import { freshKit } from './kits';

test('sixteen clubs differ in colour, and eighty in kit', () => {
  const worn = [];
  while (worn.length < 80) worn.push(freshKit(worn));
  expect(new Set(worn.slice(0, 16).map(({ primary }) => primary)).size).toBe(16);
  expect(new Set(worn.map(({ primary, pattern }) => primary + pattern)).size).toBe(80);
});
