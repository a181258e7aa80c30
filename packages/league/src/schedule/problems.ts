import { Arena } from '../matches';
import { nounFor } from '../plurals';
import { SCHEDULE_LIMITS } from './contract';

const { minClubs, maxClubs } = SCHEDULE_LIMITS;

export const clubCountProblem = (clubCount: number) =>
  clubCount < minClubs || clubCount > maxClubs
    ? `Fixtures can be generated for ${minClubs} to ${maxClubs} clubs. This season has ${clubCount}.`
    : null;

export const timesNeeded = (clubCount: number) => Math.ceil(Math.floor(clubCount / 2) / Arena.options.length);

const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Why a week's matches don't fit these kick-off times, or null. */
export function timesProblem(times: readonly string[], clubCount: number, periodMinutes: number) {
  const inOrder = [...times].sort();
  for (const [index, time] of inOrder.entries()) {
    const next = inOrder[index + 1];
    if (next === time) return `${time} is listed twice.`;
    if (next && minutesOf(next) - minutesOf(time) < 2 * periodMinutes)
      return `${time} and ${next} are too close: a match lasts ${2 * periodMinutes} minutes.`;
  }
  const needed = timesNeeded(clubCount);
  if (times.length >= needed) return null;
  const slots = Math.floor(clubCount / 2);
  return `${clubCount} clubs need ${slots} slots a week, which takes ${needed} ${nounFor(needed, 'kick-off time')} on two arenas. Add ${needed - times.length} more.`;
}
