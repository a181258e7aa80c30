// Every phone hears of a change in the same instant, and they must not all ask in the next. So each waits for a
// random part of a spread. `crowd` is how many were told.

/** For an open screen: 1.5 s with 3,000 phones, and nothing with a few. */
export const promptSpreadMs = (crowd: number) => Math.min(crowd / 2, 5_000);

/** For a read that every phone holds. A goal doesn't say how many were told, so there is always some. */
export const unhurriedSpreadMs = (crowd: number) => Math.max(3_000, 2 * promptSpreadMs(crowd));

/** For the offline copy, which nobody is looking at: a minute with 3,000 phones. */
export const backgroundSpreadMs = (crowd: number) => Math.max(15_000, 40 * promptSpreadMs(crowd));
