import { idOf, LEAGUE, MATCH, MEMBER } from '@floodlit/client/__mocks__';
import { AlertKind } from '@floodlit/league/alerts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { open, pass, press, server, settle } from '../jest/app';
import { App } from './App';
import { account, api } from './state';

const PREFS = { ...Object.fromEntries(AlertKind.options.map((kind) => [kind, false])), pushToken: null };

/** Long enough for the background tasks that follow the first paint. */
const rest = () => settle(300);

async function openAndRest(path) {
  server.answer({ '/me/alerts': PREFS });
  await open(path);
  await rest();
}

const deliver = (number, title, fields = {}) =>
  act(async () =>
    server.socket.deliver({
      type: 'alert',
      alert: { id: idOf(number), kind: 'goalFor', matchId: MATCH.id, title, body: '1–0', ...fields },
    }),
  );

async function turn(state) {
  AppState.currentState = state;
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await rest();
}

beforeEach(() => AppState.addEventListener.mockClear());

test("the Pass's photo is on the phone before the Pass is opened, and until sign-out", async () => {
  server.member = { ...MEMBER, photoUrl: 'https://photos.example/robin.png' };
  await openAndRest('');
  server.network = 'down';
  const download = jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('Offline'));
  fireEvent.press(screen.getByRole('tab', { name: 'Pass' }));
  await rest();
  download.mockRestore();
  expect(screen.getByText(MEMBER.memberNo)).toBeOnTheScreen();
  const photo = new File(screen.getByTestId('pass-holder').findByType(Image).props.source.uri);
  expect(photo.exists).toBe(true);
  const clearings = ['clearDiskCache', 'clearMemoryCache'].map((name) =>
    jest.spyOn(Image, name).mockResolvedValue(true),
  );
  await act(account.signOut);
  expect(photo.exists).toBe(false);
  for (const clear of clearings) expect(clear).toHaveBeenCalled();
});

test('an uploaded photo is fetched with the token and kept until sign-out, and a logo from the server', async () => {
  const [photoUrl, logoUrl] = [`/photos/${idOf(70)}`, `/pictures/${idOf(71)}`];
  const photo = new TextEncoder().encode('RIFF0000WEBP');
  const copy = `data:image/webp;base64,${btoa('RIFF0000WEBP')}`;
  server.scripted.set('/me', [200, { member: { ...MEMBER, photoUrl }, league: { ...LEAGUE, logoUrl } }]);
  const otherwise = globalThis.fetch;
  globalThis.fetch = async (url, init) =>
    url.endsWith(photoUrl) && init.headers.authorization
      ? { ok: true, status: 200, headers: new Headers(), arrayBuffer: async () => photo }
      : otherwise(url, init);
  const download = jest.spyOn(File, 'downloadFileAsync');
  const disk = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  await openAndRest('pass');
  expect(screen.getByTestId('pass-holder').findByType(Image).props.source.uri).toBe(copy);
  expect(download).toHaveBeenCalledWith(api.baseUrl + logoUrl, expect.anything());
  expect(await disk()).toContain(copy);
  await act(account.signOut);
  await rest();
  expect(await disk()).not.toContain(copy);
  download.mockRestore();
  globalThis.fetch = otherwise;
});

test('Events says when there are none, and takes an answer when there are', async () => {
  const event = {
    id: idOf(80),
    type: 'csr',
    title: 'Litter pick',
    startsAt: '2026-11-01T10:00:00Z',
    venue: 'Towpath',
  };
  server.scripted.set('/events', [200, { events: [] }]);
  await openAndRest('events');
  expect(screen.getByText('No events scheduled')).toBeOnTheScreen();
  server.scripted.set('/events', [
    200,
    { events: [{ ...event, capacity: 9, going: 1, myAnswer: null, isCancelled: false }] },
  ]);
  await turn('active');
  server.network = 'down';
  fireEvent.press(screen.getByRole('radio', { name: 'Maybe' }));
  await rest();
  expect(screen.getByRole('radio', { name: 'Maybe' })).toBeChecked();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('with no gateway, Settings says so, and each alert is a banner once, unless it lapsed in a pocket', async () => {
  await openAndRest('settings');
  expect(screen.getAllByRole('switch', { disabled: false, checked: false })).toHaveLength(6);
  expect(screen.getByText(/Alerts show while Floodlit is open/)).toBeOnTheScreen();
  await deliver(90, 'First');
  expect(screen.getByText('First')).toBeOnTheScreen();
  await pass(8_000);
  await deliver(90, 'First');
  expect(screen.queryByText('First')).toBeNull();

  await turn('background');
  await deliver(91, 'Old');
  await pass(121_000);
  await deliver(92, 'Recent');
  await turn('active');
  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/Recent/);
});

test('a correction takes the place of its goal’s banner, and is dropped with one that was never shown', async () => {
  const ruleOut = (number, goal) =>
    deliver(number, 'Goal ruled out', { kind: 'correction', replaces: idOf(goal) });
  await openAndRest('');
  await turn('background');
  await deliver(90, 'Goal scored');
  await ruleOut(91, 90);
  await turn('active');
  expect(screen.queryByTestId('alert-banner')).toBeNull();

  await deliver(92, 'Goal scored');
  await ruleOut(93, 92);
  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/Goal ruled out/);
});

describe("Home's offer of alerts", () => {
  test('stays dismissed', async () => {
    await openAndRest('');
    await press('No thanks');
    expect(screen.queryByTestId('alerts-offer')).toBeNull();
    screen.unmount();
    render(<App />);
    await rest();
    expect(screen.getByText('Your club')).toBeOnTheScreen();
    expect(screen.queryByTestId('alerts-offer')).toBeNull();
  });

  test('is not made to a member who has an alert on', async () => {
    server.answer({ '/me/alerts': { ...PREFS, cards: true } });
    await open('');
    await rest();
    expect(server.bodiesOf('GET /me/alerts')).not.toHaveLength(0);
    expect(screen.queryByTestId('alerts-offer')).toBeNull();
  });
});

test("an event that has begun isn't upcoming, and one in another year gives that year", async () => {
  const event = {
    type: 'csr',
    title: 'Litter pick',
    venue: 'The weir',
    capacity: null,
    going: 0,
    myAnswer: null,
    isCancelled: false,
  };
  const starts = [new Date(Date.now() - 2 * 3_600_000).toISOString(), '2099-01-14T18:00:00Z'];
  server.answer({
    '/events': { events: starts.map((startsAt, at) => ({ ...event, id: idOf(at), startsAt })) },
  });
  await openAndRest('events');
  for (const text of ['1 upcoming', 'Started', '2099']) expect(screen.getByText(text)).toBeOnTheScreen();
});
