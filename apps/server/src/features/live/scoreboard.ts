import { isInPlay, type Snapshot } from '@floodlit/league/matches';
import { Staleness } from './staleness';
import { encode } from './viewer';

/** The newest `match.update` of this season's matches, so that a subscribe or a ping costs no query. */
export class Scoreboard {
  readonly staleness = new Staleness();
  private readonly latest = new Map<string, { rev: number; update: Buffer }>();
  private readonly inPlay = new Set<string>();

  /** Keeps the snapshot if its `rev` is higher than the one held, and says whether it was. */
  post(snapshot: Snapshot) {
    const { id, rev } = snapshot;
    if (rev <= (this.latest.get(id)?.rev ?? 0)) return false;
    this.latest.set(id, { rev, update: encode({ type: 'match.update', ...snapshot }) });
    if (isInPlay(snapshot)) this.inPlay.add(id);
    else this.inPlay.delete(id);
    return true;
  }

  has(id: string) {
    return this.latest.has(id);
  }

  matchIds() {
    return new Set(this.latest.keys());
  }

  forget(id: string) {
    this.latest.delete(id);
    this.inPlay.delete(id);
  }

  updates(matchIds: readonly string[]) {
    return matchIds.flatMap((id) => this.latest.get(id)?.update ?? []);
  }

  /** The `rev` of each of these matches, and of each match in play. */
  revs(matchIds: readonly string[]) {
    const revs: Record<string, number> = {};
    for (const id of [...matchIds, ...this.inPlay]) {
      const held = this.latest.get(id);
      if (held) revs[id] = held.rev;
    }
    return revs;
  }
}
