export { CanYouPlay } from './CanYouPlay';
