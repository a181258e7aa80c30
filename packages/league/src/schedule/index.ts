export * from './contract';
export * from './delays';
export * from './fairness';
export * from './generate';
export * from './problems';
export { roundCount } from './rounds';
