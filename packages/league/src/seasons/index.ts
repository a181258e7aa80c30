export * from './contract';
export * from './rules';
