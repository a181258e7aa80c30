export * from './contract';
export * from './entries';
