import type { ClientMessage } from '@floodlit/league/live';
import { isInPlay, pickMatchday, type Snapshot } from '@floodlit/league/matches';
import {
  ALREADY_SETTLED,
  receiptRoutes,
  skippedIn,
  WRITE_ID_HEADER,
  type Receipt,
} from '@floodlit/league/receipts';
import { FakeSocket } from './FakeSocket';
import { homeGoal, LEAGUE, MATCH, MEMBER } from './samples';

type Reply = [status: number, body: unknown];

export const refusal = (status: number, code: string, message = `Refused: ${code}.`): Reply => [
  status,
  { code, message },
];

const soon = (action: () => void) => void Promise.resolve().then(action);

/** A scripted server for tests that need fake timers. The real one is met in test/. */
export class FakeServer {
  member = MEMBER;
  readonly matches = new Map([[MATCH.id, MATCH]]);
  network: 'up' | 'down' | 'stalled' = 'up';
  clockAheadMs = 0;
  changedAt: Record<string, number> = {};
  /** Replies that replace the usual ones, by path, or by method and path as in `PATCH /me`. */
  readonly scripted = new Map<string, Reply>();
  readonly requests: string[] = [];
  readonly sockets: FakeSocket[] = [];
  readonly receipts = new Map<string, Receipt>();
  private readonly calls: { route: string; body: unknown }[] = [];
  private generation = 1;
  private readonly gates = new Map<string, Promise<void>>();

  get tokens() {
    return { accessToken: `access-${this.generation}`, refreshToken: `refresh-${this.generation}` };
  }

  get socket() {
    return this.sockets.at(-1);
  }

  /** Scripts replies that succeed. */
  answer(bodies: Record<string, unknown>) {
    for (const [path, body] of Object.entries(bodies)) this.scripted.set(path, [200, body]);
  }

  /** The body of each call to a route such as `POST /auth/login`. */
  bodiesOf(route: string) {
    return this.calls.filter((call) => call.route === route).map(({ body }) => body);
  }

  expireAccessToken() {
    this.generation++;
  }

  /** Changes a match without telling anyone. */
  edit(changes: Partial<Snapshot>) {
    const rev = Math.max(...[...this.matches.values()].map((match) => match.rev)) + 1;
    const match = { ...(this.matches.get(changes.id ?? MATCH.id) ?? MATCH), ...changes, rev };
    this.matches.set(match.id, match);
    return match;
  }

  /** Records a home goal, and gives its two messages for the test to deliver or lose. */
  goal() {
    const match = this.matches.get(MATCH.id) ?? MATCH;
    const event = homeGoal(match);
    const after = this.edit({ homeGoals: match.homeGoals + 1, events: [...match.events, event] });
    return { update: { type: 'match.update', ...after }, event: { type: 'match.event', event } };
  }

  /** Holds back the next answer on a path, as it stands when asked, until the function returned is called. */
  hold(path: string) {
    let release = () => {};
    this.gates.set(path, new Promise((resolve) => (release = resolve)));
    return release;
  }

  readonly fetch = async (url: string, { method, headers, body: sent, signal }: RequestInit) => {
    const path = new URL(url).pathname;
    const route = `${method} ${path}`;
    this.requests.push(path);
    this.calls.push({ route, body: sent && JSON.parse(String(sent)) });
    if (this.network === 'down') throw new TypeError('Network request failed');
    const token = new Headers(headers).get('authorization')?.replace('Bearer ', '');
    const writeId = new Headers(headers).get(WRITE_ID_HEADER) ?? '';
    const [status, body] = this.receipts.has(writeId)
      ? refusal(409, ALREADY_SETTLED)
      : (this.scripted.get(route) ?? this.scripted.get(path) ?? this.reply(path, token));
    if (writeId && status === 200)
      this.receipts.set(writeId, { writeId, isSaved: true, skipped: skippedIn(body) });
    const gate = this.gates.get(path);
    this.gates.delete(path);
    await new Promise((resolve, reject) => {
      signal?.addEventListener('abort', reject);
      if (this.network === 'up') void Promise.resolve(gate).then(resolve);
    });
    return { ok: status === 200, status, headers: new Headers(), json: async () => body };
  };

  readonly openSocket = (_url: string, token: string) => {
    const socket: FakeSocket = new FakeSocket((message) => soon(() => this.converse(socket, message)));
    const isWelcome = this.network === 'up' && this.reply('/clubs', token)[0] === 200;
    socket.isDead = this.network === 'stalled';
    soon(() => socket.emit(isWelcome ? 'open' : 'close'));
    this.sockets.push(socket);
    return socket;
  };

  private reply(path: string, token: string | undefined): Reply {
    const { member } = this;
    const isApproved = member.status === 'approved';
    if (['/auth/logout', '/auth/reset', '/health'].includes(path)) return [200, { ok: true }];
    if (path.startsWith('/auth/')) return [200, { ...this.tokens, member }];
    if (token !== this.tokens.accessToken) return refusal(401, 'signed_out');
    if (path === '/me') return [200, { member, league: isApproved ? LEAGUE : null }];
    if (!isApproved) return refusal(403, 'not_approved');
    if (path === receiptRoutes.settle.path) return [200, { receipts: this.settle(this.calls.at(-1)?.body) }];
    if (path === '/clubs') return [200, { clubs: [] }];
    if (path === '/matches') return [200, { matches: [...this.matches.values()] }];
    if (path === '/matchday') return [200, pickMatchday([...this.matches.values()])];
    const match = this.matches.get(path.replace('/matches/', ''));
    return match ? [200, match] : refusal(404, 'not_found');
  }

  private settle(body: unknown) {
    return receiptRoutes.settle.body.parse(body).writeIds.map((writeId) => {
      if (!this.receipts.has(writeId)) this.receipts.set(writeId, { writeId, isSaved: false, skipped: [] });
      return this.receipts.get(writeId);
    });
  }

  private converse(socket: FakeSocket, { type }: ClientMessage) {
    const matchIds = socket.sent.findLast((message) => message.type === 'subscribe')?.matchIds ?? [];
    const subscribed = matchIds.flatMap((id) => this.matches.get(id) ?? []);
    if (type === 'subscribe')
      return subscribed.forEach((match) => socket.deliver({ type: 'match.update', ...match }));
    const reported = [...subscribed, ...[...this.matches.values()].filter(isInPlay)];
    socket.deliver({
      type: 'pong',
      serverTime: Date.now() + this.clockAheadMs,
      revs: Object.fromEntries(reported.map(({ id, rev }) => [id, rev])),
      changedAt: this.changedAt,
    });
  }
}
