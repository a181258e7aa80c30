export * from './award';
export * from './contract';
export * from './entries';
