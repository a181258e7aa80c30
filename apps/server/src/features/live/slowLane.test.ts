import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRightOfWay } from '../../platform/http/rightOfWay';
import { SlowLane } from './slowLane';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const socketsFor = (count) =>
  range(count).map(() => ({
    heard: '',
    send(frames) {
      this.heard += frames;
    },
  }));

const told = (sockets) => sockets.filter(({ heard }) => heard).length;

test('3,000 sockets are told bit by bit, all within a second and each in order', () => {
  const [lane, crowd] = [new SlowLane((send) => send()), socketsFor(3_000)];
  lane.send(crowd, () => Buffer.from('a'));
  vi.advanceTimersByTime(100);
  expect(told(crowd)).toBe(400);
  lane.send(crowd, () => Buffer.from('b'));
  vi.advanceTimersByTime(900);
  expect(new Set(crowd.map(({ heard }) => heard))).toEqual(new Set(['ab']));
});

test("one club's message doesn't wait for the crowd, and doesn't overtake an earlier one", () => {
  const [lane, crowd] = [new SlowLane((send) => send()), socketsFor(3_000)];
  lane.send(crowd, () => Buffer.from('a'));
  lane.send(crowd.slice(-14), () => Buffer.from('b'));
  expect([told(crowd), crowd.at(-1).heard]).toEqual([14, 'ab']);
  vi.runAllTimers();
  expect(crowd.at(-1).heard).toBe('ab');
});

test('nobody more is told while a score is being saved', async () => {
  const { take, give } = createRightOfWay();
  const [lane, crowd] = [new SlowLane(give), socketsFor(3_000)];
  lane.send(crowd, () => Buffer.from('a'));
  vi.advanceTimersByTime(100);
  void take(Promise.resolve());
  vi.advanceTimersByTime(100);
  expect(told(crowd)).toBe(400);
  await vi.runAllTimersAsync();
  expect(told(crowd)).toBe(3_000);
});
