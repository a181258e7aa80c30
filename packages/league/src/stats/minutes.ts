import {
  isInPlay,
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

/** How long a finished match lasted. If its whistles give an unlikely length, as when entered afterwards, both halves. */
function lengthOf(match: Match) {
  const timed = Math.round(playedMsAt(match, Date.parse(match.fulltimeAt ?? '')) / MINUTE_MS);
  return timed >= match.periodMinutes && timed <= MAX_MINUTE ? timed : 2 * match.periodMinutes;
}

/**
 * By player id, the minutes of each of a club's players who took the pitch. Takes its swaps in the order made.
 * Empty unless the match was played to a result, or is in play and `clock` gives its minute.
 */
export function minutesPlayed(
  match: Match & Pick<Snapshot, 'events'>,
  starters: readonly string[],
  swaps: readonly Pick<Substitution, 'offId' | 'onId' | 'minute'>[],
  clock?: number,
) {
  const minutes = new Map<string, number>();
  const isFinished = isOver(match) && match.actualKickoff !== null;
  const length = isInPlay(match) ? clock : isFinished && lengthOf(match);
  if (!length) return minutes;
  // Whoever finished the match played its last minute.
  const latestSwap = isFinished ? length - 1 : length;
  const sentOff = sendingsOff(inMatchOrder(match.events));
  const onSince = new Map(starters.map((id) => [id, 0]));

  function takeOff(id: string, minute: number) {
    const until = Math.min(minute, sentOff.get(id)?.minute ?? minute);
    minutes.set(id, (minutes.get(id) ?? 0) + Math.max(0, until - (onSince.get(id) ?? until)));
    onSince.delete(id);
  }

  let swappedAt = 0;
  for (const { offId, onId, minute } of swaps) {
    // A corrected whistle can leave a swap earlier than the last one, or after full time.
    swappedAt = Math.min(Math.max(swappedAt, minute), latestSwap);
    takeOff(offId, swappedAt);
    onSince.set(onId, swappedAt);
  }
  for (const id of [...onSince.keys()]) takeOff(id, length);
  return minutes;
}
