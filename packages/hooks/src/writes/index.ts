export { useAction } from './useAction';
export { createWriteHooks } from './writeHooks';
