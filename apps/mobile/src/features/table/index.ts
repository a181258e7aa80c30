export { TableScreen } from './TableScreen';
