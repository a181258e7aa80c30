export { InboxCount, InboxPage } from './InboxPage';
