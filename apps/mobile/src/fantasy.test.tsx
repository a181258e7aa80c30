import { idOf, refusal } from '@floodlit/client/__mocks__';
import { colors } from '@floodlit/client/theme';
import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { open, pressFirst as press, server, type } from '../jest/app';
import { diskCache } from './state/diskCache';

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

async function openFantasy(game, answers = {}) {
  server.answer({
    '/clubs': { clubs: [club] },
    '/fantasy/players': {
      players,
      leavers: [{ ...captain, memberId: LEFT, name: 'Lee Gone', hasLeft: true }],
    },
    '/fantasy/team': game,
    '/fantasy/outlook': { week: null, opponents: {}, bannedIds: [] },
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
    ...answers,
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
    viceCaptainId: null,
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

it("shows a double week and doubts on shirts, saves a vice-captain, and lets 0.1.0's draft lapse", async () => {
  const [, banned, vice] = players;
  const matches = [2, 5].map((difficulty) => ({
    matchId: idOf(50 + difficulty),
    opponentId: club.id,
    difficulty,
  }));
  await openFantasy(
    { team, deadline: { week: 2, at: null } },
    {
      '/fantasy/outlook': { week: 2, opponents: { [club.id]: matches }, bannedIds: [banned.memberId] },
      'PATCH /fantasy/team': team,
    },
  );
  expect(
    await screen.findByLabelText(/^Player B.*difficulty 2 of 5.*difficulty 5 of 5, Banned$/),
  ).toBeOnTheScreen();
  await press(/^Player C/);
  await press('Make vice-captain');
  expect(server.bodiesOf('PATCH /fantasy/team')).toEqual([
    { week: 2, version: 4, captainId: captain.memberId, viceCaptainId: vice.memberId },
  ]);

  diskCache.save({ [`fantasyDraft:${team.id}`]: { outIds: [LEFT], inIds: [idOf(20)], captainId: idOf(20) } });
  await press('Transfers');
  expect(await screen.findByText('Browse the market')).toBeOnTheScreen();
  expect(screen.getByText('Your earlier, unconfirmed transfers have lapsed, at no cost.')).toBeOnTheScreen();
});

it('says on a shirt that its club has no match, and sorts the market by points either way', async () => {
  const scored = players.map((player, index) => ({ ...player, points: { 3: 30, 6: -1 }[index] ?? 5 }));
  await openFantasy(
    { team, deadline: { week: 2, at: null } },
    {
      '/fantasy/players': { players: scored, leavers: [] },
      '/fantasy/outlook': {
        week: 2,
        opponents: { [idOf(5)]: [{ matchId: idOf(50), opponentId: idOf(6), difficulty: 3 }] },
        bannedIds: [],
      },
    },
  );
  expect(await screen.findByLabelText(/^Player B.*No match/)).toHaveTextContent(/No match$/);

  const topRow = () => screen.getAllByTestId('market-row')[0];
  await press('Market', 'tab');
  await press('Points', 'radio');
  expect(topRow()).toHaveTextContent(/Player D.*30/);
  await press('Points, highest first', 'radio');
  expect(topRow()).toHaveTextContent(/Player G.*−1/);
});

it('shows chips as expired after the last deadline, and a vice-captain who took over', async () => {
  const squad = [
    { memberId: captain.memberId, armband: 'captain', multiplier: 1, points: 0, outings: [] },
    { memberId: players[1].memberId, armband: 'vice', multiplier: 2, points: 4, outings: [playerMatch] },
  ];
  await openFantasy(
    { team: { ...team, week: null }, deadline: null },
    { [`/fantasy/teams/${team.id}/weeks/1`]: { squad } },
  );
  expect(await screen.findAllByText('Expired')).toHaveLength(3);
  await press('Points', 'tab');
  expect(await screen.findByLabelText(/^Player B.*vice-captain, acting as captain/)).toHaveTextContent(/V×2/);
  expect(screen.getByLabelText(/^Player A.*captain, did not play/)).toBeOnTheScreen();
});
