import { defineScreen } from '@/shared/routing';
import { later } from '../later';

declare module '@/shared/routing' {
  interface ScreenParams {
    SignIn: undefined;
    RequestCode: { email: string; isFirstTime: boolean };
    NewPassword: { email: string };
    PasswordLink: undefined;
    Pending: undefined;
  }
}

export const signedOutScreens = [
  defineScreen({ name: 'SignIn', title: 'Sign in', component: later('SignInScreen') }),
  defineScreen({ name: 'RequestCode', title: 'Set a password', component: later('RequestCodeScreen') }),
  defineScreen({ name: 'NewPassword', title: 'New password', component: later('NewPasswordScreen') }),
];

export const passwordLinkScreen = defineScreen({
  name: 'PasswordLink',
  title: 'New password',
  component: later('PasswordLinkScreen'),
});

export const pendingScreen = defineScreen({
  name: 'Pending',
  title: 'Your membership',
  component: later('PendingScreen'),
});
