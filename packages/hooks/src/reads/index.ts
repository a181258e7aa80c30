export { createMatchHooks } from './matchHooks';
export { createReadHooks, type Read } from './readHooks';
export { ScreenReads, useShown } from './screenReads';
