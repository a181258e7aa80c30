export * from './bulkChanges';
export * from './contract';
export * from './entries';
export * from './history';
