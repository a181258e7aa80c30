import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect } from 'vitest';
import { PASSWORD, test } from '../support';
import { ROUTES } from '../support/routes';

/** Sends the head of a request, and leaves its body to the caller. */
function beginSignIn(url: string, body: string) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  const headers = ['Host: league', 'Content-Type: application/json', `Content-Length: ${body.length}`];
  socket.write(['POST /auth/login HTTP/1.1', ...headers, '', ''].join('\r\n'));
  return socket;
}

test('OpenAPI holds the whole contract and nothing else, with access and the error shape', async ({
  server,
}) => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { method, path, summary, access, body, answerType, fileType = 'application/json' } of ROUTES) {
    expect(
      paths[path.replaceAll(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
      `${method} ${path}`,
    ).toMatchObject({
      summary,
      tags: [access],
      security: access === 'public' ? [] : [{ accessToken: [] }],
      ...(body && { requestBody: { content: { [fileType]: { schema: expect.anything() } } } }),
      responses: {
        200: { content: { [answerType ?? 'application/json']: { schema: expect.anything() } } },
        default: { content: { 'application/json': { schema: { required: ['code', 'message'] } } } },
      },
    });
  }
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);
  const signIn = paths['/auth/login'].post.requestBody.content['application/json'].schema;
  expect(signIn.required).toEqual(['email', 'password']);
});

test('a long answer is compressed, and a short one is not', async ({ server, admin, league, live }) => {
  await league.addGoals(league.matchA, 20);
  const headers = { ...admin.headers, 'accept-encoding': 'gzip', 'content-type': 'application/json' };
  const body = JSON.stringify({ status: 'fulltime' });
  const long = await fetch(`${server.url}/admin/matches/${live.id}/status`, {
    method: 'POST',
    headers,
    body,
  });
  expect(long.headers.get('content-encoding')).toBe('gzip');
  expect((await long.json()).events).toHaveLength(20);
  const short = await fetch(`${server.url}/health`, { headers });
  expect(short.headers.get('content-encoding')).toBeNull();
});

test('a closing server answers the request under way, and then hangs up', async ({ server, league }) => {
  const body = JSON.stringify({ email: league.member.email, password: PASSWORD });
  // Keep-alive alone would now never end this connection.
  server.app.server.keepAliveTimeout = 0;
  const socket = beginSignIn(server.url, body);
  await once(server.app.server, 'request');

  const closed = server.app.close();
  await expect.poll(() => server.app.server.listening).toBe(false);
  socket.write(body);
  expect(await text(socket)).toMatch(/^HTTP\/1.1 200 .*accessToken/s);
  await closed;
});

test('an oversized upload is refused at once, and may finish, so that a proxy gets the refusal', async ({
  server,
}) => {
  const body = 'x'.repeat(3_000_000);
  const socket = beginSignIn(server.url, body);
  expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 413 /);
  socket.write(`${body}GET /health HTTP/1.1\r\nHost: league\r\nConnection: close\r\n\r\n`);
  expect(await text(socket)).toContain('HTTP/1.1 200 ');
});

test('no device may store a read', async ({ server, admin }) => {
  const reads = ROUTES.filter(
    ({ method, access, params }) => method === 'GET' && access !== 'captain' && !params,
  );
  expect(reads.map(({ path }) => path)).toContain('/admin/notes');
  for (const { path } of reads) {
    const answer = await fetch(server.url + path, { headers: admin.headers });
    expect(answer.headers.get('cache-control'), path).toBe('no-store');
  }
});
