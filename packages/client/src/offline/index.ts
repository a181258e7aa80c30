export { keepOfflineCopy, WHOLE_DIRECTORY } from './offlineCopy';
