export * from './messages';
export * from './socket';
