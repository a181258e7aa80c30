import type { Member } from '@floodlit/league/accounts';
import { NEW_MATCH, type MatchEvent, type Snapshot } from '@floodlit/league/matches';

export const idOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const KICKOFF = '2026-10-22T18:00:00.000Z';

export const LEAGUE = {
  season: '2026/27',
  startersCount: 7,
  minWomenOnPitch: 2,
  fantasyBudget: 100,
  squadSize: 11,
  timeZone: 'Europe/London',
};

export const MEMBER: Member = {
  id: idOf(900),
  authId: 'auth-900',
  name: 'Noor Haddad',
  email: 'noor@example.com',
  gender: 'F',
  clubId: idOf(801),
  position: 'MID',
  shirtNumber: null,
  role: 'member',
  grants: { admin: false, scorer: false },
  formerClubId: null,
  status: 'approved',
  photoUrl: null,
  memberNo: 'FL-0900',
  season: LEAGUE.season,
};

export const MATCH: Snapshot = {
  ...NEW_MATCH,
  id: idOf(1),
  rev: 1,
  season: LEAGUE.season,
  week: 8,
  arena: 'A',
  homeId: idOf(801),
  awayId: idOf(802),
  status: 'live',
  seasonId: null,
  scheduledKickoff: KICKOFF,
  actualKickoff: KICKOFF,
  periodMinutes: 25,
  events: [],
  ruledOut: [],
};

export const homeGoal = (match: Snapshot): MatchEvent => ({
  id: idOf(1000 + match.rev),
  matchId: match.id,
  type: 'goal',
  clubId: match.homeId,
  playerId: null,
  playerName: null,
  assistId: null,
  assistName: null,
  minute: 5,
  half: null,
  recordedAt: KICKOFF,
});
