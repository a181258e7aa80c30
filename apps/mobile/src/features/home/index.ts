export { homeScreenWith } from './screens';
