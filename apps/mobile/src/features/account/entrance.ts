// One download on the web, which an approved member doesn't wait for.
export { NewPasswordScreen } from './NewPasswordScreen';
export { PasswordLinkScreen } from './PasswordLinkScreen';
export { PendingScreen } from './PendingScreen';
export { RequestCodeScreen } from './RequestCodeScreen';
export { SignInScreen } from './SignInScreen';
