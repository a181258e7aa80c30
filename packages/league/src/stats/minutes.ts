import {
  isOver,
  MAX_MINUTE,
  MINUTE_MS,
  playedMsAt,
  sendingsOff,
  inMatchOrder,
  type Match,
  type Snapshot,
  type Substitution,
} from '../matches';

/** How long a finished match lasted. One whose whistles were entered in a row, after the event, lasted both halves. */
function lengthOf(match: Match) {
  const timed = Math.round(playedMsAt(match, Date.parse(match.fulltimeAt ?? '')) / MINUTE_MS);
  return timed >= match.periodMinutes && timed <= MAX_MINUTE ? timed : 2 * match.periodMinutes;
}

/**
 * By player id, the minutes of each of a club's players who took the pitch: at least one. Takes its swaps in the
 * order made. Empty unless the match was played to a result.
 */
export function minutesPlayed(
  match: Match & Pick<Snapshot, 'events'>,
  starters: readonly string[],
  swaps: readonly Pick<Substitution, 'offId' | 'onId' | 'minute'>[],
) {
  const minutes = new Map<string, number>();
  if (!isOver(match) || !match.actualKickoff) return minutes;
  const length = lengthOf(match);
  const sentOff = sendingsOff(inMatchOrder(match.events));
  const onSince = new Map(starters.map((id) => [id, 0]));

  function takeOff(id: string, minute: number) {
    const until = Math.min(minute, sentOff.get(id)?.minute ?? minute);
    minutes.set(id, (minutes.get(id) ?? 0) + Math.max(0, until - (onSince.get(id) ?? until)));
    onSince.delete(id);
  }

  let clock = 0;
  for (const { offId, onId, minute } of swaps) {
    // A corrected whistle can leave a swap earlier than the last one, or after full time.
    clock = Math.min(Math.max(clock, minute), length);
    takeOff(offId, clock);
    onSince.set(onId, clock);
  }
  for (const id of [...onSince.keys()]) takeOff(id, length);
  return new Map([...minutes].map(([id, played]) => [id, Math.max(played, 1)]));
}
