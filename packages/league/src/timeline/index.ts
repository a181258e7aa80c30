export * from './names';
export { halvesPlayed } from './halves';
export * from './rows';
export * from './scorers';
export * from './fullTimeline';
