export { InviteRow, InviteStep } from './InviteRow';
export { InviteSheet } from './InviteSheet';
