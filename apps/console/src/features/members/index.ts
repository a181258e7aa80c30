export { MemberDetail, MembersPage } from './MembersPage';
