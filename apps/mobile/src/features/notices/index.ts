export { EmailSettings } from './EmailSettings';
export { DeadlineReminderSwitch } from './EmailSwitches';
export { EmailsScreen } from './EmailsScreen';
export { MarkEmailedAsRead } from './MarkEmailedAsRead';
export { NoticeScreen } from './NoticeScreen';
export { NoticesScreen } from './NoticesScreen';
export { NewestPinned } from './PinnedAnnouncements';
export { UnreadBadge } from './UnreadBadge';
