import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { holdPort } from './holdPort';

const HOST = '127.0.0.1';

test('a request sent while the server is starting is answered and its connection closed, and a later one is answered', async () => {
  const finder = createServer().listen(0, HOST);
  await once(finder, 'listening');
  const { port } = finder.address();
  await expect(holdPort(HOST, port)).rejects.toMatchObject({ code: 'EADDRINUSE' });
  finder.close();

  const handOver = await holdPort(HOST, port);
  const early = connect(port, HOST);
  early.write('GET / HTTP/1.1\r\nHost: league\r\n\r\n');
  await once(early, 'connect');
  const app = Fastify().get('/', async () => 'ready');
  onTestFinished(() => app.close());
  await handOver(app);
  expect(await text(early)).toMatch(/^HTTP.1.1 200 .*ready$/s);
  expect(await (await fetch(`http://${HOST}:${port}`)).text()).toBe('ready');
});
