export { InView, useCatchUp, useInViewOptions, useStoreInView } from './inView';
export { createMatchHooks } from './matchHooks';
export { createPhotoHooks } from './photoHooks';
export { createReadHooks, type Read } from './readHooks';
export { ScreenReads, useShown } from './screenReads';
