import { expect, test } from 'vitest';
import { initialAndSurname, surnameOf } from './names';

test.each([
  ['Nadia Brooks', 'N. Brooks', 'Brooks'],
  ['Maria  van der Berg', 'M. van der Berg', 'van der Berg'],
  ['Marta', 'Marta', 'Marta'],
  ['𠮷田 花子', '𠮷. 花子', '花子'],
])('%s shortens to %s and %s', (name, short, surname) => {
  expect(initialAndSurname(name)).toBe(short);
  expect(surnameOf(name)).toBe(surname);
});
