export const TIMINGS = {
  /** With `silenceMs`, finds a dead link within 9 s while a match is in play. */
  pingInPlayMs: 5_000,
  /** Spares the battery, yet stays under the 30 s after which some proxies drop an idle socket. */
  pingIdleMs: 25_000,
  /** How long the server may say nothing after a ping: several round trips on one bar of signal. */
  silenceMs: 4_000,
  /** A handshake takes several round trips, so it may go on for a while under the offline banner. */
  handshakeMs: 10_000,
  firstRetryMs: 1_000,
  longestRetryMs: 30_000,
  /** The share by which a wait may be shortened, so that a restarted server isn't met by every phone at once. */
  retryJitter: 0.25,
  /** A quarter of the first wait would be too short a time for that. */
  firstRetryJitter: 0.75,
  /** Gathers the changes of one navigation into one message, and keeps well under the flood limit. */
  subscribeMs: 100,
};

export type Timings = typeof TIMINGS;
