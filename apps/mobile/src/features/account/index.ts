export { AccountButton } from './AccountButton';
export { pendingScreen, signedOutScreens } from './screens';
