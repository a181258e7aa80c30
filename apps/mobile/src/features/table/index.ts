export { MatchTable } from './MatchTable';
export { TableScreen } from './TableScreen';
