import { idOf, MATCH, MEMBER, refusal } from '@floodlit/client/__mocks__';
import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import { open, press, server, settle, type } from '../jest/app';
import { refetchOpenReads } from './state';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const captain = { ...MEMBER, role: 'captain' };
const [ben, cal] = ['Ben Ash', 'Cal Oak'].map((name, index) => ({
  ...MEMBER,
  id: idOf(910 + index),
  name,
  gender: 'M',
}));
const side = { matchId: MATCH.id, clubId: MATCH.homeId };
const lineup = {
  ...side,
  id: idOf(70),
  starters: [ben.id, captain.id],
  bench: [cal.id],
  submittedAt: MATCH.scheduledKickoff,
  locked: true,
  version: 1,
};
const dugout = {
  ...side,
  lineup,
  rules: { startersCount: 2, minWomenOnPitch: 1 },
  players: [ben, cal, captain],
  ...{ availability: [], checkIns: [], lastStarters: [], substitutions: [], signoffs: [] },
};
const fixture = {
  match: MATCH,
  available: 0,
  unmarked: 3,
  hasEnoughPlayers: false,
  lineup: 'submitted',
  swaps: 0,
};

beforeEach(async () => {
  server.member = captain;
  server.scripted.set('/team/duties', [200, { fixtures: [fixture], results: [] }]);
  server.scripted.set(`/matches/${MATCH.id}/dugout`, [200, dugout]);
  await open('team');
});

test('Availability asks before a note is lost, and queues one that has no mark', async () => {
  await press(/^Availability/);
  await press('Ben Ash: Add note');
  await type('Private note about Ben Ash', 'Sore knee');
  await press('Back');
  await press('Keep editing');

  server.network = 'down';
  await press('Save availability');
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test('a locked lineup leads to the bench, which stays awake, and where a swap is felt and spoken', async () => {
  await press(/^Lineup Builder/);
  expect(await screen.findByText('The lineup locked at kick-off.')).toBeOnTheScreen();
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await press('Run the bench');

  jest.spyOn(require('expo-crypto'), 'randomUUID').mockReturnValueOnce(idOf(71));
  const after = [
    200,
    {
      ...dugout,
      substitutions: [{ id: idOf(71), lineupId: lineup.id, offId: ben.id, onId: cal.id, minute: 13 }],
    },
  ];
  await press(/^Ben Ash.*on the pitch/);
  for (const path of [`substitutions/${idOf(71)}`, 'dugout'])
    server.scripted.set(`/matches/${MATCH.id}/${path}`, after);
  await press(/^Cal Oak.*on the bench/);

  expect(await screen.findByLabelText('Minute 13, Cal Oak on for Ben Ash')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Cal Oak on for Ben Ash',
    { queue: true },
  );

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('Back');
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

test("a refused dispute shows the server's message and keeps its reason", async () => {
  server.edit({ status: 'fulltime', fulltimeAt: '2026-10-22T18:11:00Z' });
  server.scripted.set(`/matches/${MATCH.id}/signoff`, refusal(409, 'score_changed'));
  await press(/^Result Sign-off/);
  await press('Dispute result');
  await type('Reason', 'We scored');
  await press('Send dispute');
  expect(await screen.findByText('Refused: score_changed.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('We scored');
});

test('Availability lists the whole of a squad that is longer than a screen', async () => {
  const players = Array.from({ length: 20 }, (_, n) => ({ ...ben, id: idOf(930 + n), name: `Player ${n}` }));
  server.scripted.set(`/matches/${MATCH.id}/dugout`, [200, { ...dugout, lineup: null, players }]);
  await act(async () => void refetchOpenReads());
  await press(/^Availability/);
  expect(screen.getAllByText(/^Player \d+$/)).toHaveLength(20);
});

describe('while a lineup is being edited', () => {
  const unlocked = { ...dugout, lineup: { ...lineup, locked: false } };

  async function confirm(...players) {
    const availability = players.map(({ id }) => ({
      ...{ matchId: MATCH.id, memberId: id, state: 'confirmed', hasNote: false },
      ...{ updatedBy: captain.id, updatedAt: MATCH.scheduledKickoff },
    }));
    server.scripted.set(`/matches/${MATCH.id}/dugout`, [200, { ...unlocked, availability }]);
    await act(async () => void refetchOpenReads());
    await settle();
  }

  async function change(changes) {
    await act(async () => server.socket.deliver({ type: 'match.update', ...server.edit(changes) }));
    await settle();
  }

  beforeEach(async () => {
    await change({ status: 'scheduled', actualKickoff: null });
    await press(/^Lineup Builder/);
    await confirm(ben, cal, captain);
    await press(/^Cal Oak.*on the bench/);
  });

  test('a postponement says that the changes were lost', async () => {
    await press(/^Ben Ash.*on the pitch/);
    await change({ calledOff: { kind: 'postponed', reason: 'Frozen pitch.' } });
    expect(screen.getByText('Frozen pitch.')).toBeOnTheScreen();
    expect(screen.getByText("The changes that you were making here weren't saved.")).toBeOnTheScreen();
  });

  test('a tapped substitute who then drops out replaces nobody', async () => {
    await confirm(ben, captain);
    await press(/^Ben Ash.*on the pitch/);
    expect(screen.getByLabelText(/^Ben Ash.*on the pitch.*selected$/)).toBeOnTheScreen();
  });
});
