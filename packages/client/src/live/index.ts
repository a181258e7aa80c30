export { isMadeStale } from './changeLog';
export { createLiveFeed } from './feed';
export type { OpenSocket } from './link';
export { copiesIn } from './matchBook';
export { currentMatchday, withTimeline } from './views';
