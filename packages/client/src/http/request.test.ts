import { accountRoutes } from '@floodlit/league/accounts';
import { importRoutes } from '@floodlit/league/imports';
import { matchRoutes } from '@floodlit/league/matches';
import { afterEach, expect, test, vi } from 'vitest';
import { NoAnswer } from './errors';
import { pathOf, request } from './request';

const ask = (fetch) => request({ baseUrl: 'https://league.test', fetch }, accountRoutes.about);

afterEach(() => vi.useRealTimers());

test('a path escapes its parameters and leaves out an unset query', () => {
  expect(pathOf(matchRoutes.one, { params: { id: '../me?x' } })).toBe('/matches/..%2Fme%3Fx');
  expect(pathOf(matchRoutes.list, { query: { week: undefined } })).toBe('/matches');
  expect(pathOf(matchRoutes.list, { query: { week: 3, name: 'a&b' } })).toBe('/matches?name=a%26b&week=3');
});

test("a refusal carries the server's status, code and message", async () => {
  const refused = ask(async () => Response.json({ code: 'full', message: 'This is full.' }, { status: 409 }));
  await expect(refused).rejects.toMatchObject({ status: 409, code: 'full', message: 'This is full.' });
});

const page = (status) => async () => new Response('<h1>Sorry</h1>', { status });

test.each([
  ['a failed connection', "Can't connect", () => Promise.reject(new TypeError('Network request failed'))],
  ["a Wi-Fi portal's page", "Can't connect", page(200)],
  ["a Wi-Fi portal's 511", "Can't connect", page(511)],
  ["a proxy's 401", "Can't connect", async () => Response.json({ error: 'denied' }, { status: 401 })],
  ["a proxy's 502", 'The server is having trouble', page(502)],
  ["a proxy's 503", 'The server is having trouble', page(503)],
  ['the wrong shape', "Can't read the server's answer", async () => Response.json({ websiteUrl: 7 })],
])('%s is no answer, and says "%s"', async (_, message, fetch) => {
  await expect(ask(fetch)).rejects.toMatchObject({ name: 'NoAnswer', message });
});

test('a body that stalls is given up after 10 s', async () => {
  vi.useFakeTimers();
  const failed = vi.fn();
  const stalledBody = (signal) =>
    new ReadableStream({
      start: (body) => signal.addEventListener('abort', () => body.error(signal.reason)),
    });
  ask(async (_, { signal }) => new Response(stalledBody(signal))).catch(failed);

  await vi.advanceTimersByTimeAsync(9_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.any(NoAnswer));
});

test('an answer that a sleeping phone finds on waking is no answer', async () => {
  vi.useFakeTimers();
  const answer = ask(async () => Response.json({ websiteUrl: null }));
  vi.setSystemTime(Date.now() + 20 * 60_000);
  await expect(answer).rejects.toThrow(NoAnswer);
});

test("a file travels as its own bytes, with its route's content type", async () => {
  const body = Uint8Array.of(0x5a, 0x6f, 0xeb);
  const fetch = vi.fn(async () => Response.json({ code: 'invalid_file', message: 'No.' }, { status: 400 }));
  await expect(
    request({ baseUrl: '', fetch }, importRoutes.clubs, { query: { preview: true }, body }),
  ).rejects.toThrow('No.');
  expect(fetch.mock.calls).toMatchObject([
    ['/admin/import/clubs?preview=true', { body, headers: { 'content-type': 'text/csv' } }],
  ]);
});
