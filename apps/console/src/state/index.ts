export * from './client';
export * from './connection';
export * from './matches';
export * from './reads';
export * from './season';
export * from './session';
export * from './writes';
