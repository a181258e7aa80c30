export { matchScreenWith } from './screens';
