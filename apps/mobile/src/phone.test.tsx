import { MATCH, MEMBER } from '@floodlit/client/__mocks__';
import { colors } from '@floodlit/client/theme';
import { alertRoutes } from '@floodlit/league/alerts';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { AccessibilityInfo, BackHandler, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { open, openSignedOut, press, server, type } from '../jest/app';
import { Screen } from './shared/frame';
import { queueWrite } from './state';

// Unlike the other files, this one runs the app with its classes compiled as they are for a phone.
const stylesheet = execFileSync('npx', ['tailwindcss', '--input', 'src/global.css'], {
  cwd: `${__dirname}/..`,
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(stylesheet, { inlineRem: 16 });
});

test.each([
  ['Live now', ''],
  ['Timeline', `match/${MATCH.id}`],
  ['Member Pass', 'pass'],
  ['Leaderboards', 'more'],
])('every class becomes a style on the screen that shows "%s"', async (text, path) => {
  await open(path);
  await screen.findByText(text);
  const unstyled = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.className,
  );
  expect(unstyled.map(({ props }) => props.className)).toEqual([]);
});

test('classes and inline styles merge, and a control dims while pressed', async () => {
  await open('');
  expect(screen.getByRole('heading', { name: 'Floodlit' })).toHaveStyle({
    fontFamily: 'Inter800',
    fontSize: 28,
    lineHeight: 34,
    fontVariant: ['tabular-nums'],
    color: colors.white,
  });
  const tab = () => screen.getByRole('tab', { name: 'Pass' });
  expect(tab()).toHaveStyle({ minHeight: 44, marginTop: -28 });
  fireEvent(tab(), 'pressIn');
  expect(tab()).toHaveStyle({ opacity: expect.closeTo(0.7) });
});

test('the warning about unsent writes takes the place of the account sheet', async () => {
  await open('');
  server.network = 'down';
  await act(() =>
    queueWrite(alertRoutes.setPrefs, { body: { cards: true } }, { label: 'Alerts', refreshes: [] }),
  );
  await press('Your account');
  await press('Sign out');
  const presented = screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible);
  expect(presented.map(({ props }) => props['aria-label'])).toEqual(['Sign out?']);
  expect(presented[0].findAllByType('View')[0]).toHaveStyle({ flexGrow: 1, backgroundColor: '#000000a6' });
  await press('Sign out anyway');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the back button leads from a linked screen, and from another tab, to Home, and only then out', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const back = () => act(async () => listen.mock.calls.some(([, listener]) => listener()));
  await open(`match/${MATCH.id}`);
  expect(await back()).toBe(true);
  await press('More', 'tab');
  expect(await back()).toBe(true);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(await back()).toBe(false);
});

test('a screen reader is told of a failure', async () => {
  await openSignedOut();
  server.network = 'down';
  await type('E-mail', MEMBER.email);
  await type('Password', 'correct horse');
  await press('Sign in');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringContaining("Can't connect"),
    { queue: true },
  );
});

test.each([
  ['under the keyboard is scrolled above it', 500, [[{ y: 312 }]]],
  ['still in view stays put', 100, []],
])('a focused field %s', (_, top, scrolls) => {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce({ measureLayout: (_content, report) => report(0, top, 300, 64) });
  render(<Screen />, { wrapper: NavigationContainer });
  const scroller = screen.UNSAFE_getByType(ScrollView);
  scroller.instance.getNativeScrollRef.mockReturnValueOnce({});
  scroller.instance.scrollTo.mockClear();
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 300 } } });
  expect(scroller.instance.scrollTo.mock.calls).toEqual(scrolls);
});
