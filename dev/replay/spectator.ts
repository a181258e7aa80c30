import { createLiveFeed } from '@floodlit/client/live';
import { isSameScore, scoreText, type Score, type Snapshot } from '@floodlit/league/matches';
import { timelineOf } from '@floodlit/league/timeline';
import { isEqual, pick } from 'es-toolkit';
import { WebSocket } from 'ws';
import { signInAs } from '../sign-in';
import type { CastEvent } from './casting';

const PATIENCE_MS = 20_000;

/** A member who follows matches with the app's own live feed, and reads nothing else. */
export async function seatSpectator(url: string) {
  const feed = createLiveFeed({
    api: await signInAs('member', url),
    openSocket: (address, token) => new WebSocket(address, { headers: { authorization: `Bearer ${token}` } }),
  });
  const heard: { id: string; matchId: string }[] = [];
  feed.on('message', (message) => message.type === 'match.event' && heard.push(message.event));
  feed.start();
  await new Promise((connected) => feed.on('message', connected));

  /** The spectator's copy of a match, once it has caught up with this one. */
  const caughtUpWith = ({ id, rev }: Snapshot) =>
    new Promise<Snapshot>((resolve, reject) => {
      const timer = setTimeout(reject, PATIENCE_MS, new Error('The subscribed client fell silent.'));
      const look = () => {
        const seen = feed.matches.snapshot(id);
        if (!seen || seen.rev < rev) return;
        clearTimeout(timer);
        stopLooking();
        resolve(seen);
      };
      const stopLooking = feed.matches.subscribe(look);
      look();
    });

  /** Subscribes to a match. The function returned says how its end differed from what was published. */
  async function follow(match: Snapshot) {
    const unwatch = feed.watch(match.id);
    await caughtUpWith(match);
    return async (ended: Snapshot, published: Score, events: CastEvent[]) => {
      const seen = await caughtUpWith(ended);
      unwatch();
      const timeline = seen.events.map((event) => pick(event, ['type', 'clubId', 'minute', 'playerId']));
      const entries = events.map(({ entry }) => entry);
      const announced = heard.filter(({ matchId }) => matchId === match.id).map(({ id }) => id);
      const recorded = events.map(({ id }) => id);
      const rows = timelineOf(seen).map(({ id }) => id);
      const inHalf = (half: number) => events.filter((event) => event.half === half).map(({ id }) => id);
      const story = ['kickoff', ...inHalf(1), 'halftime', ...inHalf(2), 'fulltime'];
      const problems = [
        !isSameScore(seen, published) && `the published score is ${scoreText(published)}`,
        !isEqual(timeline, entries) && "the timeline is not the file's",
        !isEqual(rows, story) && 'a whistle is out of place',
        !isEqual(announced, recorded) && 'events were not announced once each, in order',
      ];
      return { seen, problems: problems.filter((problem) => problem !== false) };
    };
  }

  return { follow, leave: feed.stop };
}

export type Spectator = Awaited<ReturnType<typeof seatSpectator>>;
