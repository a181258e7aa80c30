import { idOf, MATCH, MEMBER, refusal } from '@floodlit/client/__mocks__';
import { colors } from '@floodlit/client/theme';
import { tableOf } from '@floodlit/league/table';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { RefreshControl } from 'react-native';
import { App } from './App';
import { account } from './state';
import { pass, server, TOKENS_KEY } from './state/__mocks__/launch';

const kit = { primary: colors.cyan, secondary: colors.white, pattern: 'hoops' };
const clubs = [
  { id: MATCH.homeId, name: 'Ashby', shortName: 'ASH', crestUrl: null, kit },
  { id: MATCH.awayId, name: 'Birch', shortName: 'BIR', crestUrl: null, kit },
];
const substitute = { ...MEMBER, id: idOf(901), name: 'Sam Reed', position: 'GK', role: 'vice' };
const lineup = { id: idOf(70), matchId: MATCH.id, clubId: MATCH.homeId, submittedAt: MATCH.actualKickoff };

const button = (name) => screen.findByRole('button', { name });

async function tap(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
  await pass(20);
}

beforeEach(async () => {
  await SecureStore.deleteItemAsync(TOKENS_KEY);
  server.edit({
    id: idOf(2),
    week: 7,
    status: 'signed',
    awayGoals: 2,
    actualKickoff: '2026-10-15T18:00:00Z',
  });
  server.edit({
    id: idOf(3),
    week: 9,
    status: 'scheduled',
    actualKickoff: null,
    scheduledKickoff: '2026-10-29T19:00:00Z',
  });
  server.scripted.set('/clubs', [200, { clubs }]);
  server.scripted.set('/table', [200, { rows: tableOf(clubs, [...server.matches.values()]) }]);
  render(<App />);
  await button('Sign in');
  await act(() => account.signIn({ email: MEMBER.email, password: 'correct horse' }));
  await button('Ashby. 2nd, 0 points. Form, oldest first: lost');
});

afterEach(() => act(account.signOut));

it('goes through the weeks and the results, and refreshes them on a pull', async () => {
  await tap('tab', 'Fixtures');
  await tap('button', 'Next week');
  expect(await button('Ashby v Birch. Thu 29 Oct 19:00, Arena A')).toBeOnTheScreen();
  await tap('tab', 'Results');
  expect(await button(/Ashby 0, Birch 2/)).toHaveTextContent(/^FT19:00/);

  server.edit({ id: idOf(2), homeGoals: 1, status: 'fulltime' });
  await act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));
  expect(await button(/Ashby 1, Birch 2/)).toHaveTextContent(/Provisional/);
});

it('goes from the table and its ratings to a club, whose results outlast a squad that fails to load', async () => {
  server.scripted.set(`/clubs/${MATCH.homeId}`, refusal(503, 'down'));
  await tap('tab', 'Table');
  expect(await button(/^Birch\. 1st, 3 points\. Played 1, won 1, .* goal difference \+2/)).toBeOnTheScreen();
  await tap('tab', 'Difficulty');
  await tap('button', 'Ashby, your club. Week 9: Birch, difficulty 5 of 5');
  await pass(1500);
  await tap('tab', 'Results');
  expect(await screen.findByText('Lost 0–2')).toBeOnTheScreen();

  await tap('tab', 'Squad');
  server.scripted.set(`/clubs/${MATCH.homeId}`, [200, { ...clubs[0], squad: [substitute] }]);
  await tap('button', 'Try again');
  expect(await button('Sam Reed, Goalkeeper, Vice-captain')).toBeOnTheScreen();
});

it("lists a match's substitutions, also of a player who has since left the league", async () => {
  server.scripted.set(`/matches/${MATCH.id}/lineups`, [
    200,
    {
      lineups: [{ ...lineup, starters: [idOf(902)], bench: [substitute.id], locked: true, version: 1 }],
      substitutions: [
        { id: idOf(71), lineupId: lineup.id, offId: idOf(902), onId: substitute.id, minute: 9 },
      ],
      players: [substitute],
    },
  ]);
  await tap('button', /Live, Arena A/);
  await tap('tab', 'Lineups');
  expect(await button('Sam Reed on for Ashby in minute 9')).toBeEnabled();
  expect(await button('Former member off for Ashby in minute 9')).toBeDisabled();
});
