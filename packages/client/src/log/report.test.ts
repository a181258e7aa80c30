import { playerRoutes } from '@floodlit/league/players';
import { expect, test, vi } from 'vitest';
import { MEMBER } from '../__mocks__';
import { createApi, memoryTokens, parseJson } from '../http';
import { diagnosticReport, logFailure, logger } from '.';

test('a report says what failed and where, and quotes no token, name, address or id', async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  const api = createApi({
    baseUrl: '',
    tokens: memoryTokens({ accessToken: 'secret', refreshToken: 'secret' }),
    fetch: async () =>
      Response.json({ code: 'has_left', message: `${MEMBER.name} has left.` }, { status: 409 }),
  });
  logger.error('A screen crashed', new TypeError(`No club for\n${MEMBER.email}, at Noor.js:1:2`));
  await api.call(playerRoutes.one, { params: MEMBER }).catch(logFailure('Opening a player'));
  await api.call(playerRoutes.directory, { query: { search: MEMBER.name } }).catch(logFailure('Searching'));
  parseJson(playerRoutes.one.answer, '{"accessToken":secret}');
  logger.warn('A thrown string', MEMBER.email);

  const report = diagnosticReport({ App: '1.2.3' });
  expect(report).toContain('App: 1.2.3');
  expect(report).toContain('GET /players/:id: Refused 409 has_left');
  expect(report).toMatch(/A screen crashed: TypeError\n {2}at report\.test\.ts:\d+:\d+/);
  expect(report).not.toMatch(new RegExp(`secret|noor|${MEMBER.id}`, 'i'));
});

test('a long time offline neither grows the log nor pushes a failure out', () => {
  logger.warn('Saving cached rows');
  for (let call = 0; call < 1_000; call++) logger.info(`GET /${call % 500}`);
  logger.info('GET /499');
  expect(logger.entries().length).toBeLessThan(40);
  expect(diagnosticReport({})).toMatch(/Saving cached rows.*GET \/499 \(2 times\)/s);
});
