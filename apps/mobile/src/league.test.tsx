import { idOf, MATCH, MEMBER, refusal } from '@floodlit/client/__mocks__';
import { colors } from '@floodlit/client/theme';
import { tableOf } from '@floodlit/league/table';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { button, open, pass, pressFirst as press, server } from '../jest/app';

const kit = { primary: colors.cyan, secondary: colors.white, pattern: 'hoops' };
const clubs = [
  { id: MATCH.homeId, name: 'Ashby', shortName: 'ASH', crestUrl: null, kit },
  { id: MATCH.awayId, name: 'Birch', shortName: 'BIR', crestUrl: null, kit },
];
const substitute = { ...MEMBER, id: idOf(901), name: 'Sam Reed', position: 'GK', role: 'vice' };
const lineup = { id: idOf(70), matchId: MATCH.id, clubId: MATCH.homeId, submittedAt: MATCH.actualKickoff };

beforeEach(async () => {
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
  await open();
  await button('Ashby. 2nd, 0 points. Form, oldest first: lost');
});

it('goes through the weeks and the results, and refreshes them on a pull', async () => {
  await press('Fixtures', 'tab');
  await press('Next week');
  expect(await button('Ashby v Birch. Thu 29 Oct 19:00, Arena A')).toBeOnTheScreen();
  await press('Results', 'tab');
  expect(await button(/Ashby 0, Birch 2/)).toHaveTextContent(/^FT19:00/);

  server.edit({ id: idOf(2), homeGoals: 1, status: 'fulltime' });
  await act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));
  expect(await button(/Ashby 1, Birch 2/)).toHaveTextContent(/Provisional/);
});

it('goes from the table and its ratings to a club, whose results outlast a squad that fails to load', async () => {
  server.scripted.set(`/clubs/${MATCH.homeId}`, refusal(503, 'down'));
  await press('Table', 'tab');
  expect(await button(/^Birch\. 1st, 3 points\. Played 1, won 1, .* goal difference \+2/)).toBeOnTheScreen();
  await press('Difficulty', 'tab');
  await press('Ashby, your club. Week 9: Birch, difficulty 5 of 5');
  await pass(1500);
  await press('Results', 'tab');
  expect(await screen.findByText('Lost 0–2')).toBeOnTheScreen();

  await press('Squad', 'tab');
  const retry = await button('Try again');
  server.scripted.set(`/clubs/${MATCH.homeId}`, [200, { ...clubs[0], squad: [substitute] }]);
  fireEvent.press(retry);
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
  await press(/Live, Arena A/);
  await press('Lineups', 'tab');
  expect(await button('Sam Reed on for Ashby in minute 9')).toBeEnabled();
  expect(await button('Former member off for Ashby in minute 9')).toBeDisabled();
});

it('says that a club which has played all its matches has none left', async () => {
  server.edit({ id: MATCH.id, status: 'signed' });
  server.matches.delete(idOf(3));
  await press(/^Ashby. 2nd/);
  await press('Fixtures', 'tab');
  await act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));
  expect(await screen.findByText('No matches left to play')).toBeOnTheScreen();
});
