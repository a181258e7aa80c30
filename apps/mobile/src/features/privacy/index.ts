export { AccountPrivacy } from './AccountPrivacy';
export { PrivacyLink } from './PrivacyLink';
