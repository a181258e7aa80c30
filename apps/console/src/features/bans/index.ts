export { BansPage } from './BansPage';
export { BansRow, MemberBansRow } from './rows';
