export * from './answers';
export * from './cellText';
export * from './contract';
export * from './templates';
