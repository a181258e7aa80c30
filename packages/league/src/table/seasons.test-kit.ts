import fc from 'fast-check';
import { Stage, type Match } from '../matches';
import { aMatch, isoAfter, SEEDED } from '../matches/examples.test-kit';

export const DAY_MINUTES = 24 * 60;

export const CLUBS = [...'ABCDEFGHIJKLMNOP'].map((id) => ({ id, name: `Club ${id}` }));

/** A match due `day` days after 19:00 on Thursday 22 October in London. Unless scheduled, it kicked off then. */
export function matchOn(day: number, fields: Partial<Match> = {}) {
  const { status = 'scheduled' } = fields;
  const due = isoAfter(day * DAY_MINUTES);
  return aMatch({
    status,
    scheduledKickoff: due,
    actualKickoff: status === 'scheduled' ? null : due,
    ...fields,
  });
}

/** Matches of every status, a day apart and in order. Low scores make ties common. */
const anySeason = fc
  .array(
    fc.record({
      sides: fc.shuffledSubarray(CLUBS, { minLength: 2, maxLength: 2 }),
      homeGoals: fc.nat(3),
      awayGoals: fc.nat(3),
      status: fc.oneof(fc.constant('signed' as const), fc.constantFrom(...Stage.options)),
    }),
    { maxLength: 120, size: 'max' },
  )
  .map((entries) =>
    entries.map(({ sides: [home, away], ...fields }, day) =>
      matchOn(day, {
        ...fields,
        id: `day-${day}`,
        week: Math.floor(day / 7) + 1,
        homeId: home?.id,
        awayId: away?.id,
      }),
    ),
  );

export const forAnySeason = (check: (season: Match[]) => void) =>
  fc.assert(fc.property(anySeason, check), { ...SEEDED, numRuns: 100 });
