import { compact, groupBy, sortBy, zip } from 'es-toolkit';
import { Arena, isAbandoned, isComing, isToBePlayed, type Match } from '../matches';
import { nounFor } from '../plurals';
import { isOnMatchDay } from '../replies';
import { pickBody } from './picks';
import {
  describeMatch,
  describeSides,
  describeSlot,
  isAhead,
  type Naming,
  type NoticeWords,
} from './wording';

/** A notice spells out this many changes, and counts the rest. */
const MAX_CHANGES_NAMED = 3;

/** An added match has no `before`, and a deleted one no `after`. */
export interface FixtureChange {
  before?: Match;
  after?: Match;
}

const HEADLINES = {
  added: 'is a new match',
  moved: 'has moved',
  redated: 'has a new date',
  reinstated: 'is back on',
  postponed: 'is postponed',
  cancelled: 'is cancelled',
  awarded: "won't be played",
  deleted: 'is off',
  abandoned: 'is abandoned',
  unabandoned: 'is no longer abandoned',
};

type Outcome = keyof typeof HEADLINES;

const REPLAY_NEWS: Partial<Record<Outcome, string>> = {
  abandoned: "Its score doesn't count. You'll be told the date of any replay.",
  unabandoned: "It won't be replayed.",
};

export interface FixtureNews extends FixtureChange {
  outcome: Outcome;
  /** As it is now, or as it was when deleted. */
  match: Match;
}

/** What a player plans their week by. Two copies of a match differ in this only if the player must be told. */
export function planOf(match: Match | undefined) {
  if (!match) return 'none';
  return isToBePlayed(match)
    ? `${Date.parse(match.scheduledKickoff)} ${match.arena}`
    : (match.calledOff?.kind ?? 'decided');
}

function outcomeOf({ before, after }: FixtureChange, now: number): Outcome | null {
  if (planOf(before) === planOf(after)) return null;
  if (after && isAbandoned(after)) return 'abandoned';
  if (before && isAbandoned(before)) return 'unabandoned';
  if (before?.actualKickoff || after?.actualKickoff) return null;
  if (after && isComing(after, now)) {
    if (!before) return 'added';
    if (isComing(before, now)) return 'moved';
    return Date.parse(before.scheduledKickoff) === Date.parse(after.scheduledKickoff)
      ? 'reinstated'
      : 'redated';
  }
  if (!before || (isToBePlayed(before) && !isComing(before, now))) return null;
  if (after?.calledOff?.kind === 'postponed') return 'postponed';
  if (!isAhead(before, now)) return null;
  // Nobody has planned for a replay that never had a date.
  if (!after) return before.replayOfId && before.calledOff ? null : 'deleted';
  if (after.calledOff) return 'cancelled';
  // Once its time has come, the players know what became of it.
  const isEarly = before.calledOff || now < Date.parse(before.scheduledKickoff);
  return after.awardReason && isEarly ? 'awarded' : null;
}

/** The changes that their clubs must hear of, earliest match first. */
export function fixtureNews(changes: FixtureChange[], now: number): FixtureNews[] {
  const news = changes.flatMap(({ before, after }) => {
    const outcome = outcomeOf({ before, after }, now);
    const match = after ?? before;
    return outcome && match ? [{ before, after, outcome, match }] : [];
  });
  return sortBy(news, [({ match }) => match.scheduledKickoff]);
}

/** A copy of an unplayed match with an earlier `planOf`. */
function withPlan(match: Match, plan: string): Match | undefined {
  if (plan === 'none') return undefined;
  if (plan === 'postponed' || plan === 'cancelled')
    return { ...match, calledOff: { kind: plan, reason: '' } };
  const [kickoff, place] = plan.split(' ');
  const arena = Arena.options.find((option) => option === place);
  if (!arena) return match;
  const scheduledKickoff = new Date(Number(kickoff)).toISOString();
  return { ...match, status: 'scheduled', calledOff: null, scheduledKickoff, arena };
}

/** The same news for a player who missed the match's last notice. `plan` is the last one that they knew. */
export function newsSince(plan: string, news: FixtureNews, now: number) {
  const { before, after } = news;
  if (!before || before.actualKickoff) return news;
  return fixtureNews([{ before: withPlan(before, plan), after }], now)[0] ?? news;
}

/** A match that is deleted and added again, with the same clubs in the same week, has at most moved. */
export function pairReplacements(deleted: Match[], added: Match[]): FixtureChange[] {
  const meetingOf = ({ week, homeId, awayId }: Match) => [week, ...[homeId, awayId].sort()].join();
  const [gone, come] = [groupBy(deleted, meetingOf), groupBy(added, meetingOf)];
  return Object.keys({ ...gone, ...come }).flatMap((meeting) =>
    zip(gone[meeting] ?? [], come[meeting] ?? []).map(([before, after]) => ({ before, after })),
  );
}

export const isCallOff = ({ after }: FixtureNews) => !after || !isToBePlayed(after);

/** Replies and reminders were for the old day. */
export const changesDay = ({ before, after }: FixtureChange, timeZone: string) =>
  Boolean(before && after && !isOnMatchDay(before.scheduledKickoff, after, timeZone));

const asSentence = (text: string) => (/[.!?…]$/.test(text) ? text : `${text}.`);

const headlineOf = ({ match, outcome }: FixtureNews, naming: Naming) =>
  `${describeSides(match, naming)} ${HEADLINES[outcome]}`;

function detailsOf({ before, after, outcome }: FixtureNews, naming: Naming) {
  const reason = after?.calledOff?.reason ?? after?.awardReason;
  return compact([
    reason && asSentence(reason),
    REPLAY_NEWS[outcome],
    after && isToBePlayed(after) && `It is on ${describeSlot(after, naming)}.`,
    before && isToBePlayed(before) && `It was due on ${describeSlot(before, naming)}.`,
  ]).join(' ');
}

/** One notice for everything that a write did to one club's matches. */
export function fixturesNotice(clubId: string, news: FixtureNews[], naming: Naming): NoticeWords {
  const kind = news.some(isCallOff) ? 'matchCalledOff' : 'matchMoved';
  const [only] = news;
  if (only && news.length === 1) {
    const link = only.after ? (`/match/${only.after.id}` as const) : '/fixtures';
    const question = changesDay(only, naming.timeZone) ? ' Can you play on the new day?' : '';
    return { kind, title: headlineOf(only, naming), body: detailsOf(only, naming) + question, link };
  }
  const areNew = news.every(({ outcome }) => outcome === 'added');
  const lines = news
    .slice(0, MAX_CHANGES_NAMED)
    .map((each) =>
      areNew
        ? `${describeMatch(each.match, naming)}.`
        : `${headlineOf(each, naming)}. ${detailsOf(each, naming)}`,
    );
  const rest = news.length - lines.length;
  return {
    kind,
    title: `${news.length} ${areNew ? 'new matches' : 'matches have changed'} for ${naming.clubName(clubId)}`,
    body: compact([...lines, rest && `And ${rest} more.`]).join('\n'),
    link: `/club/${clubId}`,
  };
}

/** The body of a notice that describes a match, once that match has moved. */
export function bodyAfterMove(
  { kind, body }: Pick<NoticeWords, 'kind' | 'body'>,
  { before, after }: Required<FixtureChange>,
  naming: Naming,
) {
  if (kind === 'picked') return pickBody(after, naming);
  return body.replace(describeMatch(before, naming), () => describeMatch(after, naming));
}

/** `coming` are the club's matches in the new season, earliest first. `cancelled` counts the last one's unplayed. */
export function newSeasonNotice(
  clubId: string,
  { name, coming, cancelled }: { name: string; coming: Match[]; cancelled: number },
  naming: Naming,
): NoticeWords {
  const [first] = coming;
  return {
    kind: first ? 'matchMoved' : 'matchCalledOff',
    title: `The ${name} season has opened`,
    body: compact([
      first && `Your first match is ${describeMatch(first, naming)}.`,
      cancelled && `Last season's unplayed ${nounFor(cancelled, 'match is', 'matches are')} cancelled.`,
    ]).join(' '),
    link: `/club/${clubId}`,
  };
}
