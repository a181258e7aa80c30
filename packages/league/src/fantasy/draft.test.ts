import { expect, it } from 'vitest';
import { NO_DRAFT, previewDraft, toggleInDraft } from './draft';

const market = new Map([
  ['keeper', { position: 'GK', price: 7.3 }],
  ['striker', { position: 'FWD', price: 11 }],
  ['new keeper', { position: 'GK', price: 7.2 }],
  ['new striker', { position: 'FWD', price: 11.1 }],
]);
const team = {
  players: ['keeper', 'striker'],
  captainId: 'striker',
  bank: 0.2,
  sellingPrices: { keeper: 7.1, striker: 11 },
};
const toggling = (...ids) => ids.reduce((draft, id) => toggleInDraft(team, draft, id), NO_DRAFT);

it('pairs like with like, spends the bank to the last tenth, and asks for a new captain', () => {
  expect(
    previewDraft(team, toggling('keeper', 'striker', 'new striker', 'new keeper'), market),
  ).toMatchObject({
    transfers: [
      { outId: 'keeper', inId: 'new keeper' },
      { outId: 'striker', inId: 'new striker' },
    ],
    bankTenths: 0,
    captainId: null,
  });
});

it('makes nothing of a sale that is taken back', () => {
  expect(toggling('keeper', 'new keeper', 'keeper', 'new keeper')).toEqual(NO_DRAFT);
});

it('drops what has been done on another phone, and a player who has left', () => {
  const overtaken = { outIds: ['sold'], inIds: ['keeper', 'gone'], captainId: 'gone' };
  expect(previewDraft(team, overtaken, market)).toMatchObject({
    players: team.players,
    captainId: 'striker',
    bankTenths: 2,
    transfers: [],
  });
});
