export * from './contract';
export * from './directory';
