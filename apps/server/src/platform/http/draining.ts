import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 50;

// No client waits longer for an answer.
const GRACE_MS = 10_000;

/**
 * Lets the requests under way finish when the server closes. Node hangs up only on the connections that
 * are idle at that moment, and would leave the others open until their keep-alive ran out.
 */
export function drainOnClose(app: FastifyInstance) {
  const { server } = app;
  app.addHook('preClose', async () => {
    if (!server.listening) return;
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
