import type { ClubRole, Member, Player } from '@floodlit/league/accounts';
import type { Club } from '@floodlit/league/clubs';
import { deburr, range } from 'es-toolkit';
import logins from '../logins.json' with { type: 'json' };
import { createChance, sampleId } from './chance';
import { FORMER_CLUB, SAMPLE_CLUBS, sampleClubId } from './clubs';
import { FAMILY_NAMES, GIVEN_NAMES } from './names';

type Place = [Player['position'], Player['gender']];
type Person = [...Place, name: string];

// prettier-ignore
const SQUAD_PLACES: Place[] = [
  ['GK', 'M'], ['GK', 'F'],
  ['DEF', 'M'], ['DEF', 'M'], ['DEF', 'F'], ['DEF', 'F'],
  ['MID', 'M'], ['MID', 'M'], ['MID', 'M'], ['MID', 'F'], ['MID', 'F'],
  ['FWD', 'M'], ['FWD', 'M'], ['FWD', 'F'],
];

/** The roles of a squad's first players. */
const LEADERS: ClubRole[] = ['captain', 'vice'];

/** The players who head each squad. The rest get their names by chance. */
const REGULARS: Record<string, Person[]> = {
  LAR: [
    ['MID', 'F', 'Nadia Brooks'],
    ['DEF', 'M', 'Omar Haddad'],
    ['FWD', 'M', 'Theo Marsh'],
    ['GK', 'M', 'Sam Ortega'],
    ['DEF', 'F', 'Leah Quinn'],
    ['MID', 'M', 'Kofi Mensah'],
    ['MID', 'M', 'Finn Doyle'],
    ['DEF', 'M', 'Dan Foley'],
    ['MID', 'F', 'Ana Costa'],
    ['FWD', 'M', 'Yusuf Kaya'],
    ['FWD', 'F', "Zoë O'Neill"],
    ['MID', 'M', 'Ravi Nair'],
    ['DEF', 'F', 'Jess Winter'],
  ],
  FER: [
    ['FWD', 'F', 'Imani Cole'],
    ['MID', 'M', 'Rory Dale'],
    ['DEF', 'M', 'Jan Petrov'],
    ['DEF', 'M', 'Carl Voss'],
  ],
  COP: [['FWD', 'F', 'Elin Sandberg']],
  GAS: [['FWD', 'F', 'Zara Malik']],
  DUN: [['MID', 'F', 'Freya Nolan']],
  KIL: [['FWD', 'M', 'Joel Whitlock']],
};

const emailOf = (name: string) =>
  `${deburr(name).toLowerCase().replaceAll("'", '').replaceAll(' ', '.')}@example.com`;

export type SamplePlayer = Member & Player & { role: ClubRole };

/** A squad of more than the usual size leaves the rest without a number. */
function withShirts(squad: SamplePlayer[]) {
  const free = { GK: [1, 13], DEF: [2, 3, 4, 5], MID: [8, 6, 7, 12, 14], FWD: [9, 10, 11] };
  return squad.map((player) => ({ ...player, shirtNumber: free[player.position].shift() ?? null }));
}

/** Everyone, as they are or last were. Each squad has its captain and vice first. */
export function inventMembers(season: string, scale: number) {
  const chance = createChance('members');
  const takenNames = new Set<string>();
  let unusedFamilyNames: string[] = [];
  let lastNumber = 100;

  function named([position, gender]: Place): Person {
    if (unusedFamilyNames.length === 0) unusedFamilyNames = chance.shuffle(FAMILY_NAMES);
    const name = `${chance.pick(GIVEN_NAMES[gender])} ${unusedFamilyNames.pop()}`;
    if (takenNames.has(name)) return named([position, gender]);
    takenNames.add(name);
    return [position, gender, name];
  }

  const account = (name: string) => ({
    id: sampleId('member', name),
    authId: sampleId('auth', name),
    email: emailOf(name),
    name,
    status: 'approved' as const,
    photoUrl: null,
    shirtNumber: null,
    memberNo: `FL-${season.slice(2, 4)}-${String(++lastNumber).padStart(4, '0')}`,
    season,
    formerClubId: null,
    grants: { admin: false, scorer: false },
  });

  const player = (
    [position, gender, name]: Person,
    clubId: string,
    role: ClubRole = 'member',
  ): SamplePlayer => ({
    ...account(name),
    position,
    gender,
    clubId,
    role,
  });

  function squadOf({ id, shortName }: Club) {
    const regulars = REGULARS[shortName] ?? [];
    const vacant = range(scale).flatMap(() => chance.shuffle(SQUAD_PLACES));
    for (const [position, gender] of regulars) {
      const filled = vacant.findIndex((place) => place[0] === position && place[1] === gender);
      vacant.splice(filled, 1);
    }
    return withShirts(
      [...regulars, ...vacant.map(named)].map((person, index) => player(person, id, LEADERS[index])),
    );
  }

  const players = SAMPLE_CLUBS.flatMap(squadOf);
  const admin: Member = {
    ...account('Morgan Hale'),
    ...{ clubId: null, gender: null, position: null },
    role: 'admin',
    email: logins.admin.email,
    grants: { admin: true, scorer: false },
  };
  const applicants: SamplePlayer[] = [
    { ...player(['MID', 'F', 'Pia Lindqvist'], sampleClubId('LAR')), status: 'pending' },
    { ...player(['FWD', 'M', 'Rex Calloway'], sampleClubId('FER')), status: 'rejected' },
  ];
  const leaver = player(['FWD', 'M', 'Victor Lindo'], sampleClubId('SAL'));
  const formerSquad = squadOf(FORMER_CLUB);
  const scorer: Member = {
    ...admin,
    ...account('Sid Barlow'),
    role: 'member',
    grants: { admin: false, scorer: true },
  };
  return { players, admin, scorer, applicants, leaver, formerSquad };
}

export type People = ReturnType<typeof inventMembers>;
