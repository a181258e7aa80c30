import { idOf, LEAGUE, MATCH, MEMBER } from '@floodlit/client/__mocks__';
import { colors } from '@floodlit/client/theme';
import { tableOf } from '@floodlit/league/table';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { button, open, pass, pressFirst as press, server } from '../jest/app';
import { App } from './App';

const kit = { primary: colors.cyan, secondary: colors.white, pattern: 'hoops' };
const ashby = { id: MATCH.homeId, name: 'Ashby', shortName: 'ASH', crestUrl: null, kit };
const birch = { id: MATCH.awayId, name: 'Birch', shortName: 'BIR', crestUrl: null, kit };

it('opens what release 0.1.0 saved, with no connection', async () => {
  const { grants, formerClubId, ...member } = MEMBER;
  const { seasonId, calledOff, ...match } = MATCH;
  const record = {
    played: 1,
    won: 1,
    drawn: 0,
    lost: 0,
    goalsFor: 2,
    goalsAgainst: 0,
    points: 3,
    form: ['W'],
  };
  const answers = {
    '/clubs': { clubs: [ashby, birch] },
    '/matchday': { live: [match], upcoming: [], recent: [] },
    '/table': { rows: [{ position: 1, clubId: ashby.id, ...record }] },
  };
  await AsyncStorage.multiSet([
    ['floodlit.profile', JSON.stringify({ member, league: LEAGUE })],
    ...Object.entries(answers).map(([path, data]) => [
      `floodlit.cache:${member.id}:${path}`,
      JSON.stringify({ savedAt: 1, bytes: 1, data }),
    ]),
  ]);
  server.network = 'down';
  render(<App />);
  await pass(100);

  expect(await button('Ashby 0, Birch 0. Live, Arena A')).toBeOnTheScreen();
  await press('Table', 'tab');
  expect(await button(/^Ashby, your club\. 1st, 3 points\. Played 1/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Season/ })).toBeNull();
  await press('Pass', 'tab');
  expect(await screen.findByText(member.memberNo)).toBeOnTheScreen();
});

it('notes a deduction and a withdrawal on the table, and marks the void and cancelled matches', async () => {
  const clubs = [ashby, { ...birch, withdrawal: 'void' }];
  const adjustments = [{ id: idOf(60), clubId: ashby.id, points: -4, reason: 'Unpaid fees' }];
  const calledOff = { kind: 'cancelled', reason: 'Birch withdrew.' };
  const played = server.edit({ status: 'signed', homeGoals: 2 });
  server.edit({ id: idOf(2), status: 'scheduled', actualKickoff: null, calledOff });
  server.answer({
    '/clubs': { clubs },
    '/table': { rows: tableOf(clubs, [played], adjustments), adjustments },
  });
  await open('table');

  expect(
    await button(/^Ashby.* 1st, −4 points\. 4 points deducted\. Played 0.*No results yet$/),
  ).toBeOnTheScreen();
  expect(await button(/^Birch\. Withdrawn/)).toBeOnTheScreen();
  expect(screen.getByText('Unpaid fees')).toBeOnTheScreen();
  await press('Fixtures', 'tab');
  expect(await button('Ashby 2, Birch 0. Full time, void, Arena A')).toHaveTextContent(/Void/);
  await press('Ashby v Birch. Cancelled, Arena A');
  expect(await screen.findByTestId('match-clock')).toHaveTextContent('Cancelled');
  expect(screen.getByText('Cancelled: Birch withdrew.')).toBeOnTheScreen();
});

it("asks someone who isn't registered to renew, and fetches nothing of the league", async () => {
  server.member = { ...MEMBER, clubId: null };
  await open('pass');
  expect(await screen.findByText('Time to renew')).toBeOnTheScreen();
  expect(server.requests.filter((path) => !['/about', '/privacy'].includes(path))).toEqual(['/auth/login']);
});

it("gives no Pass to an admin who doesn't play", async () => {
  server.member = { ...MEMBER, clubId: null, role: 'admin', grants: { admin: true, scorer: false } };
  await open('pass');
  expect(await screen.findByText('No Pass for this account')).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code of your member ID')).toBeNull();
});
