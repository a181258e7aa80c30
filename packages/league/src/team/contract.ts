import { z } from 'zod';
import { defineRoutes, Done, Id, IdParams } from '../api';
import { Lineup, Match } from '../matches';
import { Reply } from '../replies';
import { AvailabilitySave, LineupCorrection, Selection, Swap, Verdict } from './entries';
import {
  Availability,
  Dugout,
  Duties,
  Note,
  NotedAvailability,
  OpenResult,
  PrivateNote,
  SkippedMark,
} from './records';

const onOwnMatch = { access: 'captain', params: IdParams, answer: Dugout } as const;
const onAvailability = {
  ...onOwnMatch,
  path: '/matches/:id/availability',
  answer: z.object({ players: z.array(Availability) }),
};
const onCheckIn = {
  ...onOwnMatch,
  path: '/matches/:id/check-ins/:memberId',
  params: IdParams.extend({ memberId: Id }),
};
const onSwap = {
  ...onOwnMatch,
  path: '/matches/:id/substitutions/:subId',
  params: IdParams.extend({ subId: Id }),
};

/** What a captain or vice-captain reads and writes, always for their own club. */
export const teamRoutes = defineRoutes({
  duties: {
    method: 'GET',
    path: '/team/duties',
    summary: "The club's match in play, coming matches and unsigned results, with how far each has got",
    access: 'captain',
    answer: Duties,
    follows: ['team', 'fixtures', 'members', 'rules', 'bans'],
  },
  dugout: {
    ...onOwnMatch,
    method: 'GET',
    path: '/matches/:id/dugout',
    summary: "The club's squad, availability, check-ins, lineup and swaps for a match, and its sign-offs",
    follows: ['team', 'members', 'rules', 'bans'],
  },
  availability: {
    ...onAvailability,
    method: 'GET',
    summary: "The club's availability for a match, without the notes",
    follows: ['team', 'members'],
  },
  saveAvailability: {
    ...onAvailability,
    method: 'PUT',
    summary: 'Save availability, with private notes to the admin; `skipped` names any mark that was left out',
    body: AvailabilitySave,
    answer: onAvailability.answer.extend({ skipped: z.array(SkippedMark).default([]) }),
  },
  remind: {
    ...onOwnMatch,
    method: 'POST',
    path: '/matches/:id/reminder',
    summary: "Remind the club's players who haven't replied, at most once a day",
    answer: z.object({ reminded: z.int() }),
  },
  withdrawNote: {
    ...onOwnMatch,
    method: 'DELETE',
    path: '/matches/:id/notes/:noteId',
    summary: 'Withdraw a note that the caller wrote',
    params: IdParams.extend({ noteId: Id }),
  },
  submitLineup: {
    ...onOwnMatch,
    method: 'PUT',
    path: '/matches/:id/lineup',
    summary: 'Submit or replace the lineup, until kick-off',
    body: Selection,
    answer: Lineup,
  },
  checkIn: { ...onCheckIn, method: 'PUT', summary: 'Check in a late arrival, who may then play' },
  undoCheckIn: { ...onCheckIn, method: 'DELETE', summary: 'Take back a check-in' },
  swap: { ...onSwap, method: 'PUT', summary: 'Make a substitution; a known id changes nothing', body: Swap },
  undoSwap: { ...onSwap, method: 'DELETE', summary: 'Undo the last substitution' },
  signOff: {
    ...onOwnMatch,
    method: 'PUT',
    path: '/matches/:id/signoff',
    summary: 'Confirm or dispute the score at full time',
    body: Verdict,
  },
});

/** What the captains' work brings to the admin. */
export const inboxRoutes = defineRoutes({
  availability: {
    method: 'GET',
    path: '/admin/matches/:id/availability',
    summary: "Both clubs' availability and replies for a match, and every note, oldest first",
    access: 'admin',
    params: IdParams,
    answer: z.object({
      players: z.array(NotedAvailability),
      notes: z.array(Note),
      replies: z.array(Reply.extend({ name: z.string() })).default([]),
    }),
    follows: ['team', 'members'],
  },
  notes: {
    method: 'GET',
    path: '/admin/notes',
    summary: "This season's private notes, newest first",
    access: 'admin',
    answer: z.object({ notes: z.array(PrivateNote) }),
    follows: ['team', 'fixtures', 'members'],
  },
  markNotesRead: {
    method: 'POST',
    path: '/admin/notes/read',
    summary: 'Mark private notes as read, for every admin',
    access: 'admin',
    body: z.object({ noteIds: z.array(Id) }),
    answer: Done,
  },
  openResults: {
    method: 'GET',
    path: '/admin/results',
    summary: "Unsigned and disputed results, oldest first, with each club's decision and reason",
    access: 'admin',
    answer: z.object({
      results: z.array(OpenResult),
      /** The matches that read "Not played" or "Awaiting result", oldest first. */
      overdue: z.array(Match).default([]),
    }),
    follows: ['team', 'fixtures', 'members'],
  },
  enterLineup: {
    method: 'PUT',
    path: '/admin/matches/:id/lineups/:clubId',
    summary: "Enter or correct a club's lineup, and after kick-off its players' positions",
    access: 'admin',
    params: IdParams.extend({ clubId: Id }),
    body: LineupCorrection,
    answer: Lineup,
  },
});
