export * from './contract';
export * from './difficulty';
export * from './outcome';
export * from './standings';
export * from './weeks';
