import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SEEDED } from '../matches/examples.test-kit';
import { FantasyChip } from './chips';
import { makesTransfersFree, ownedSquad } from './history';
import { moveChanges } from './rescheduling';

const costIn = (week) => 4 * (week % 2);

/** Takes each week's chip. A squad's one player, and its one transfer, are named after the week. */
function historyOf(chips) {
  const squads = Object.entries(chips).map(([week, chip]) => ({ week: Number(week), players: [week], chip }));
  return {
    squads,
    transfers: squads.map(({ week }) => ({ week, inId: String(week), cost: costIn(week) })),
  };
}

const listed = ({ squads }) => squads.map(({ week, players, chip }) => [week, ...players, chip]);

it.each([
  ['a first pick goes back to the reopened week', { 21: null }, 1, [[1, '21', null]]],
  ['the later squad takes over the earlier chip', { 4: 'wildcard', 5: null }, 4, [[4, '5', 'wildcard']]],
  [
    'a second chip stays in its own week',
    { 4: 'wildcard', 5: 'triple_captain' },
    4,
    [
      [4, '4', 'wildcard'],
      [5, '5', 'triple_captain'],
    ],
  ],
  ['a Free Hit that was never played is given back', { 4: 'free_hit', 5: null }, 5, [[5, '5', null]]],
  [
    'so is a Triple Captain that meets another chip',
    { 4: 'triple_captain', 5: 'free_hit' },
    5,
    [
      [4, '4', null],
      [5, '5', 'free_hit'],
    ],
  ],
])('when two weeks become one, %s', (_, chips, week, squads) => {
  expect(listed(moveChanges(historyOf(chips), () => week))).toEqual(squads);
});

it('keeps the owned squad, the costs shown and one squad a week, however often weeks go or reopen', () => {
  const weeks = [1, 2, 3, 4, 5, 6, 7];
  const anyChips = fc.shuffledSubarray([...FantasyChip.options, null, null, null]);
  const anyMoves = fc.array(fc.tuple(fc.subarray(weeks), fc.constantFrom(...weeks)), { minLength: 1 });
  fc.assert(
    fc.property(anyChips, anyMoves, (chips, moves) => {
      const before = historyOf(Object.fromEntries([null, ...chips].map((chip, index) => [index + 1, chip])));
      const after = moves.reduce(
        (history, [left, latest]) =>
          moveChanges(history, (week) => Math.min(left.find((next) => next >= week) ?? week, latest)),
        before,
      );
      const borrowedId = before.squads.find(({ chip }) => chip === 'free_hit')?.players[0];
      const lasting = ({ transfers }) => transfers.flatMap(({ inId }) => (inId === borrowedId ? [] : inId));
      const mayBeFree = chips.some(makesTransfersFree);
      const squadWeeks = after.squads.map(({ week }) => week);
      const transferWeeks = after.transfers.map(({ week }) => week);
      expect(ownedSquad(after).players).toEqual(ownedSquad(before).players);
      expect(lasting(after)).toEqual(lasting(before));
      expect(
        after.transfers.filter(({ inId, cost }) => cost !== costIn(inId) && !(mayBeFree && cost === 0)),
      ).toEqual([]);
      expect(squadWeeks).toEqual([...new Set(squadWeeks)].sort());
      expect(transferWeeks).toEqual([...transferWeeks].sort());
    }),
    { ...SEEDED, numRuns: 1_000 },
  );
});
