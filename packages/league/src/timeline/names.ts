import { countBy } from 'es-toolkit/array/countBy';
import { groupBy } from 'es-toolkit/array/groupBy';
import { FORMER_MEMBER, type Player } from '../accounts';
import { plainText } from '../search/names';

const wordsOf = (name: string) => (name === FORMER_MEMBER ? [name] : name.trim().split(/\s+/));

/** "van der Berg" of "Maria van der Berg". A single name stays whole. */
export const surnameOf = (name: string) => wordsOf(name).slice(1).join(' ') || name;

/** "M. van der Berg". A single name stays whole. */
export function initialAndSurname(name: string) {
  const [[initial] = '', ...rest] = wordsOf(name);
  return rest.length > 0 ? `${initial}. ${rest.join(' ')}` : name;
}

type Listed = Pick<Player, 'name' | 'distinctName'>;

/** A player's surname or, if a clubmate shares it, what tells them apart. */
export const shortNameOf = ({ name, distinctName }: Listed) => distinctName ?? surnameOf(name);

/** The same, where there is room for an initial. */
export const initialledNameOf = ({ name, distinctName }: Listed) => distinctName ?? initialAndSurname(name);

type Named = Pick<Player, 'name' | 'clubId' | 'position' | 'shirtNumber'>;

/** Equal for clubmates whose surnames read alike. */
export const namesakeKey = ({ clubId, name }: Pick<Named, 'clubId' | 'name'>) =>
  `${clubId} ${plainText(surnameOf(name))}`;

/** In the order tried. */
const FORMS: ((player: Named) => string | null)[] = [
  ({ name }) => initialAndSurname(name),
  ({ name }) => name,
  ({ name, shirtNumber }) => (shirtNumber ? `#${shirtNumber} ${surnameOf(name)}` : null),
  ({ name, position }) => `${surnameOf(name)} (${position})`,
];

/** Gives each player whose surname a clubmate shares a `distinctName`: "B. Smith", "Alex Smith" or "#7 Smith". */
export function withDistinctNames<Each extends Named>(
  players: readonly Each[],
): (Each & Pick<Player, 'distinctName'>)[] {
  const names = new Map<Each, string>();
  for (let alike of Object.values(groupBy(players, namesakeKey))) {
    if (alike.length === 1) continue;
    for (const form of FORMS) {
      const uses = countBy(alike, (player) => plainText(form(player) ?? ''));
      for (const player of alike) {
        const name = form(player);
        if (name && uses[plainText(name)] === 1) names.set(player, name);
      }
      alike = alike.filter((player) => !names.has(player));
    }
    for (const player of alike) names.set(player, player.name);
  }
  return players.map((player) =>
    names.has(player) ? { ...player, distinctName: names.get(player) } : player,
  );
}
