export * from './CrashGuard';
export { RAISED_TAB_OVERHANG } from './Frame';
export * from './Header';
export { useHeaderHeight } from './headerHeight';
export * from './Screen';
