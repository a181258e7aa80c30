export * from './CrashGuard';
export * from './Header';
export * from './Screen';
