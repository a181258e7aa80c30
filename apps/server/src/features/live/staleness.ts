import type { Topic } from '@floodlit/league/api';
import type { ChangeKinds } from '../../platform/changes/changes';
import type { Viewer } from './viewer';

const EVERYONE = 'everyone';

/** When each topic last changed. Pongs carry this, so that an app notices a `league.changed` that it missed. */
export class Staleness {
  /** By who was told: everyone, a club's id or a member's id. */
  private readonly stamps = new Map<string | null, Record<string, number>>();
  private lastStamp = 0;

  private nextStamp() {
    return (this.lastStamp = Math.max(this.lastStamp + 1, Date.now()));
  }

  /** For a change that takes a while to tell everyone. Until then a pong would make an app think that it had missed it. */
  async stampAfter(topic: Topic, tell: (times: { at: number; previousAt: number }) => Promise<void>) {
    const lastAt = () => this.stamps.get(EVERYONE)?.[topic] ?? 0;
    const at = this.nextStamp();
    await tell({ at, previousAt: lastAt() });
    this.stamps.set(EVERYONE, { ...this.stamps.get(EVERYONE), [topic]: Math.max(at, lastAt()) });
  }

  stamp({ topics, clubIds, memberIds }: ChangeKinds['stale']) {
    const at = this.nextStamp();
    const stamped = Object.fromEntries(topics.map((topic) => [topic, at]));
    for (const told of clubIds ?? memberIds ?? [EVERYONE]) {
      this.stamps.set(told, { ...this.stamps.get(told), ...stamped });
    }
    return at;
  }

  seenBy({ clubId, memberId }: Viewer) {
    const latest: Record<string, number> = {};
    for (const told of [EVERYONE, clubId, memberId]) {
      for (const [topic, at] of Object.entries(this.stamps.get(told) ?? {})) {
        latest[topic] = Math.max(latest[topic] ?? 0, at);
      }
    }
    return latest;
  }
}
