export * from './contract';
export * from './duties';
export * from './entries';
export * from './formation';
export * from './records';
export * from './selection';
export * from './signing';
export * from './swaps';
