export * from './chips';
export * from './money';
