export * from './Header';
export * from './Screen';
