/** When a write was made. One that doesn't say, or whose phone's clock is ahead, was made on arrival. */
export const madeAt = (savedAt: string | undefined, now: number) =>
  new Date(Math.min(now, savedAt ? Date.parse(savedAt) : now)).toISOString();

/** The `savedAt` of a write made now. Even on a slow clock, it comes after the changes that its author has seen. */
export const savedAtAfter = (seenTimes: (string | null)[], now: number) =>
  new Date(Math.max(now, ...seenTimes.map((at) => (at ? Date.parse(at) + 1 : 0)))).toISOString();

/**
 * Weighs a member's answer, which may have waited on a phone, against the one stored. It is overtaken by a different
 * one that they gave later, or that this phone hadn't seen.
 */
export function weighLateAnswer<Answer>(
  stored: { answer: Answer | null; answeredAt: string | null },
  { answer, seen, savedAt }: { answer: Answer; seen?: Answer | null; savedAt?: string },
  now: number,
) {
  const at = madeAt(savedAt, now);
  const isOlder = savedAt !== undefined && stored.answeredAt !== null && stored.answeredAt > at;
  const isUnseen = seen !== undefined && seen !== stored.answer;
  return {
    at,
    isOlder,
    overtakenBy: stored.answer !== answer && (isOlder || isUnseen) ? stored.answer : null,
  };
}

export const answeredMeanwhile = (answerName: string) => ({
  code: 'changed_meanwhile',
  message: `You answered ${answerName} on another device meanwhile, so that stays.`,
});
