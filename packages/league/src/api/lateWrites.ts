/** When a write was made. One that doesn't say, or whose phone's clock is ahead, was made on arrival. */
export const madeAt = (savedAt: string | undefined, now: number) =>
  new Date(Math.min(now, savedAt ? Date.parse(savedAt) : now)).toISOString();

/** The `savedAt` of a write made now. Even on a slow clock, it comes after the changes that its author has seen. */
export const savedAtAfter = (seenTimes: (string | null)[], now: number) =>
  new Date(Math.max(now, ...seenTimes.map((at) => (at ? Date.parse(at) + 1 : 0)))).toISOString();
