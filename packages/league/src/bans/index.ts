export * from './contract';
export * from './serving';
