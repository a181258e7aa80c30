import { union } from 'es-toolkit';
import type { Lineup, Match } from '../matches';
import { describeMatch, type Naming, type NoticeWords } from './wording';

const TITLES = {
  starter: "You're starting",
  bench: "You're on the bench",
  none: "You're no longer in the lineup",
};

type Place = keyof typeof TITLES;
export type Picks = Pick<Lineup, 'starters' | 'bench'>;

const placeIn = ({ starters, bench }: Picks, id: string): Place =>
  starters.includes(id) ? 'starter' : bench.includes(id) ? 'bench' : 'none';

/** Those whom a new lineup gives another place. Another slot on the pitch or the bench is the same place. */
export const changedPicks = (before: Picks, after: Picks) =>
  union([...before.starters, ...before.bench], [...after.starters, ...after.bench])
    .map((memberId) => ({ memberId, from: placeIn(before, memberId), to: placeIn(after, memberId) }))
    .filter(({ from, to }) => from !== to);

export const pickBody = (match: Match, naming: Naming) => `${describeMatch(match, naming)}.`;

export const pickNotice = (match: Match, place: Place, naming: Naming): NoticeWords => ({
  kind: 'picked',
  title: TITLES[place],
  body: pickBody(match, naming),
  link: `/match/${match.id}`,
});
