export { initialAndSurname } from './names';
export * from './progress';
export * from './rows';
export * from './scorers';
