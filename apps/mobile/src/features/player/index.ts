export { ClubLink } from './ClubLink';
export { PlayerIdentity } from './PlayerIdentity';
export { PlayerScreen } from './PlayerScreen';
