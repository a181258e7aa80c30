export * from './fields';
export * from './lateWrites';
export * from './route';
export * from './topics';
