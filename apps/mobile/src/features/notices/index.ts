export { EmailSettings } from './EmailSettings';
export { DeadlineReminderSwitch } from './EmailSwitches';
export { EmailsScreen } from './EmailsScreen';
export { NoticeScreen } from './NoticeScreen';
export { NoticesScreen } from './NoticesScreen';
export { PinnedAnnouncements } from './PinnedAnnouncements';
export { UnreadBadge } from './UnreadBadge';
