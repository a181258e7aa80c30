export * from './applying';
export * from './award';
export * from './contract';
export * from './entries';
export * from './clashes';
export * from './refusal';
export { undoAbandonment } from './stoppages';
