import { dayLabel, timeLabel } from '../calendar';
import { isComing, isToBePlayed, lapsesAt, type Arena, type Match, type Sides } from '../matches';
import type { NoticeKind, NoticeLink } from '../notices';

export interface Naming {
  clubName: (id: string) => string;
  arenaName: (arena: Arena) => string;
  timeZone: string;
}

export interface NoticeWords {
  kind: NoticeKind;
  title: string;
  body: string;
  link: NoticeLink;
}

export const describeTime = (at: string, timeZone: string) =>
  `${dayLabel(at, timeZone)} at ${timeLabel(at, timeZone)}`;

export const describeSides = ({ homeId, awayId }: Sides, { clubName }: Naming) =>
  `${clubName(homeId)} v ${clubName(awayId)}`;

export const describeSlot = ({ scheduledKickoff, arena }: Match, { timeZone, arenaName }: Naming) =>
  `${describeTime(scheduledKickoff, timeZone)}, ${arenaName(arena)}`;

/** "Ashby v Birch (Thu 22 Oct at 19:00, Arena A)" */
export const describeMatch = (match: Match, naming: Naming) =>
  `${describeSides(match, naming)} (${match.calledOff?.kind ?? describeSlot(match, naming)})`;

/** It is coming, or waits for a new date. */
export const isAhead = (match: Match, now: number) =>
  isComing(match, now) || match.calledOff?.kind === 'postponed';

/** When an e-mail about a coming match stops being of use. */
export const usefulUntil = (match: Match) =>
  isToBePlayed(match) ? new Date(lapsesAt(match)).toISOString() : undefined;
