import {
  halfOf,
  minuteAt,
  scoreOf,
  type MatchEvent,
  type RuledOutGoal,
  type Score,
  type Snapshot,
  type Stoppage,
} from '../matches';
import { timelineOf, type EventRow, type Side, type WhistleRow } from './rows';

interface RuledOutRow {
  kind: 'ruledOut';
  id: string;
  event: RuledOutGoal;
  side: Side;
}

interface StoppageRow extends Stoppage {
  kind: 'stoppage';
  minute: number;
}

interface AbandonedRow {
  kind: 'abandoned';
  id: 'abandoned';
  at: string;
  minute: number;
  reason: string;
  score: Score;
}

interface AwardRow {
  kind: 'award';
  id: 'award';
  reason: string;
  goalsStand: boolean;
  score: Score;
}

export type TimelineRow = EventRow | WhistleRow | RuledOutRow | StoppageRow | AbandonedRow | AwardRow;

type Moment = Pick<MatchEvent, 'half' | 'minute' | 'recordedAt'>;

/** `timelineOf` with the goals ruled out, the stoppages, and the abandonment or award that ended the match. */
export function fullTimelineOf(match: Snapshot): TimelineRow[] {
  const rows: TimelineRow[] = timelineOf(match);

  const momentOf = (row: EventRow | RuledOutRow | StoppageRow): Moment =>
    row.kind === 'stoppage' ? { half: null, minute: row.minute, recordedAt: row.stoppedAt } : row.event;

  function comesAfter(row: TimelineRow, moment: Moment) {
    if (row.kind === 'abandoned' || row.kind === 'award') return true;
    if (row.kind === 'whistle')
      return row.id === 'fulltime' || (row.id === 'halftime' && halfOf(match, moment) === 1);
    const own = momentOf(row);
    const order =
      halfOf(match, own) - halfOf(match, moment) ||
      own.minute - moment.minute ||
      Date.parse(own.recordedAt) - Date.parse(moment.recordedAt);
    return order > 0;
  }

  function insert(added: RuledOutRow | StoppageRow) {
    const next = rows.findIndex((row) => comesAfter(row, momentOf(added)));
    rows.splice(next < 0 ? rows.length : next, 0, added);
  }

  for (const event of match.ruledOut)
    insert({ kind: 'ruledOut', id: event.id, event, side: event.clubId === match.homeId ? 'home' : 'away' });
  for (const stoppage of match.stoppages)
    insert({ kind: 'stoppage', ...stoppage, minute: minuteAt(match, stoppage.stoppedAt) });

  const { abandonedAt: at, calledOff, awardReason, goalsStand, homeGoals, awayGoals } = match;
  if (at && calledOff) {
    const score = scoreOf(match, match.events);
    rows.push({
      kind: 'abandoned',
      id: 'abandoned',
      at,
      minute: minuteAt(match, at),
      reason: calledOff.reason,
      score,
    });
  }
  if (awardReason && match.actualKickoff)
    rows.push({
      kind: 'award',
      id: 'award',
      reason: awardReason,
      goalsStand,
      score: { homeGoals, awayGoals },
    });
  return rows;
}
