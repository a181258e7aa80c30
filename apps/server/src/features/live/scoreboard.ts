import { isInPlay, type Snapshot } from '@floodlit/league/matches';
import { encode } from './frames';

/** The newest snapshot of this season's matches, so that a subscribe or a ping costs no query. */
export class Scoreboard {
  private readonly latest = new Map<string, { snapshot: Snapshot; update?: Buffer }>();
  private readonly inPlay = new Set<string>();

  /** Keeps the snapshot if its `rev` is higher than the one held, and says whether it was. */
  post(snapshot: Snapshot) {
    const { id, rev } = snapshot;
    if (rev <= (this.snapshot(id)?.rev ?? 0)) return false;
    this.latest.set(id, { snapshot });
    if (isInPlay(snapshot)) this.inPlay.add(id);
    else this.inPlay.delete(id);
    return true;
  }

  snapshot(id: string) {
    return this.latest.get(id)?.snapshot;
  }

  matchIds() {
    return new Set(this.latest.keys());
  }

  forget(id: string) {
    this.latest.delete(id);
    this.inPlay.delete(id);
  }

  updates(matchIds: readonly string[]) {
    const held = matchIds.flatMap((id) => this.latest.get(id) ?? []);
    return Buffer.concat(
      held.map((match) => (match.update ??= encode({ type: 'match.update', ...match.snapshot }))),
    );
  }

  /** The `rev` of each of these matches, and of each match in play. */
  revs(matchIds: readonly string[]) {
    const revs: Record<string, number> = {};
    for (const id of [...matchIds, ...this.inPlay]) {
      const held = this.snapshot(id);
      if (held) revs[id] = held.rev;
    }
    return revs;
  }
}
