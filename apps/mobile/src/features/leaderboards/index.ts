export { LeaderboardsScreen } from './LeaderboardsScreen';
