export * from './contract';
export * from './member';
