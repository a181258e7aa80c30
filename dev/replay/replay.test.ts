import { clockMinute, scoreText } from '@floodlit/league/matches';
import { expect, onTestFinished, test } from 'vitest';
import { fromRoot } from '../paths';
import { signInAs } from '../sign-in';
import { startStandIn } from '../stand-in';
import { readRecordings } from './recordings';
import { replay } from './replay';
import { seatSpectator } from './spectator';

test('a subscribed client ends each match as recorded, and a score that differs is reported', async () => {
  const { url, close } = await startStandIn();
  onTestFinished(close);
  const spectator = await seatSpectator(url);
  onTestFinished(spectator.leave);
  const recordings = await readRecordings(fromRoot('dev/replay/example.json'));
  recordings.push({ ...recordings[0], homeGoals: 3 });

  const outcomes = [];
  for await (const outcome of replay(recordings, await signInAs('admin', url), spectator))
    outcomes.push(outcome);

  expect(
    outcomes.map(({ seen, problems }) => [seen.arena, seen.status, scoreText(seen), ...problems]),
  ).toEqual([
    ['A', 'fulltime', '2–1'],
    ['B', 'fulltime', '0–0'],
    ['A', 'fulltime', '0–1'],
    ['B', 'fulltime', '2–1', 'the published score is 3–1'],
  ]);
  const { seen } = outcomes[0];
  const [goal, , ownGoal] = seen.events;
  expect(ownGoal).toMatchObject({ type: 'own_goal', clubId: seen.awayId, playerId: goal.playerId });
  expect(clockMinute(seen, Date.now())).toBe(55);
});
