import { idOf, refusal } from '@floodlit/client/__mocks__';
import { colors } from '@floodlit/client/theme';
import { leaderboardsOf, totalsOf } from '@floodlit/league/stats';
import { screen } from '@testing-library/react-native';
import { open, press, server, settle, type } from '../jest/app';

const kit = { primary: colors.cyan, secondary: colors.white, pattern: 'sash' };
const [larkhill, ferry] = ['Larkhill', 'Ferry'].map((name, place) => ({
  id: idOf(place + 1),
  name,
  shortName: name.slice(0, 3).toUpperCase(),
  crestUrl: null,
  kit,
}));
const [zoe, ana] = ['Zoë Hart', 'Ana Costa'].map((name, place) => ({
  id: idOf(place + 11),
  name,
  gender: 'F',
  clubId: larkhill.id,
  position: 'DEF',
  role: 'member',
  photoUrl: null,
}));
const gameweeks = [
  {
    ...{ matchId: idOf(21), week: 3, playerId: zoe.id, clubId: ferry.id, opponentId: larkhill.id },
    ...{ outcome: 'W', scored: 2, conceded: 0, started: true, appeared: true, cleanSheet: true },
    ...{ goals: 2, assists: 0, ownGoals: 0, yellows: 1, red: true },
  },
];
const record = { ...zoe, season: '2026/27', totals: totalsOf(gameweeks), gameweeks };

async function openMore(answers) {
  server.answer({
    '/clubs': { clubs: [ferry, larkhill] },
    '/leaderboards': leaderboardsOf([record]),
    '/players': { players: [ana, zoe], total: 2, next: null },
    [`/players/${zoe.id}`]: record,
    ...answers,
  });
  await open();
  await press('More', 'tab');
}

it("opens Leaderboards on the member's own gender, notes a board of zeros, and leads to a player", async () => {
  await openMore();
  await press('Leaderboards');
  await press('Assists', 'tab');
  expect(screen.getByText('No assists yet')).toBeOnTheScreen();
  await press('Goals', 'tab');
  await press('1st, Zoë Hart, Larkhill. 2 goals, played 1');
  expect(
    await screen.findByLabelText(
      'Week 3 against Larkhill. Won 2–0. 2 goals. 1 yellow card. Sent off. For FER, Clean sheet',
    ),
  ).toBeOnTheScreen();
});

it('says so when a listed player has since left', async () => {
  await openMore();
  await press('Directory');
  await press(/^Ana Costa/);
  expect(await screen.findByText('No such player')).toBeOnTheScreen();
});

it('searches the saved directory when the server fails, and says when that is only a part', async () => {
  await openMore({ '/players': { players: [ana, zoe], total: 600, next: 'zoe' } });
  // The offline copy is fetched at random in the first seconds.
  await settle(1000);
  server.scripted.set('/players', refusal(400, 'invalid'));
  await press('Directory');
  await type('Search by name', 'ZOE');
  expect(await screen.findByText('Only part of the directory is saved on this phone.')).toBeOnTheScreen();
  expect(screen.getByTestId('directory-row')).toHaveTextContent(/Zoë Hart/);
});
