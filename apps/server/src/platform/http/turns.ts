import { Refusal } from './refusal';

interface Limits {
  atOnce: number;
  /** Running and waiting together. Past this, the last in the line is refused. */
  most: number;
  newestFirst?: boolean;
  refusal: () => Refusal;
}

interface Line {
  running: number;
  waiting: { start: () => void; refuse: (refusal: Refusal) => void }[];
}

/** Gives each key a line of its own, so that no caller can hold all of the database's connections. */
export function createTurns({ atOnce, most, newestFirst = false, refusal }: Limits) {
  const lines = new Map<string, Line>();

  const waitIn = ({ waiting }: Line) =>
    new Promise<void>((start, refuse) => {
      waiting[newestFirst ? 'unshift' : 'push']({ start, refuse });
      if (atOnce + waiting.length > most) waiting.pop()?.refuse(refusal());
    });

  return async <Result>(key: string, work: () => Promise<Result> | Result) => {
    const line = lines.get(key) ?? { running: 0, waiting: [] };
    lines.set(key, line);
    if (line.running < atOnce) line.running++;
    else await waitIn(line);
    try {
      return await work();
    } finally {
      const next = line.waiting.shift();
      if (next) next.start();
      else if (--line.running === 0) lines.delete(key);
    }
  };
}

/** A launch makes a dozen reads at once, and a member may have several devices. */
export const MAX_REQUESTS_IN_FLIGHT = 100;

export const createMemberTurns = () =>
  createTurns({
    atOnce: 4,
    most: MAX_REQUESTS_IN_FLIGHT,
    refusal: () => new Refusal(429, 'too_many_requests', 'Too many requests at once. Try again in a moment.'),
  });
