import { expect, test } from 'vitest';
import { MATCH } from '../__mocks__';
import { createMatchBook } from './matchBook';

const copy = (rev, status) => ({ ...MATCH, rev, status });

function recalling(...saved) {
  const book = createMatchBook();
  book.recall([{ matches: saved }]);
  return book;
}

test.each([
  [copy(1, 'live'), copy(2, 'signed')],
  [copy(2, 'signed'), copy(1, 'live')],
])('a saved result outranks a saved copy in play, in either order', (first, second) => {
  expect(recalling(first, second).inPlay()).toEqual([]);
});

test('a saved match in play is known before anything asks for it by id', () => {
  expect(recalling(copy(1, 'scheduled'), copy(2, 'live')).inPlay()).toMatchObject([{ rev: 2 }]);
});

test('a saved copy outranks an older answer, unless it is malformed', () => {
  const book = recalling(copy(2, 'signed'), { ...copy(3, 'signed'), homeGoals: 'many' });
  book.merge([copy(1, 'live')]);
  expect(book.inPlay()).toEqual([]);
  expect(book.row(MATCH.id)).toMatchObject({ rev: 2 });
});

test('clearing the book drops the saved copies that were never asked for', () => {
  const book = recalling(copy(2, 'signed'));
  book.clear();
  expect(book.row(MATCH.id)).toBeUndefined();
});
