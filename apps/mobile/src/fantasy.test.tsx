import { idOf, refusal } from '@floodlit/client/__mocks__';
import { colors } from '@floodlit/client/theme';
import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { open, pressFirst as press, server, type } from '../jest/app';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const kit = { primary: colors.cyan, secondary: colors.white, pattern: 'chevron' };
const club = { id: idOf(1), name: 'Larkhill', shortName: 'LAR', crestUrl: null, kit };
const players = Array.from({ length: 11 }, (_, index) => ({
  ...{ memberId: idOf(10 + index), name: `Player ${String.fromCharCode(65 + index)}`, clubId: club.id },
  ...{ position: 'GK', price: 7, form: 2, selectedPct: 50 },
}));
const [captain] = players;
const LEFT = idOf(40);
const owned = [...players.slice(0, 10).map(({ memberId }) => memberId), LEFT];
const team = {
  ...{
    id: idOf(2),
    ownerId: idOf(3),
    name: 'Vale FC',
    version: 4,
    week: 2,
    players: owned,
    captainId: captain.memberId,
  },
  ...{ bank: 23, value: 77, sellingPrices: Object.fromEntries(owned.map((id) => [id, 7])) },
  ...{
    freeTransfers: 1,
    unlimitedTransfers: false,
    isFirstWeek: false,
    activeChip: null,
    chipsUsed: [],
    chipWeeks: {},
  },
};
const row = {
  teamId: team.id,
  name: team.name,
  manager: 'Robin Vale',
  rank: 1,
  lastRank: null,
  weekPoints: 4,
  total: 4,
};
const playerMatch = {
  ...{ matchId: idOf(4), week: 1, status: 'fulltime', kickoff: '2026-10-22T18:00:00Z', opponentId: club.id },
  ...{ scored: 0, conceded: 1, lines: [{ deed: 'appearance', count: 1, points: 2 }], points: 2 },
};

async function openFantasy(game) {
  server.answer({
    '/clubs': { clubs: [club] },
    '/fantasy/players': {
      players,
      leavers: [{ ...captain, memberId: LEFT, name: 'Lee Gone', hasLeft: true }],
    },
    '/fantasy/team': game,
    '/fantasy/transfers': { transfers: [] },
    '/fantasy/standings': { week: 1, managers: 1, rows: [row], own: null },
    [`/fantasy/players/${captain.memberId}`]: {
      ...captain,
      startingPrice: 7.1,
      points: 2,
      played: [playerMatch],
      fixtures: [],
    },
    [`/fantasy/teams/${team.id}`]: {
      ...row,
      managers: 1,
      weeks: [{ week: 1, points: 4, cost: 0, chip: null, state: 'provisional' }],
    },
    [`/fantasy/teams/${team.id}/weeks/1`]: {
      squad: [{ memberId: captain.memberId, multiplier: 2, points: 4, outings: [playerMatch] }],
    },
  });
  await open();
  await press('More', 'tab');
  await press('Fantasy');
}

it('replaces a player who has left, shows a refusal, and buzzes once the transfer is in', async () => {
  await openFantasy({ team, deadline: { week: 2, at: null } });
  await press(/^Lee Gone, Goalkeeper, has left/);
  await press('Transfer out');
  await type('Search players', 'k');
  await press('Add Player K');
  await press('Review 1 transfer');
  server.scripted.set('PATCH /fantasy/team', refusal(409, 'over_budget', '0.1 over budget.'));
  await press('Confirm');
  expect(await screen.findByText('0.1 over budget.')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();

  server.answer({ 'PATCH /fantasy/team': team });
  await press('Confirm');
  expect(server.bodiesOf('PATCH /fantasy/team')[1]).toEqual({
    week: 2,
    version: 4,
    captainId: team.captainId,
    transfers: [{ outId: LEFT, inId: idOf(20) }],
  });
  await press('Transfer history');
  expect(await screen.findByText('No transfers yet')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

it('closes entries after the last deadline, and still shows the rules, teams and players', async () => {
  await openFantasy({ team: null, deadline: null });
  expect(await screen.findByText('Entries have closed')).toBeOnTheScreen();
  await press('Rules');
  expect(await screen.findByLabelText('Goal by a midfielder: 5 points')).toBeOnTheScreen();
  await press('Back');
  await press('Standings', 'tab');
  await press(/^1st: Vale FC/);
  await press('Player A, Goalkeeper, captain, 4 points');
  await press('Player profile');
  expect(await screen.findByText('Price down 0.1')).toBeOnTheScreen();
  expect(screen.queryByText('Add to squad')).toBeNull();
});
