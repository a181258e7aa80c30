export * from './contract';
export * from './member';
export * from './permissions';
