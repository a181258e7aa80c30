import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SEEDED } from '../matches/examples.test-kit';
import {
  appointInDraft,
  Draft,
  draftAfterChange,
  emptyHolding,
  NO_DRAFT,
  outdatedReason,
  previewDraft,
  reopenDraft,
  toggleInDraft,
  waitingTransfers,
  withPost,
} from './draft';
import { selectionProblem } from './selection';

const market = new Map([
  ['keeper', { position: 'GK', price: 7.3 }],
  ['back', { position: 'DEF', price: 8 }],
  ['striker', { position: 'FWD', price: 11 }],
  ['new keeper', { position: 'GK', price: 7.2 }],
  ['new striker', { position: 'FWD', price: 11.1 }],
]);
const team = {
  ...{
    week: 3,
    version: 5,
    players: ['keeper', 'back', 'striker'],
    captainId: 'striker',
    viceCaptainId: 'keeper',
  },
  ...{ bank: 0.2, sellingPrices: { keeper: 7.1, back: 8, striker: 11 } },
};
const toggling = (ids, from = NO_DRAFT) => ids.reduce((draft, id) => toggleInDraft(team, draft, id), from);
const shown = (stored, now = team) => previewDraft(now, reopenDraft(now, stored).draft, market);
const keeperSwap = toggling(['keeper', 'new keeper']);
const CLEAN = { draft: NO_DRAFT, hasLapsed: false };
const LAPSED = { draft: NO_DRAFT, hasLapsed: true };

it('pairs like with like, spends the bank to the last tenth, and passes on both posts', () => {
  expect(shown(toggling(['keeper', 'striker', 'new striker', 'new keeper']))).toMatchObject({
    transfers: [
      { outId: 'keeper', inId: 'new keeper' },
      { outId: 'striker', inId: 'new striker' },
    ],
    bankTenths: 0,
    captainId: 'new striker',
    viceCaptainId: 'new keeper',
  });
});

it("forgets a draft's captain with its last move, or once other captains are saved", () => {
  const draft = appointInDraft(team, keeperSwap, withPost(team, 'captainId', 'back'));
  expect(shown(draft, { ...team, version: 6 }).captainId).toBe('back');
  expect(toggling(['keeper', 'new keeper'], draft)).toEqual(NO_DRAFT);
  expect(shown(draft, { ...team, version: 6, viceCaptainId: 'back' })).toMatchObject({
    captainId: 'striker',
    viceCaptainId: 'back',
    inIds: ['new keeper'],
  });
});

it('revives no captain when a saved change is reversed, and is not altered by an older team', () => {
  const draft = appointInDraft(team, keeperSwap, withPost(team, 'captainId', 'back'));
  const changed = { ...team, version: 6, viceCaptainId: 'back' };
  const left = draftAfterChange(changed, draft);
  expect(shown(left, { ...team, version: 7 })).toMatchObject({ captainId: 'striker', inIds: ['new keeper'] });
  expect(draftAfterChange(changed, left)).toBeNull();
  expect(draftAfterChange({ ...changed, version: 4 }, draft)).toBeNull();
});

it('swaps the captain and vice-captain', () => {
  const swapped = { captainId: 'keeper', viceCaptainId: 'striker' };
  expect(withPost(team, 'captainId', 'keeper')).toEqual(swapped);
  expect(withPost(team, 'viceCaptainId', 'striker')).toEqual(swapped);
});

it.each([4, 2, null])('lets transfers staged for week 3 lapse when the open week is %s', (week) => {
  expect(reopenDraft({ ...team, week }, keeperSwap)).toEqual(LAPSED);
  expect([team, { ...team, week }].map((now) => waitingTransfers(now, keeperSwap))).toEqual([1, 0]);
});

it('is clean after a confirmation whose answer was lost, though a Free Hit gave the squad back', () => {
  const sent = { ...keeperSwap, sentVersion: 5 };
  expect(reopenDraft({ ...team, week: 4, version: 6 }, sent)).toEqual(CLEAN);
  expect(reopenDraft({ ...team, week: 4 }, sent)).toEqual(LAPSED);
  expect(reopenDraft(team, sent).draft).toEqual(sent);
});

it('drops what another phone has done, and names a player who has left', () => {
  expect(reopenDraft({ ...team, week: 4, players: ['new keeper', 'back', 'striker'] }, keeperSwap)).toEqual(
    CLEAN,
  );
  expect(shown({ ...toggling(['keeper', 'gone']), captainId: 'gone' })).toMatchObject({
    unavailableIds: ['gone'],
    captainId: 'striker',
    bankTenths: 73,
    transfers: [],
  });
});

it('opens a first pick that 0.1.0 stored, and lets its transfers lapse, as they name no week', () => {
  const stored = Draft.parse({ outIds: [], inIds: ['new keeper'], captainId: 'new keeper' });
  expect(shown(stored, emptyHolding(100))).toMatchObject({
    players: ['new keeper'],
    captainId: 'new keeper',
  });
  expect(reopenDraft(team, stored)).toEqual(LAPSED);
  expect(reopenDraft({ ...team, week: null }, stored)).toEqual(LAPSED);
  expect(reopenDraft(team, { ...stored, inIds: [], captainId: 'back' })).toEqual(CLEAN);
});

it('has legal captains whenever the squad is full, after any edits', () => {
  const anyEdit = fc.tuple(
    fc.constantFrom('toggle', 'toggle', 'captainId', 'viceCaptainId'),
    fc.constantFrom(...market.keys()),
  );
  fc.assert(
    fc.property(fc.array(anyEdit, { minLength: 20, maxLength: 40 }), (edits) => {
      let draft = NO_DRAFT;
      for (const [edit, id] of edits) {
        if (edit === 'toggle') draft = toggling([id], draft);
        else if (shown(draft).players.includes(id))
          draft = appointInDraft(team, draft, withPost(shown(draft), edit, id));
        expect([undefined, 'squad_size', 'over_budget']).toContain(selectionProblem(shown(draft), 3)?.code);
      }
    }),
    SEEDED,
  );
});

it.each([
  [{ week: 3, version: 5 }, null],
  [
    { week: 4, version: 5 },
    "The week 3 deadline has passed, so this wasn't saved. Changes now count for week 4.",
  ],
  [{ week: 2, version: 5 }, "Week 2 has reopened, so this wasn't saved."],
  [{ week: null, version: 5 }, "The season's last deadline has passed."],
  [{ week: 3, version: 6 }, 'Your team has just changed. Close this and check it.'],
])('judges a change begun in week 3 against %o', (now, reason) => {
  expect(outdatedReason(team, now)).toBe(reason);
});
