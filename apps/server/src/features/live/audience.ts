import type { Viewer } from './viewer';

const NOBODY: ReadonlySet<Viewer> = new Set();

class Groups {
  private readonly groups = new Map<string, Set<Viewer>>();

  of(key: string) {
    return this.groups.get(key) ?? NOBODY;
  }

  keys() {
    return [...this.groups.keys()];
  }

  join(key: string, viewer: Viewer) {
    this.groups.set(key, (this.groups.get(key) ?? new Set<Viewer>()).add(viewer));
  }

  leave(key: string, viewer: Viewer) {
    const group = this.groups.get(key);
    group?.delete(viewer);
    if (group?.size === 0) this.groups.delete(key);
  }
}

/** This instance's open sockets, by the match that they watch and by their member. */
export class Audience {
  readonly everyone = new Set<Viewer>();
  private readonly byMatch = new Groups();
  private readonly byMember = new Groups();

  watching(matchId: string) {
    return this.byMatch.of(matchId);
  }

  watchedIds() {
    return this.byMatch.keys();
  }

  devicesOf(memberId: string) {
    return this.byMember.of(memberId);
  }

  add(viewer: Viewer) {
    this.everyone.add(viewer);
    this.byMember.join(viewer.memberId, viewer);
  }

  subscribe(viewer: Viewer, matchIds: readonly string[]) {
    for (const id of viewer.matchIds) this.byMatch.leave(id, viewer);
    viewer.matchIds = [...new Set(matchIds)];
    for (const id of viewer.matchIds) this.byMatch.join(id, viewer);
  }

  remove(viewer: Viewer) {
    this.subscribe(viewer, []);
    this.byMember.leave(viewer.memberId, viewer);
    this.everyone.delete(viewer);
  }
}
