export { homeScreen } from './screens';
