import { z } from 'zod';
import { oneLine } from '../api';
import { surnameOf } from '../timeline';

const MAX_TEAM_NAME = 30;

/** Spaces, joiners and direction marks, and the selectors, fillers and Braille blank that draw nothing. */
const UNSEEN = /[\s\p{Cf}\u115f\u1160\u2800\u3164\uffa0]|\u034f|[\ufe00-\ufe0f]/gu;

/** Names with the same key read as one name. */
const keyOf = (name: string) => name.replace(UNSEEN, '').normalize('NFKC').toUpperCase();

export const isSameTeamName = (one: string, other: string) => keyOf(one) === keyOf(other);

export const TeamNaming = z.object({
  name: oneLine('A team name', MAX_TEAM_NAME).refine(
    (name) => /\P{M}/u.test(keyOf(name)),
    'A team name needs a character that can be seen.',
  ),
});

export function suggestedTeamName(managerName: string) {
  const name = `${surnameOf(managerName)} FC`;
  return name.length <= MAX_TEAM_NAME ? name : 'Floodlit FC';
}

/** `wanted` if no other team has it, or else with the lowest number that makes it free. */
export function freeTeamName(wanted: string, otherNames: readonly string[]) {
  const taken = new Set(otherNames.map(keyOf));
  let name = wanted;
  for (let number = 2; taken.has(keyOf(name)); number++) {
    const start = wanted.slice(0, MAX_TEAM_NAME - ` ${number}`.length);
    // The cut may fall after a space or inside an emoji.
    name = `${start.replace(/[ \ud800-\udbff]+$/u, '')} ${number}`;
  }
  return name;
}
