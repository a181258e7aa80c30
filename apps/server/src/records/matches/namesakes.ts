import { isInPlay, type Match } from '@floodlit/league/matches';
import { registrationAt, type Registration } from '../members/players';

/** Of a player's registrations at one club, the one whose shirt they wore. A number given during play counts. */
export function registrationIn(match: Match, atClub: Registration[]) {
  const endedAt = isInPlay(match) ? null : (match.fulltimeAt ?? match.actualKickoff);
  return (endedAt && registrationAt(atClub, endedAt)) || atClub.at(-1);
}
