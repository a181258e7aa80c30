export type { Pong } from '@floodlit/league/live';
export { isMadeStale } from './changeLog';
export { createLiveFeed, type LiveFeed } from './feed';
export type { OpenSocket } from './link';
export { currentMatchday, withTimeline } from './views';
