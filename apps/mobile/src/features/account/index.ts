export { AccountButton } from './AccountButton';
export { AccountSummary } from './AccountSummary';
export { SignOutButton } from './SignOutButton';
