export * from './contract';
export * from './templates';
