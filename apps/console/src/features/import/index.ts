export { FirstSteps, ImportLink } from './FirstSteps';
export { ImportPage } from './ImportPage';
