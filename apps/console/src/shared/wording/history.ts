import { WHISTLES } from '@floodlit/league/matches';
import type { AuditEntry } from '@floodlit/league/office';
import { nounFor } from '@floodlit/league/plurals';
import { omit, pick } from 'es-toolkit';
import { describeChanges, type Fields, type Lookup } from './changes';

interface Change extends Pick<Lookup, 'nameOf'> {
  kind: 'added' | 'changed' | 'deleted';
  /** The name of the match, member, club, season, event or announcement. */
  subject: string;
  before: Fields;
  after: Fields;
  /** Each field's last value. */
  last: Fields;
}

/** What the author did, then the fields that this text already covers. */
type Action = [text: string, ...told: string[]];

const EVENT_NOUNS: Fields = {
  goal: 'a goal',
  own_goal: 'an own goal',
  yellow: 'a yellow card',
  red: 'a red card',
};

function matchAction({ kind, subject, before, after }: Change): Action {
  if (kind !== 'changed') return [`${kind} ${subject}`];
  if (after.awardReason) return [`awarded ${subject}`, 'status'];
  if (after.accepted) return [`accepted the score of ${subject}`, 'status'];
  if (before.accepted) return [`took back the result of ${subject}`];
  if (before.awardReason) return [`took back the award of ${subject}`];
  if (after.calledOff) return [`called off ${subject}`, 'status', 'stoppage'];
  if (after.scheduledKickoff || after.arena || after.week) return [`moved ${subject}`];
  if (before.calledOff) return [`put ${subject} back on`, 'calledOff'];
  const whistle = Object.values(WHISTLES).find(({ field }) => field in after);
  if (after.stoppage) return [`stopped play in ${subject}`];
  if (before.stoppage && !whistle) return [`resumed play in ${subject}`, 'stoppage'];
  if (!whistle) return [`changed ${subject}`];
  const verb = before[whistle.field] ? (after[whistle.field] ? 'corrected' : 'undid') : 'recorded';
  return [`${verb} ${whistle.label.toLowerCase()} in ${subject}`, 'status', 'stoppage'];
}

function memberAction({ kind, subject, before, after, nameOf }: Change): Action {
  const [from, to] = [before.clubId, after.clubId].map((id) => id && nameOf(id));
  if (kind !== 'changed') return [`${kind} ${subject}${to ? ` to ${to}` : ''}`];
  if (after.isErased) return ['erased a member'];
  if (from && to) return [`transferred ${subject} from ${from} to ${to}`, 'clubId'];
  if (to) return [`registered ${subject} with ${to}`, 'clubId'];
  if (from) return [`ended ${subject}’s registration with ${from}`, 'clubId'];
  if (after.status === 'approved' || after.status === 'rejected') return [`${after.status} ${subject}`];
  return [`changed ${subject}’s ${after.grants ? 'grants' : 'details'}`];
}

function clubAction({ kind, subject, before, after }: Change): Action {
  if (kind === 'added') return [`added ${subject} to the season`];
  if (kind === 'deleted') return [`took ${subject} out of the season`];
  if (after.withdrawal) return [`withdrew ${subject}`];
  return before.withdrawal ? [`undid the withdrawal of ${subject}`, 'withdrawal'] : [`changed ${subject}`];
}

function seasonAction({ kind, subject, after }: Change): Action {
  if (kind === 'added') return [`began preparing the season ${subject}`];
  if (kind === 'deleted') return [`discarded the draft season ${subject}`];
  if (after.state) return [`${after.state === 'closed' ? 'closed' : 'opened'} the season ${subject}`];
  return [`changed the rules of ${subject}`];
}

function adjustmentAction({ kind, subject, last }: Change): Action {
  if (kind === 'changed') return [`changed a points adjustment for ${subject}`];
  const isDeduction = Number(last.points) < 0;
  const size = Math.abs(Number(last.points));
  const points = `${size} ${nounFor(size, 'point')}`;
  if (kind === 'deleted') return [`deleted ${subject}’s ${isDeduction ? 'deduction' : 'award'} of ${points}`];
  return [isDeduction ? `deducted ${points} from ${subject}` : `gave ${points} to ${subject}`];
}

function announcementAction({ kind, subject, before, after, nameOf }: Change): Action {
  const named = `the announcement “${subject}”`;
  if (kind === 'deleted') return [`withdrew ${named}`];
  if (kind === 'added') {
    const wider = after.audience === 'captains' ? 'the captains' : 'everyone';
    return [`announced “${subject}” to ${after.clubId ? nameOf(after.clubId) : wider}`];
  }
  if (after.pinnedUntil && !before.pinnedUntil) return [`pinned ${named}`];
  return before.pinnedUntil && !after.pinnedUntil
    ? [`unpinned ${named}`, 'pinnedUntil']
    : [`changed ${named}`];
}

const VERBS = { added: 'recorded', changed: 'corrected', deleted: 'deleted' };

const ACTIONS: Record<NonNullable<AuditEntry['item']> | AuditEntry['subject'], (change: Change) => Action> = {
  match: matchAction,
  member: memberAction,
  club: clubAction,
  season: seasonAction,
  adjustment: adjustmentAction,
  ban: ({ kind, subject, after }) => {
    if (kind === 'added') return [`banned ${subject}`];
    return after.isLifted ? [`lifted ${subject}’s ban`, 'isLifted'] : [`changed ${subject}’s ban`];
  },
  event: ({ kind, subject, after }) => [`${after.isCancelled ? 'called off' : kind} the event ${subject}`],
  announcement: announcementAction,
  matchEvent: ({ kind, subject, last, nameOf }) => [
    `${VERBS[kind]} ${EVENT_NOUNS[String(last.type)]} (${nameOf(last.playerId ?? last.clubId)}, ${last.minute}') in ${subject}`,
  ],
  substitution: ({ kind, subject, last, nameOf }) => [
    `${VERBS[kind]} a swap (${nameOf(last.onId)} on for ${nameOf(last.offId)}, ${last.minute}') in ${subject}`,
  ],
  lineup: ({ kind, subject, last, nameOf }) => [
    `${kind === 'added' ? 'entered' : VERBS[kind]} the lineup of ${nameOf(last.clubId)} in ${subject}`,
  ],
  signoff: ({ subject, last, nameOf }) => [
    `${last.decision} the result for ${nameOf(last.clubId)} in ${subject}`,
  ],
};

/** An added record's entry holds all its fields, of which few are news. */
const TOLD_WHEN_ADDED = [
  'scheduledKickoff',
  'startsAt',
  'pinnedUntil',
  'matchCount',
  'reason',
  'assistId',
  'starters',
  'bench',
];

/** An audit entry in words: who, what they did, and a sentence for each value. `subjectName` replaces the record's name. */
export function describeEntry(
  entry: AuditEntry,
  names: Record<string, string>,
  timeZone: string,
  subjectName?: string,
) {
  const nameOf = (id: unknown) => names[String(id)] ?? 'a deleted club';
  const [before, after] = [entry.before ?? {}, entry.after ?? {}];
  const last = { ...before, ...after };
  const kind = entry.before ? (entry.after ? 'changed' : 'deleted') : 'added';
  // A deleted record has no name today, but its entries may hold one.
  const ownName = last.homeId
    ? `Week ${last.week}: ${nameOf(last.homeId)} v ${nameOf(last.awayId)}`
    : (last.name ?? last.season ?? `a deleted ${entry.subject}`);
  const subject = subjectName ?? names[entry.subjectId] ?? String(ownName);
  const [action, ...told] = ACTIONS[entry.item ?? entry.subject]({
    kind,
    subject,
    before,
    after,
    last,
    nameOf,
  });
  const untold = kind === 'added' ? pick(after, TOLD_WHEN_ADDED) : omit(after, told);
  return {
    author: entry.authorId ? nameOf(entry.authorId) : 'The floodlit command',
    action,
    details: kind === 'deleted' ? [] : describeChanges(omit(before, told), untold, { nameOf, timeZone }),
  };
}
