export const LIVE_PATH = '/live';

/** A browser can't set a handshake header, so it offers the subprotocols `[BEARER_PROTOCOL, token]`. */
export const BEARER_PROTOCOL = 'bearer';

export const MAX_MESSAGE_BYTES = 16 * 1024;
export const MAX_SUBSCRIPTIONS = 256;
/** For one member, on one instance. */
export const MAX_SOCKETS_EACH = 50;
export const FLOOD_LIMIT = { messages: 100, windowMs: 5_000 };

export const CLOSE_CODES = {
  overLimit: 1008,
  sessionEnded: 4401,
  notApproved: 4403,
} as const;

/** An alert that hasn't reached a device by this age is no longer news. */
export const ALERT_LAPSES_MS = 2 * 60_000;

/** After a longer gap an app refetches every read, since time alone outdates some. */
export const LONGEST_RESUMED_GAP_MS = 2 * 60_000;
