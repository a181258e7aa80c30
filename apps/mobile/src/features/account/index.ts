export { AccountButton } from './AccountButton';
export { AccountSummary } from './AccountSummary';
export { pendingScreen, signedOutScreens } from './screens';
export { SignOutButton } from './SignOutButton';
