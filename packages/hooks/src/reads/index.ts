export { createMatchHooks } from './matchHooks';
export { createPhotoHooks } from './photoHooks';
export { createReadHooks, type Read } from './readHooks';
export { ScreenReads, useShown } from './screenReads';
