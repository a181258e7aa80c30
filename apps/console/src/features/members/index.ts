export { MemberDetail } from './MemberDetail';
export { MembersPage } from './MembersPage';
