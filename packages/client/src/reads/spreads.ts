// Phones must not all ask in the same instant, so each waits for a random part of a spread.
// `crowd` is how many were told of a change.

/** For an open screen. The server tells a crowd bit by bit, so this only gathers the messages of one write. */
export const promptSpreadMs = (crowd: number) => (crowd > 0 ? 50 : 0);

/** The same after a goal, which reaches every phone together: 1.5 s with 3,000, and nothing with a few. */
export const goalSpreadMs = (crowd: number) => Math.min(crowd / 2, 5_000);

/** For a read that every phone holds. A goal doesn't say how many were told, so there is always some. */
export const unhurriedSpreadMs = (crowd: number) => Math.max(3_000, 2 * goalSpreadMs(crowd));

/** For the offline copy, which nobody is looking at: three minutes with 3,000 phones. */
export const backgroundSpreadMs = (crowd: number) => Math.max(15_000, 120 * goalSpreadMs(crowd));
