export { LeaguePage } from './LeaguePage';
