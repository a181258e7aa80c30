export { AddressPrompt } from './Address';
export { LeaguePage } from './LeaguePage';
