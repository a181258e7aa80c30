export * from './contract';
export * from './difficulty';
export * from './outcome';
export * from './results';
export * from './standings';
export * from './weeks';
