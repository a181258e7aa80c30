import type { Club } from '@floodlit/league/clubs';
import { currentStoppage, isAwaitingResult, isNotPlayed, isOver, type Match } from '@floodlit/league/matches';
import { isVoid } from '@floodlit/league/table';
import type { ColorName } from '../theme';

export const MATCH_STATES = {
  scheduled: { label: 'Scheduled', tone: 'secondary' },
  live: { label: 'Live', tone: 'lime' },
  halftime: { label: 'Half-time', tone: 'yellow' },
  fulltime: { label: 'Provisional', tone: 'yellow' },
  disputed: { label: 'Disputed', tone: 'redText' },
  signed: { label: 'Signed', tone: 'green' },
  awarded: { label: 'Awarded', tone: 'cyan' },
  void: { label: 'Void', tone: 'white' },
  postponed: { label: 'Postponed', tone: 'white' },
  cancelled: { label: 'Cancelled', tone: 'white' },
  abandoned: { label: 'Abandoned', tone: 'white' },
  stopped: { label: 'Play stopped', tone: 'yellow' },
  notPlayed: { label: 'Not played', tone: 'white' },
  awaitingResult: { label: 'Awaiting result', tone: 'yellow' },
} as const satisfies Record<string, { label: string; tone: ColorName }>;

export type MatchState = keyof typeof MATCH_STATES;

/** The states that a row's time, clock or score tells already. */
export const PLAIN_STATES: MatchState[] = ['scheduled', 'live', 'halftime', 'signed'];

/** The one word for where a match stands. Only its `clubs` can tell that a result is void, and only `now` that it is overdue. */
export function matchStateOf(match: Match, clubs: readonly Club[] = [], now = -Infinity): MatchState {
  if (match.calledOff) return match.calledOff.kind;
  if (isNotPlayed(match, now)) return 'notPlayed';
  if (isAwaitingResult(match, now)) return 'awaitingResult';
  if (currentStoppage(match)) return 'stopped';
  if (isOver(match) && isVoid(match, clubs)) return 'void';
  return match.status === 'signed' && match.awardReason ? 'awarded' : match.status;
}
