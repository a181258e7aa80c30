export * from './announcements';
export * from './contract';
export * from './kinds';
export * from './notice';
