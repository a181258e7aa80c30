import { homeGoal, idOf, MATCH, MEMBER, refusal } from '@floodlit/client/__mocks__';
import { colors } from '@floodlit/client/theme';
import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { AccessibilityInfo, AppState, Share } from 'react-native';
import { open as openHome, pass, press, server, settle } from '../jest/app';
import { Text } from './shared/ui';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
// Every part of a screen holds some text, so the texts drawn show which parts were redrawn.
jest.mock('./shared/ui/Text', () => ({ Text: jest.fn(jest.requireActual('./shared/ui/Text').Text) }));

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const kit = { primary: colors.cyan, secondary: colors.white, pattern: 'sash' };
const clubs = [
  { id: MATCH.homeId, name: 'Larkhill', shortName: 'LAR', crestUrl: null, kit },
  { id: MATCH.awayId, name: 'Ferry Road', shortName: 'FER', crestUrl: 'https://league.test/fer.png', kit },
];
const lineup = {
  id: idOf(70),
  matchId: MATCH.id,
  clubId: MATCH.homeId,
  starters: [MEMBER.id],
  bench: [],
  submittedAt: MATCH.scheduledKickoff,
  locked: true,
  version: 1,
};

async function openMatch() {
  await openHome();
  await press(/Arena A/);
}

const deliver = (...messages) =>
  act(async () => messages.forEach((message) => server.socket.deliver(message)));
const clock = () => screen.getByTestId('match-clock');

beforeEach(async () => {
  jest.clearAllMocks();
  server.scripted.set('/clubs', [200, { clubs }]);
  server.scripted.set(`/matches/${MATCH.id}/lineups`, [
    200,
    { lineups: [lineup], substitutions: [], players: [MEMBER] },
  ]);
  // 12 min 30 s ago.
  server.edit({ actualKickoff: '2026-10-22T17:59:30Z' });
});

describe('A goal', () => {
  it.each([
    ['Home', openHome, idOf(51)],
    ['Match, with Home behind it', openMatch, idOf(52)],
  ])('gets one haptic and one announcement on %s', async (_, open, id) => {
    await open();
    const goal = { ...homeGoal(MATCH), id };
    const update = { type: 'match.update', ...server.edit({ homeGoals: 1, events: [goal] }) };
    const event = { type: 'match.event', event: goal };
    await deliver(update, event, update, event);
    await deliver({ type: 'match.update', ...server.edit({ streamUrl: 'https://league.test/live' }) });
    await settle();
    expect(Haptics.notificationAsync.mock.calls).toEqual([[Haptics.NotificationFeedbackType.Success]]);
    expect(announce.mock.calls).toEqual([['Goal for Larkhill. Larkhill 1, Ferry Road 0.', { queue: true }]]);
  });

  it('redraws the score alone, and the timeline a frame later', async () => {
    await openMatch();
    Text.mockClear();
    await deliver({ type: 'match.update', ...server.edit({ homeGoals: 1, events: [homeGoal(MATCH)] }) });
    expect(Text.mock.calls.map(([{ children }]) => children)).toEqual([1, '–', 0]);
    await settle();
    expect(screen.getByTestId('timeline-event')).toBeOnTheScreen();
  });

  it('gets neither when it is found by catching up', async () => {
    await openMatch();
    server.goal();
    await pass(6000);
    await settle();
    expect(screen.getByTestId('match-score')).toHaveTextContent('1–0');
    expect(screen.getByTestId('timeline-event')).toHaveTextContent(/Scorer to be confirmed/);
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
    expect(announce).not.toHaveBeenCalled();
  });
});

describe('The clock', () => {
  it('turns over on the minute, and redraws only itself and its bar', async () => {
    await openMatch();
    await pass(Date.parse('2026-10-22T18:12:29.999Z') - Date.now());
    expect(clock()).toHaveTextContent("13'");

    Text.mockClear();
    await pass(1);
    expect(clock()).toHaveTextContent("14'");
    const redrawn = new Set(Text.mock.calls.map(([{ children }]) => children));
    expect(redrawn).toEqual(new Set(["14'", '1st half', '2nd half']));
  });

  it('is right as soon as a phone with no signal wakes, before any timer fires', async () => {
    await openMatch();
    server.network = 'stalled';
    jest.setSystemTime(Date.now() + 10 * 60_000);
    await act(async () => {
      for (const [type, listener] of [...AppState.addEventListener.mock.calls])
        if (type === 'change') listener('active');
    });
    expect(clock()).toHaveTextContent("23'");
    server.network = 'up';
  });
});

describe('Match', () => {
  it('opens the stream in the system browser', async () => {
    server.edit({ streamUrl: 'https://league.test/live' });
    await openMatch();
    await press('Watch stream');
    expect(Linking.openURL).toHaveBeenCalledWith('https://league.test/live');
  });

  it("shares the score, its scorers and a link through the system's sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    const goal = { ...homeGoal(MATCH), playerId: MEMBER.id, playerName: MEMBER.name, minute: 9 };
    server.edit({ homeGoals: 1, events: [goal] });
    await openMatch();
    await press('Share the score');
    expect(share.mock.calls[0][0].message.split('\n')).toEqual([
      'Larkhill 1–0 Ferry Road (Live)',
      "Larkhill: Haddad 9'",
      expect.stringMatching(`^https?://[^/]+/app/match/${MATCH.id}$`),
    ]);
    expect(screen.queryByText(/Copied|Not shared/)).toBeNull();
  });

  it('offers no stream whose link is not a web address', async () => {
    server.edit({ streamUrl: 'tel:5550100' });
    await openMatch();
    expect(clock()).toBeOnTheScreen();
    expect(screen.queryByText('Watch stream')).toBeNull();
  });

  it('shows one lineup while the other is missing', async () => {
    await openMatch();
    await press('Lineups', 'tab');
    expect(screen.getByLabelText('Noor Haddad, Midfielder')).toBeOnTheScreen();
    expect(screen.getByText('Lineup not submitted')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it("turns Tomorrow into Today at the league's midnight", async () => {
    jest.setSystemTime(Date.parse('2026-10-22T22:59:58Z'));
    server.edit({ status: 'scheduled', actualKickoff: null, scheduledKickoff: '2026-10-23T18:15:00Z' });
    await openHome();
    expect(screen.getByRole('button', { name: /Larkhill v Ferry Road/ })).toHaveTextContent(/19:15Tomorrow/);
    await pass(2000);
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('shows a skeleton, then an error, and loads on a retry', async () => {
    server.scripted.set('/matchday', refusal(500, 'server_error'));
    await openHome();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await pass(2000);
    server.scripted.delete('/matchday');
    await press('Try again');
    expect(screen.getByText('Live now')).toBeOnTheScreen();
  });
});
