import { Position, type Player } from '@floodlit/league/accounts';

/** From the goal outward, as a team sheet reads. */
export const inSquadOrder = (players: readonly Player[]) =>
  Position.options.flatMap((position) => players.filter((player) => player.position === position));
