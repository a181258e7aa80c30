import { z } from 'zod';

export const NoticeKind = z.enum([
  'announcement',
  'matchMoved',
  'matchCalledOff',
  'eventChanged',
  'replyWanted',
  'picked',
  'banned',
  'fantasyDeadline',
  'starterOut',
  'lineupOverdue',
  'signatureOverdue',
  'signatureCleared',
  'playerLeft',
]);
export type NoticeKind = z.infer<typeof NoticeKind>;

export const NOTICE_KIND_NAMES: Record<NoticeKind, string> = {
  announcement: 'Announcements',
  matchMoved: 'Your match is moved',
  matchCalledOff: 'Your match is called off',
  eventChanged: 'Your event changes',
  replyWanted: 'Your reply is wanted',
  picked: "You're picked",
  banned: "You're banned",
  fantasyDeadline: 'Fantasy deadlines',
  starterOut: 'A starter drops out',
  lineupOverdue: 'A lineup is overdue',
  signatureOverdue: 'A signature is overdue',
  signatureCleared: 'Your signature is cleared',
  playerLeft: 'A player leaves your club',
};

/** Only a captain or a vice-captain gets these. */
export const CAPTAINS_KINDS: readonly NoticeKind[] = [
  'starterOut',
  'lineupOverdue',
  'signatureOverdue',
  'signatureCleared',
  'playerLeft',
];

/** Off at first. Until a member turns one on, they get neither its e-mail nor the notice itself. */
export const OPT_IN_KINDS: readonly NoticeKind[] = ['fantasyDeadline'];
