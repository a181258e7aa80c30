import { expect, test } from 'vitest';
import { aDugout, checkedIn, marked, STARTERS } from './examples.test-kit';
import { openingSlots } from './formation';
import { saveOf } from './markEdits';
import { withMarks } from './marks';
import { availabilityOf, isEligible } from './selection';

const now = Date.parse('2026-10-22T18:00:00Z');
const afterSaving = (dugout, ...saves) => withMarks(dugout, saves, { authorId: 'm2', now });

test('a queued Injured for the keeper leaves a gap in goal', () => {
  const { save } = saveOf(aDugout(), { m1: { state: 'injured', seen: 'confirmed' } }, now);
  expect(openingSlots(afterSaving(aDugout(), save))).toEqual([null, ...STARTERS.slice(1)]);
});

test('a save holds only what was touched, and no mark that the other captain has changed since', () => {
  const dugout = aDugout({ availability: marked('injured', 'm1', 'm3', 'm4') });
  const edits = {
    m1: { note: ' Limping ' },
    m3: { state: 'confirmed', seen: null },
    m4: { state: 'injured', seen: 'injured', note: ' ' },
    m5: { state: 'confirmed', seen: null },
  };
  const { save, overtaken } = saveOf(dugout, edits, now);
  expect(save.players).toEqual([
    { memberId: 'm1', note: 'Limping' },
    { memberId: 'm5', state: 'confirmed', seen: null },
  ]);
  expect(overtaken).toEqual(['w1 marked m3 injured meanwhile, so that stays.']);
});

test('a phone whose clock is slow can change a mark that it has seen', () => {
  const { save } = saveOf(aDugout(), { m1: { state: 'unsure', seen: 'confirmed' } }, now - 86_400_000);
  expect(availabilityOf(afterSaving(aDugout(), save), 'm1')).toBe('unsure');
});

test('marking a checked-in player injured again ends the check-in', () => {
  const dugout = aDugout({ availability: marked('injured', 'm1'), checkIns: checkedIn('m1') });
  const { save } = saveOf(dugout, { m1: { state: 'injured', seen: 'injured' } }, now);
  expect([dugout, afterSaving(dugout, save)].map((each) => isEligible(each, 'm1'))).toEqual([true, false]);
});
