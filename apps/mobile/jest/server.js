const memberWith = (status) => ({
  id: '0b0e7c52-5d0e-4c5b-9f0a-6f1f3a2d9c11',
  authId: 'auth-1',
  name: 'Robin Vale',
  email: 'robin@example.org',
  gender: 'F',
  clubId: null,
  position: 'MID',
  role: 'member',
  photoUrl: null,
  memberNo: 'FL-0007',
  season: '2026/27',
  status,
});

const LEAGUE = {
  season: '2026/27',
  startersCount: 7,
  minWomenOnPitch: 2,
  fantasyBudget: 100,
  squadSize: 11,
  timeZone: 'Europe/London',
};

export const refusal = (httpStatus, code, message) => ({ httpStatus, code, message });

/**
 * Answers the app's calls for one member of an empty league. A test changes `status`, or replaces an
 * entry of `routes`; `calls` gives the bodies that a route was sent.
 */
export function stubServer(status = 'approved') {
  const received = [];
  const signedIn = () => ({
    accessToken: 'access',
    refreshToken: 'refresh',
    member: memberWith(server.status),
  });
  const server = {
    status,
    calls: (route) => received.filter((call) => call.route === route).map(({ body }) => body),
    routes: {
      'GET /about': () => ({ websiteUrl: 'https://league.test/join' }),
      'POST /auth/login': signedIn,
      'POST /auth/logout': () => ({ ok: true }),
      'POST /auth/reset': () => ({ ok: true }),
      'POST /auth/reset/confirm': signedIn,
      'GET /me': () => ({
        member: memberWith(server.status),
        league: server.status === 'approved' ? LEAGUE : null,
      }),
      'GET /clubs': () => ({ clubs: [] }),
      'GET /table': () => ({ rows: [] }),
      'GET /matches': () => ({ matches: [] }),
      'GET /matchday': () => ({ live: [], upcoming: [], recent: [] }),
    },
  };

  globalThis.fetch = async (url, { method, body }) => {
    const route = `${method} ${new URL(url).pathname}`;
    received.push({ route, body: body && JSON.parse(body) });
    const { httpStatus = 200, ...answer } =
      (await server.routes[route]?.()) ?? refusal(404, 'not_found', 'Not found.');
    return { ok: httpStatus < 400, status: httpStatus, json: async () => answer };
  };
  globalThis.WebSocket = jest.fn(() => ({ addEventListener: jest.fn(), send: jest.fn(), close: jest.fn() }));
  return server;
}
