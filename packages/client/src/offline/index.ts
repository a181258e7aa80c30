export { keepOfflineCopy, WHOLE_DIRECTORY } from './offlineCopy';
export { keepRenewed } from './renewal';
