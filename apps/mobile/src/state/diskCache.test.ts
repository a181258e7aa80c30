import AsyncStorage from '@react-native-async-storage/async-storage';
import { diskCache } from './diskCache';

beforeEach(async () => {
  await diskCache.erase();
  await diskCache.open('noor');
});

test('past its budget it drops what was saved longest ago', async () => {
  const large = 'x'.repeat(900_000);
  for (const key of ['/a', '/b', '/a', '/c']) diskCache.save({ [key]: large });
  expect(await AsyncStorage.getAllKeys()).toEqual(['floodlit.cache:noor:/a', 'floodlit.cache:noor:/c']);
});

test('browsing players never costs the table, however long ago that was saved', () => {
  const players = [1, 2, 3].map((n) => `/players/0000000${n}-0000-4000-8000-000000000000`);
  diskCache.save({ '/table': [1] });
  for (const key of players) diskCache.save({ [key]: 'x'.repeat(900_000) });
  expect(diskCache.get('/table')).toEqual([1]);
  expect(players.filter(diskCache.get)).toEqual(players.slice(1));
});

test('a row too large for Android to read back is left out, and costs no other', async () => {
  diskCache.save({ '/table': [1], '/huge': 'é'.repeat(1_100_000) });
  expect(await AsyncStorage.getAllKeys()).toEqual(['floodlit.cache:noor:/table']);
});

test("opening one member's cache deletes any other's, and nothing else", async () => {
  await AsyncStorage.multiSet([
    ['floodlit.cache:sam:/table', '{}'],
    ['unrelated', 'kept'],
  ]);
  await diskCache.open('noor');
  expect(await AsyncStorage.getAllKeys()).toEqual(['unrelated']);
});

test('a full disk leaves the data in memory', () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  diskCache.save({ '/table': [1] });
  expect(diskCache.get('/table')).toEqual([1]);
});
