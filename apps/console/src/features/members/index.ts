export { MemberDetail } from './MemberDetail';
export { MembersPage } from './MembersPage';
export { DownloadDataSheet, EraseSheet } from './personalData';
