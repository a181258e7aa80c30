import { lazily } from '../../shared/lazily';
import { defineScreen } from '../../shared/routing';

declare module '../../shared/routing' {
  interface ScreenParams {
    SignIn: undefined;
    RequestCode: { email: string };
    NewPassword: { email: string };
    Pending: undefined;
  }
}

const entrance = () => import('./entrance');

export const signedOutScreens = [
  defineScreen({
    name: 'SignIn',
    title: 'Sign in',
    component: lazily(async () => (await entrance()).SignInScreen),
  }),
  defineScreen({
    name: 'RequestCode',
    title: 'Reset password',
    component: lazily(async () => (await entrance()).RequestCodeScreen),
  }),
  defineScreen({
    name: 'NewPassword',
    title: 'New password',
    component: lazily(async () => (await entrance()).NewPasswordScreen),
  }),
];

export const pendingScreen = defineScreen({
  name: 'Pending',
  title: 'Your membership',
  component: lazily(async () => (await entrance()).PendingScreen),
});
