import type { Match } from '@floodlit/league/matches';
import { forEachPaced } from '../../platform/pacing';
import type { StoredSnapshot } from '../../records/matches/reading';
import type { Findings } from './findings';
import type { ListedFixture } from './fixtureRows';

export interface KnownMatch {
  match: StoredSnapshot;
  movedByAdmin: boolean;
  formerWeeks: number[];
}

type Fixture = Pick<Match, 'week' | 'homeId' | 'awayId' | 'arena' | 'scheduledKickoff'>;

const sides = ({ homeId, awayId }: Fixture) => `${homeId} ${awayId}`;
const pair = ({ homeId, awayId }: Fixture) => [homeId, awayId].sort().join();
const minute = ({ scheduledKickoff }: Fixture) => scheduledKickoff.slice(0, 16);
const inWeek = (fixture: Fixture) => `${fixture.week} ${sides(fixture)}`;
const inSlot = (fixture: Fixture) => `${inWeek(fixture)} ${minute(fixture)} ${fixture.arena}`;

/** The stored match that each row is about, by row. A row without one is a new match. */
export async function matchFixtures(
  listed: ListedFixture[],
  programme: KnownMatch[],
  findings: Findings,
  describe: (match: Match) => string,
) {
  const matched = new Map<number, KnownMatch>();
  const unlisted = new Set(programme);

  /** Pairs the rows and the matches that are left, where they share a key. */
  async function pairUp(
    keyOfRow: (entry: ListedFixture) => string,
    keysOfMatch: (known: KnownMatch) => string[],
    agrees?: (entry: ListedFixture, known: KnownMatch) => boolean,
  ) {
    const byKey = new Map<string, KnownMatch[]>();
    await forEachPaced([...unlisted], (known) => {
      for (const key of keysOfMatch(known)) byKey.set(key, [...(byKey.get(key) ?? []), known]);
    });
    await forEachPaced(
      listed.filter(({ row }) => !matched.has(row)),
      (entry) => {
        const known = byKey.get(keyOfRow(entry))?.find((each) => unlisted.has(each));
        if (!known || agrees?.(entry, known) === false) return;
        matched.set(entry.row, known);
        unlisted.delete(known);
      },
    );
  }
  const pairBy = (keyOf: (fixture: Fixture) => string, agrees?: typeof isCorrection) =>
    pairUp(
      ({ fixture }) => keyOf(fixture),
      ({ match }) => [keyOf(match)],
      agrees,
    );

  function isCorrection({ row, label }: ListedFixture, { match }: KnownMatch) {
    const detail = `The season has ${describe(match)}, which this file doesn’t list.`;
    const answer = findings.ask(
      {
        id: `lookalikes:${row} ${match.id}`,
        title: `Is “${label}” a correction, or another match?`,
        detail,
        options: [
          { value: 'same', label: 'A correction of that match' },
          { value: 'different', label: 'Another match' },
        ],
      },
      { row, column: null, cause: `${detail} Say whether this row corrects it or is another match.` },
    );
    return answer !== 'different';
  }

  // The surest likeness comes first.
  await pairBy(inSlot);
  await pairBy((fixture) => `${pair(fixture)} ${minute(fixture)}`);
  await pairBy(inWeek);
  await pairUp(
    ({ fixture }) => inWeek(fixture),
    ({ match, formerWeeks }) => formerWeeks.map((week) => inWeek({ ...match, week })),
  );
  await pairBy((fixture) => `${fixture.week} ${pair(fixture)}`, isCorrection);
  // Clubs may meet again, so a row in another week is in doubt only if the file lists the rest of the first week.
  const listedWeeks = new Set([...matched.values()].map(({ match }) => match.week));
  await pairUp(
    ({ fixture }) => sides(fixture),
    ({ match }) => (listedWeeks.has(match.week) && !match.actualKickoff ? [sides(match)] : []),
    isCorrection,
  );

  // A row may repeat another's week and clubs only where the season already has both matches.
  const firstRows = new Map(
    listed.flatMap(({ row, fixture }) => (matched.has(row) ? [[inWeek(fixture), row]] : [])),
  );
  const movedFrom = new Map(
    programme.flatMap((known) =>
      known.movedByAdmin
        ? [known.match.week, ...known.formerWeeks].map((week) => [inWeek({ ...known.match, week }), known])
        : [],
    ),
  );
  for (const { row, label, fixture } of listed.filter((entry) => !matched.has(entry.row))) {
    const [other, moved] = [firstRows.get(inWeek(fixture)), movedFrom.get(inWeek(fixture))];
    if (other) findings.problem(row, null, `“${label}” is also in row ${other}.`);
    else firstRows.set(inWeek(fixture), row);
    // A file may list a moved match under both of its weeks.
    if (moved) matched.set(row, moved);
  }
  return matched;
}
