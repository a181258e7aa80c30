import { millisecondsInDay } from 'date-fns/constants';
import { daysUntil } from '../calendar';
import { startsWithin, type Match } from '../matches';
import type { ReplyAnswer } from '../replies';
import type { AvailabilityState, Dugout } from './records';
import { availabilityOf, checkInOf, currentSquad, isBanned } from './selection';

const REMINDER_DAYS = 2;

const STATE_OF_REPLY: Record<ReplyAnswer, AvailabilityState> = {
  in: 'confirmed',
  maybe: 'unsure',
  out: 'not_coming',
};

export const replyOf = ({ replies }: Dugout, id: string) =>
  replies.find(({ memberId }) => memberId === id)?.answer;

/** A reply says nothing new about a player who is banned, or who has arrived. */
const askedPlayers = (dugout: Dugout) =>
  currentSquad(dugout).filter(({ id }) => !isBanned(dugout, id) && !checkInOf(dugout, id));

/** Those whom a reminder is for. */
export const silentPlayers = (dugout: Dugout) =>
  askedPlayers(dugout).filter(({ id }) => !replyOf(dugout, id) && availabilityOf(dugout, id) !== 'injured');

/** The marks that filling in from the replies would make. A captain's own mark is never among them. */
export const marksFromReplies = (dugout: Dugout) =>
  askedPlayers(dugout).flatMap((player) => {
    const answer = replyOf(dugout, player.id);
    const state = answer && STATE_OF_REPLY[answer];
    const held = dugout.availability.find(({ memberId }) => memberId === player.id);
    return state && (!held || (held.isFromReply && held.state !== state)) ? { player, state } : [];
  });

/** A check-in shows that they came after all. */
export const hasRepliedOut = (dugout: Dugout, id: string) =>
  replyOf(dugout, id) === 'out' && !checkInOf(dugout, id);

/** The starters who have replied Out. */
export const droppedOutIds = (dugout: Dugout) =>
  (dugout.lineup?.starters ?? []).filter((id) => hasRepliedOut(dugout, id));

/** The players whose mark was filled from a reply for a day from which the match has moved. */
export const lapsedMarkIds = (dugout: Dugout) =>
  dugout.availability.flatMap(({ memberId, isFromReply }) =>
    isFromReply && !replyOf(dugout, memberId) ? memberId : [],
  );

export const wasRemindedToday = ({ remindedAt }: Pick<Dugout, 'remindedAt'>, timeZone: string, now: number) =>
  remindedAt !== null && daysUntil(remindedAt, timeZone, now) >= 0;

export const isTimeToRemind = (match: Match, now: number) =>
  startsWithin(match, REMINDER_DAYS * millisecondsInDay, now);

/** Whether the server should send its reminder. A captain's, sent that close to the match, stands in for it. */
export function isReminderDue(match: Match, side: Pick<Dugout, 'remindedAt'>, timeZone: string, now: number) {
  const isDone =
    side.remindedAt &&
    daysUntil(match.scheduledKickoff, timeZone, Date.parse(side.remindedAt)) <= REMINDER_DAYS;
  return isTimeToRemind(match, now) && !isDone && !wasRemindedToday(side, timeZone, now);
}
