export { matchScreen } from './screens';
