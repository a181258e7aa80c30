export * from './client';
export * from './connection';
export * from './matches';
export * from './offlineConsole';
export * from './reads';
export * from './season';
export * from './session';
export * from './writes';
