export { ScorerAccountPage } from './Account';
export { AddressPrompt } from './Address';
export { LeaguePage } from './LeaguePage';
