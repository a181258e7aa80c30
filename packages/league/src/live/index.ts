export * from './announcement';
export * from './messages';
export * from './socket';
