import { defineScreen } from '@/shared/routing';
import { later } from '../later';

declare module '@/shared/routing' {
  interface ScreenParams {
    Notices: undefined;
    Notice: { id: string };
    Emails: undefined;
  }
}

export const noticesScreen = defineScreen({
  name: 'Notices',
  path: 'notices',
  title: 'Notices',
  component: later('NoticesScreen'),
});

export const noticeScreen = defineScreen({
  name: 'Notice',
  path: 'notices/:id',
  title: 'Notice',
  component: later('NoticeScreen'),
});

export const emailsScreen = defineScreen({
  name: 'Emails',
  path: 'settings/emails',
  title: 'E-mails',
  component: later('EmailsScreen'),
});
