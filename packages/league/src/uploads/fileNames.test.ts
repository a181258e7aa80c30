import { expect, test } from 'vitest';
import { fileNameMatcher } from './fileNames';

const PEOPLE = {
  zoe: ["Zoë O'Brien", 'FL-0012', 'zoe@example.com'],
  anna: ['Anna Smith', '1-2'],
  namesake: ['Anna Smith', '2-1'],
  kim: ['김민수'],
};
const ownersOf = fileNameMatcher(Object.keys(PEOPLE), (id) => PEOPLE[id]);

test.for([
  ['Zoë O’Brien.JPG', ['zoe']],
  ['zoe_obrien-photo (2).jpeg', ['zoe']],
  ['ZoeOBrien.png', ['zoe']],
  ["O'Brien, Zoe.webp", ['zoe']],
  ["IMG_1234 - Zoë O'Brien.jpg", ['zoe']],
  ['fl0012.jpg', ['zoe']],
  ['zoe@example.com.jpg', ['zoe']],
  ['김민수.jpg'.normalize('NFD'), ['kim']],
  ['anna-smith.jpg', ['anna', 'namesake']],
  ['2-1.jpg', ['namesake']],
  ['Anna Maria Smith.jpg', []],
  ['Zoe.jpg', []],
  ['.jpg', []],
])('%s belongs to %j', ([fileName, owners]) => {
  expect(ownersOf(fileName)).toEqual(owners);
});
