export * from './contract';
export * from './places';
