export { ClubFilter } from './ClubFilter';
export { PositionFilter } from './PositionFilter';
