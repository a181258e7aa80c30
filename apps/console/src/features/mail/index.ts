export { MailPage, MailRow } from './MailPage';
