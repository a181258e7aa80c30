export * from './contract';
export * from './entries';
export * from './records';
