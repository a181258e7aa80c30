export * from './alert';
export * from './contract';
export * from './occasions';
export * from './wording';
