import type { Player } from '@floodlit/league/accounts';
import { difference } from 'es-toolkit';
import type { Chance } from './chance';

const FORMATION = { GK: 1, DEF: 2, MID: 3, FWD: 1 };
export const PITCH_RULES = { startersCount: 7, minWomenOnPitch: 2 };
const BENCH_OF_EACH_GENDER = 2;

const ofGender = (players: Player[], gender: Player['gender']) =>
  players.filter((player) => player.gender === gender);

/**
 * Seven starters who just meet the quota, and a mixed bench. The captain and the vice are picked first,
 * and others the more often the earlier they stand in the squad. A few are left out, to be checked in.
 */
export function selectSide(squad: Player[], chance: Chance) {
  for (;;) {
    const byPreference = [...squad.slice(0, 2), ...chance.shuffle(squad.slice(2), 2 * squad.length)];
    const starters = Object.entries(FORMATION).flatMap(([position, count]) =>
      byPreference.filter((player) => player.position === position).slice(0, count),
    );
    if (ofGender(starters, 'F').length !== PITCH_RULES.minWomenOnPitch) continue;
    const rest = difference(byPreference, starters);
    const bench = (['M', 'F'] as const).flatMap((gender) =>
      ofGender(rest, gender).slice(0, BENCH_OF_EACH_GENDER),
    );
    return { starters, bench };
  }
}
