import type { Viewer } from './viewer';

// About a tenth of the server's time, and a second for 3,000 sockets.
const SOCKETS_AT_ONCE = 16;
const REST_MS = 4;

/** Fewer apps than this can all be told, and refetch, at once. */
export const SMALLEST_CROWD = 100;

/**
 * Sends what isn't a score to a crowd a few sockets at a time. A goal can then go first, and the refetches arrive
 * no faster than the server answers them. Each socket gets its messages in order.
 */
export class SlowLane {
  /** Longest waiting first. */
  private readonly waiting = new Map<Viewer, Buffer[]>();
  private isResting = false;

  constructor(private readonly afterScores: (send: () => void) => unknown) {}

  send(viewers: readonly Viewer[], framesFor: (viewer: Viewer) => Buffer) {
    for (const viewer of viewers) {
      this.waiting.set(viewer, [...(this.waiting.get(viewer) ?? []), framesFor(viewer)]);
      if (viewers.length < SMALLEST_CROWD) this.flush(viewer);
    }
    this.rest();
  }

  /** Sends this socket all that is waiting for it. */
  flush(viewer: Viewer) {
    const frames = this.waiting.get(viewer);
    this.waiting.delete(viewer);
    if (frames) viewer.send(Buffer.concat(frames));
  }

  private rest() {
    if (this.isResting || this.waiting.size === 0) return;
    this.isResting = true;
    setTimeout(() => this.afterScores(() => this.sendSome()), REST_MS).unref();
  }

  private sendSome() {
    this.isResting = false;
    let left = SOCKETS_AT_ONCE;
    for (const viewer of this.waiting.keys()) {
      if (left-- === 0) break;
      this.flush(viewer);
    }
    this.rest();
  }
}
