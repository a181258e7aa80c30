import type { ComponentType } from 'react';
import type * as entrance from '@/features/account/entrance';
import { lazily } from '@/shared/lazily';
import { defineScreen } from '@/shared/routing';

declare module '@/shared/routing' {
  interface ScreenParams {
    SignIn: undefined;
    RequestCode: { email: string; isFirstTime: boolean };
    NewPassword: { email: string };
    PasswordLink: undefined;
    Pending: undefined;
  }
}

const screen = <Name extends keyof typeof entrance>(name: Name) =>
  lazily(
    async () => (await import('@/features/account/entrance'))[name] as ComponentType,
  ) as (typeof entrance)[Name];

export const signedOutScreens = [
  defineScreen({ name: 'SignIn', title: 'Sign in', component: screen('SignInScreen') }),
  defineScreen({ name: 'RequestCode', title: 'Set a password', component: screen('RequestCodeScreen') }),
  defineScreen({ name: 'NewPassword', title: 'New password', component: screen('NewPasswordScreen') }),
];

export const passwordLinkScreen = defineScreen({
  name: 'PasswordLink',
  title: 'New password',
  component: screen('PasswordLinkScreen'),
});

export const pendingScreen = defineScreen({
  name: 'Pending',
  title: 'Your membership',
  component: screen('PendingScreen'),
});
