export { fontOf, useFontsSettled } from './inter';
export type { Weight } from './weights';
