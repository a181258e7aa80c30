export * from './colors';
export * from './difficulty';
export * from './tailwind';
