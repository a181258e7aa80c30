export * from './clock';
export * from './contract';
export * from './events';
export * from './lineups';
export * from './match';
export * from './matchday';
export * from './whistles';
