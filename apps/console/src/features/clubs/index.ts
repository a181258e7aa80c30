export { ClubsPage } from './ClubsPage';
