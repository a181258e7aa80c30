export * from './contract';
export * from './replying';
