import { INCIDENT_NAMES, MATCH_STATES } from '@floodlit/client/wording';
import { isUploaded } from '@floodlit/league/api';
import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import { EVENT_THEME_NAMES } from '@floodlit/league/events';
import { WHISTLES } from '@floodlit/league/matches';
import { difference, isPlainObject, mapValues, union } from 'es-toolkit';
import { GENDER_NAMES, ROLE_NAMES, SCORING_NAMES, STATUS_NAMES } from './labels';

export type Fields = Record<string, unknown>;

/** What it takes to put ids and instants into words. */
export interface Lookup {
  nameOf: (id: unknown) => string;
  timeZone: string;
}

type Format = (value: unknown, lookup: Lookup) => string;
type FieldWording = [label: string, format?: Format];

const name: Format = (id, { nameOf }) => nameOf(id);
const quoted: Format = (text) => `“${text}”`;
const picture: Format = (url) => (isUploaded(String(url)) ? `upload ${String(url).slice(-6)}` : String(url));
const onOrOff: Format = (isOn) => (isOn ? 'on' : 'off');
const time: Format = (at, { timeZone }) =>
  `${dayLabel(String(at), timeZone, 'd MMM yyyy')} at ${timeLabel(String(at), timeZone)}`;
const oneOf =
  (names: Record<string, string>): Format =>
  (value) =>
    names[String(value)] ?? String(value);

const MATCH_STATE_NAMES = mapValues(MATCH_STATES, ({ label }) => label);
const LIST = new Intl.ListFormat('en-GB');

/** By its path in a record, each field that is worth a sentence, in the order in which they are told. */
const FIELDS: Record<string, FieldWording> = {
  name: ['Name', quoted],
  season: ['Name', quoted],
  title: ['Title', quoted],
  type: ['Type', oneOf({ ...INCIDENT_NAMES, ...EVENT_THEME_NAMES })],
  status: ['Status', oneOf({ ...STATUS_NAMES, ...MATCH_STATE_NAMES })],
  clubId: ['Club', name],

  email: ['E-mail'],
  gender: ['Gender', oneOf(GENDER_NAMES)],
  position: ['Position'],
  shirtNumber: ['Shirt number'],
  // The admin grant has a sentence of its own.
  role: ['Club role', oneOf({ ...ROLE_NAMES, admin: ROLE_NAMES.member })],
  'grants.admin': ['Admin grant', onOrOff],
  'grants.scorer': ['Scorer grant', onOrOff],
  memberNo: ['Member number'],
  photoUrl: ['Photo', picture],
  startingTenths: ['Starting price', (tenths) => (Number(tenths) / 10).toFixed(1)],

  shortName: ['Short name'],
  crestUrl: ['Crest', picture],
  'kit.primary': ['Main colour'],
  'kit.secondary': ['Second colour'],
  'kit.pattern': ['Pattern'],
  withdrawal: ['Withdrawal', oneOf({ void: 'matches void', award: 'matches awarded' })],
  points: ['Points'],
  matchCount: ['Matches'],
  isLifted: ['Ban', (isLifted) => (isLifted ? 'lifted' : 'standing')],
  reason: ['Reason', quoted],

  week: ['Week'],
  homeId: ['Home club', name],
  arena: ['Arena'],
  scheduledKickoff: ['Date', time],
  ...Object.fromEntries(Object.values(WHISTLES).map(({ field, label }) => [field, [label, time]])),
  score: ['Score'],
  awardReason: ['Reason for the award', quoted],
  goalsStand: ['Recorded goals', () => 'taken away'],
  stoppage: ['Reason', quoted],
  resultNote: ['Note on the result', quoted],
  'calledOff.kind': ['Call-off', oneOf(MATCH_STATE_NAMES)],
  'calledOff.reason': ['Reason', quoted],
  streamUrl: ['Stream link'],
  playerId: ['Player', name],
  assistId: ['Assist', name],
  offId: ['Player going off', name],
  onId: ['Player coming on', name],
  minute: ['Minute'],
  half: ['Half'],

  startersCount: ['Starters'],
  minWomenOnPitch: ['Fewest women on the pitch'],
  periodMinutes: ['Minutes in a half'],
  sendingOffBan: ['Matches missed for a sending-off'],
  yellowsPerBan: ['Yellow cards for a ban', (count) => String(count || 'none')],
  fantasyBudget: ['Fantasy budget'],
  squadSize: ['Fantasy squad'],
  ...Object.fromEntries(
    Object.entries(SCORING_NAMES).map(([key, label]) => [`scoring.${key}`, [`${label} in fantasy`]]),
  ),

  'arenas.A.name': ['Name of arena A', quoted],
  'arenas.A.address': ['Address of arena A', quoted],
  'arenas.B.name': ['Name of arena B', quoted],
  'arenas.B.address': ['Address of arena B', quoted],

  startsAt: ['Start', time],
  venue: ['Venue', quoted],
  capacity: ['Capacity'],

  body: ['Message', quoted],
  audience: ['Audience', oneOf({ captains: 'the captains', club: 'one club' })],
  pinnedUntil: ['End of the pin', time],
};

function byPath(fields: Fields): Fields {
  const entries = Object.entries(fields).flatMap(([field, value]) =>
    isPlainObject(value)
      ? Object.entries(value).map(([part, inner]) => [`${field}.${part}`, inner])
      : [[field, value]],
  );
  const score = 'homeGoals' in fields ? `${fields.homeGoals}–${fields.awayGoals}` : null;
  return { ...Object.fromEntries(entries), score };
}

/** Every field's label, with its value in words where the record has one. */
export function describeFields(fields: Fields, lookup: Lookup) {
  const values = byPath(fields);
  return Object.entries(FIELDS).map(([path, [label, format = String]]) => ({
    label,
    text: values[path] == null ? undefined : format(values[path], lookup),
  }));
}

function changeSentence(label: string, from: unknown, to: unknown) {
  if (from === to) return [];
  if (from === undefined) return `${label}: ${to}.`;
  return to === undefined ? `${label} removed (was ${from}).` : `${label} changed from ${from} to ${to}.`;
}

function lineupChanges(before: Fields, after: Fields, { nameOf }: Lookup) {
  const ids = (list: unknown): unknown[] => (Array.isArray(list) ? list : []);
  const named = ({ starters, bench }: Fields) => union(ids(starters), ids(bench));
  const positions = (fields: Fields): Fields => (isPlainObject(fields.positions) ? fields.positions : {});
  const moves = Object.entries({
    'Now starting': difference(ids(after.starters), ids(before.starters)),
    'Now on the bench': difference(ids(after.bench), ids(before.bench)),
    'Taken out': difference(named(before), named(after)),
  });
  return [
    ...moves.flatMap(([label, moved]) =>
      moved.length > 0 ? `${label}: ${LIST.format(moved.map(nameOf))}.` : [],
    ),
    ...Object.entries(positions(before)).flatMap(([id, was]) =>
      changeSentence(`${nameOf(id)}’s position`, was, positions(after)[id] ?? was),
    ),
  ];
}

/** A sentence for each difference between two copies of a record, for the history and for a stale form. */
export function describeChanges(before: Fields, after: Fields, lookup: Lookup) {
  const earlier = describeFields(before, lookup);
  return [
    ...describeFields(after, lookup).flatMap(({ label, text }, index) =>
      changeSentence(label, earlier[index]?.text, text),
    ),
    ...lineupChanges(before, after, lookup),
  ];
}
