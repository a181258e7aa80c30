// The game's rules counted the slow and obvious way, from what the test itself did. It shares no code with them.

const GOAL_POINTS = { GK: 6, DEF: 6, MID: 5, FWD: 4 };

export const sum = (values) => values.reduce((total, value) => total + value, 0);

const isIn = (player, match) => match.clubs.some(({ id }) => id === player.clubId);
const starts = (player, match) => match.clubs.some(({ squad }) => squad.slice(0, 7).includes(player));
const appears = (player, match) =>
  match.hasBegun &&
  (starts(player, match) || match.events.some((event) => [event.player, event.assist].includes(player)));

export const countOf = (type, player, { events }) =>
  events.filter((event) => event.type === type && event.player === player).length;

export function pointsIn(player, match) {
  if (!appears(player, match)) return 0;
  const hasConceded = match.events.some(
    (event) => event.type === 'goal' && event.player.clubId !== player.clubId,
  );
  const defends = starts(player, match) && ['GK', 'DEF'].includes(player.position);
  return sum([
    2,
    GOAL_POINTS[player.position] * countOf('goal', player, match),
    3 * match.events.filter(({ assist }) => assist === player).length,
    -countOf('yellow', player, match),
    defends && !hasConceded ? 4 : 0,
  ]);
}

/** `entry` is a team as its week locked, and `matches` are those that score in that week. */
export function leaderOf({ captain, vice }, matches) {
  const mayScore = matches.some(
    (match) => appears(captain, match) || (isIn(captain, match) && !match.isOver),
  );
  return mayScore || !vice ? captain : vice;
}

export function weekPointsOf(entry, matches) {
  const scored = (player) => sum(matches.map((match) => pointsIn(player, match)));
  const isFree = entry.isFirst || ['wildcard', 'free_hit'].includes(entry.chip);
  const cost = isFree ? 0 : 4 * Math.max(0, entry.transfers - 1);
  const bonus = scored(leaderOf(entry, matches)) * (entry.chip === 'triple_captain' ? 2 : 1);
  return sum(entry.players.map(scored)) + bonus - cost;
}

export const rankOf = (own, among, scoreOf) =>
  1 + among.filter((other) => scoreOf(other) > scoreOf(own)).length;
