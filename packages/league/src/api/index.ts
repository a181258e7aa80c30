export * from './fields';
export * from './route';
export * from './topics';
