export * from './appearances';
export * from './leaders';
export * from './parts';
export * from './totals';
