import type { Topic } from '@floodlit/league/api';
import type { Viewer } from './viewer';

const EVERYONE = 'everyone';

/**
 * When each topic last changed. Pongs carry this, so that an app notices a `league.changed` that it missed.
 * A stamp is taken after its change's commit, so a read that begins later has that change.
 */
export class Staleness {
  /** By who was told: everyone, a club's id or a member's id. */
  private readonly stamps = new Map<string | null, Record<string, number>>();
  private lastStamp = 0;

  nextStamp() {
    return (this.lastStamp = Math.max(this.lastStamp + 1, Date.now()));
  }

  /** `toldIds` are clubs or members, and null is everyone. */
  stamp(topics: readonly Topic[], toldIds: readonly string[] | null, at: number) {
    this.lastStamp = Math.max(this.lastStamp, at);
    for (const told of toldIds ?? [EVERYONE]) {
      const stamps = this.stamps.get(told) ?? {};
      for (const topic of topics) stamps[topic] = Math.max(stamps[topic] ?? 0, at);
      this.stamps.set(told, stamps);
    }
  }

  /** The last change that this socket was to hear of, or else that everyone was. */
  lastAt(topic: Topic, viewer?: Viewer) {
    const toldTo = (told: string | null) => this.stamps.get(told)?.[topic] ?? 0;
    return Math.max(toldTo(EVERYONE), toldTo(viewer?.clubId ?? null), toldTo(viewer?.memberId ?? null));
  }

  seenBy({ clubId, memberId }: Viewer) {
    const latest = { ...this.stamps.get(EVERYONE) };
    for (const told of [clubId, memberId]) {
      for (const [topic, at] of Object.entries(this.stamps.get(told) ?? {})) {
        latest[topic] = Math.max(latest[topic] ?? 0, at);
      }
    }
    return latest;
  }
}
