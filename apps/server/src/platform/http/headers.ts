import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const YEAR_SECONDS = 365 * 24 * 60 * 60;

const ON_EVERY_ANSWER = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  // For this host alone: its subdomains may have no HTTPS.
  'strict-transport-security': `max-age=${YEAR_SECONDS}`,
  'x-content-type-options': 'nosniff',
};

/** Helmet works its headers out anew for each request, which a site can afford and the API can't. */
export function secureAnswers(app: FastifyInstance) {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(ON_EVERY_ANSWER);
    done();
  });
}

const siteHeaders = (exceptions: Record<string, string[]> = {}): FastifyHelmetOptions => ({
  contentSecurityPolicy: {
    // The defaults upgrade every request to HTTPS, which a server on a local network doesn't have.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'"],
      // A league keeps its crests and photos wherever it likes.
      imgSrc: ["'self'", 'http:', 'https:', 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
      ...exceptions,
    },
  },
  strictTransportSecurity: false,
  xFrameOptions: { action: 'deny' },
});

const SITE_HEADERS = {
  app: siteHeaders({
    // React Native for Web and expo-font write style elements.
    styleSrc: ["'self'", "'unsafe-inline'"],
    // The Pass fetches its photo, to keep for offline use.
    connectSrc: ["'self'", 'http:', 'https:'],
  }),
  console: siteHeaders(),
};

/** Gives a site its own policy in place of the API's. */
export async function secureSite(site: FastifyInstance, name: keyof typeof SITE_HEADERS) {
  site.addHook('onRequest', async (_request, reply) => void reply.removeHeader('content-security-policy'));
  await site.register(helmet, SITE_HEADERS[name]);
}
