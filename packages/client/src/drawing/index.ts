export * from './floodlight';
export * from './kits';
