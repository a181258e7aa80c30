export * from './award';
export * from './contract';
export * from './entries';
export * from './clashes';
