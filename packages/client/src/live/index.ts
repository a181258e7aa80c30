export { isMadeStale, type Pong } from './changeLog';
export { createLiveFeed, type LiveFeed } from './feed';
export type { OpenSocket } from './link';
export { copiesIn } from './matchBook';
export { currentMatchday, withTimeline } from './views';
