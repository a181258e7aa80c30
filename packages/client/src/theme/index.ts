export * from './colors';
export * from './tailwind';
