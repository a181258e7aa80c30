import { restoreAccount } from './account';
// It must be listening by the time that the socket opens.
import './alertInbox';
import { feed } from './client';

let isRunning = false;

/** Starts the session, the cache and the socket, unless they are running. */
export function startData() {
  if (!isRunning) void restoreAccount();
  isRunning = true;
}

export function stopData() {
  isRunning = false;
  feed.stop();
}
