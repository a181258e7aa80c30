import { MATCH, MEMBER, refusal } from '@floodlit/client/__mocks__';
import { totalsOf } from '@floodlit/league/stats';
import { fireEvent, screen } from '@testing-library/react-native';
import { button, open, server, settle } from '../jest/app';

const OWN_RECORD = `/players/${MEMBER.id}`;
const recordWith = (totals) => ({ ...MEMBER, totals: { ...totalsOf([]), ...totals }, gameweeks: [] });

beforeEach(() => server.answer({ '/events': { events: [] } }));

it('keeps the last result when a card fails to load, and tries that card again', async () => {
  server.edit({ id: MATCH.id, status: 'signed' });
  server.scripted.set(OWN_RECORD, refusal(400, 'invalid'));
  await open();
  const retry = await button('Couldn’t load your season');
  expect(screen.getByTestId('last-result')).toBeOnTheScreen();
  server.answer({ [OWN_RECORD]: recordWith({ appearances: 1, cleanSheets: 1 }) });
  fireEvent.press(retry);
  expect(await button('Your season: 1 app, 0 goals, 0 assists, 1 clean sheet')).toBeOnTheScreen();
});

it("shows no card with nothing to say before a league's first match", async () => {
  const scheduledKickoff = new Date(Date.now() + 86_400_000).toISOString();
  server.edit({ id: MATCH.id, week: 1, status: 'scheduled', actualKickoff: null, scheduledKickoff });
  server.answer({ [OWN_RECORD]: recordWith({}) });
  await open();
  await settle(300);
  expect(screen.getByText('Next fixture')).toBeOnTheScreen();
  expect(screen.queryByText(/result|your season|next event/i)).toBeNull();
});
