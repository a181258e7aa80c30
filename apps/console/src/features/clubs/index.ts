export { ClubSheet } from './ClubSheet';
export { ClubsPage } from './ClubsPage';
export { DeleteClubSheet } from './leavingSheets';
export { TablePage } from './TablePage';
