import { expect, test } from 'vitest';
import { hasResults, tableOf } from '../table';
import { CLUBS, forAnySeason, matchOn } from '../table/seasons.test-kit';
import { asItStands } from './asItStands';

const win = (homeId, awayId, homeGoals, fields) => matchOn(0, { homeId, awayId, homeGoals, ...fields });
const withVoid = CLUBS.map((club) => (club.id === 'P' ? { ...club, withdrawal: 'void' } : club));

test('it equals the real table once the same scores are signed, and its arrows lead back to the signed one', () => {
  const adjustments = [{ id: 'fine', clubId: 'C', points: -3, reason: 'Banned player' }];
  forAnySeason((season) => {
    const before = tableOf(withVoid, season, adjustments);
    const rows = asItStands(withVoid, season, adjustments) ?? before;
    const signed = season.map((match) =>
      match.status === 'scheduled' ? match : { ...match, status: 'signed' },
    );
    expect(rows.map(({ moved, unsigned, ...row }) => row)).toEqual(tableOf(withVoid, signed, adjustments));
    if (!hasResults(before)) return;
    for (const { clubId, position, moved = 0 } of rows)
      expect(before[position + moved - 1].clubId).toBe(clubId);
  });
});

test('in week 1 nobody has moved, since the alphabet is no ranking', () => {
  const live = win('O', 'A', 1, { status: 'live' });
  expect(asItStands(CLUBS, [live])[0]).toMatchObject({ clubId: 'O', points: 3, moved: 0, unsigned: live });
});

test('signed, abandoned and void matches leave nothing to add', () => {
  const season = [
    win('A', 'B', 1, { status: 'signed' }),
    win('C', 'D', 2, { status: 'fulltime', calledOff: { kind: 'abandoned', reason: 'Fog' } }),
    win('E', 'P', 3, { status: 'live' }),
  ];
  expect(asItStands(withVoid, season)).toBeNull();
});
