import { MEMBER, refusal } from '@floodlit/client/__mocks__';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Modal } from 'react-native';
import { button, openSignedOut, press, server, type } from '../jest/app';

const WRONG_PASSWORD = refusal(401, 'wrong_credentials', 'Wrong e-mail or password.');

async function signIn() {
  await type('E-mail', ' Robin@Example.org ');
  await type('Password', 'correct horse');
  await press('Sign in');
}

beforeEach(async () => {
  server.scripted.set('/about', [200, { websiteUrl: 'https://league.test/join' }]);
  await openSignedOut();
});

describe('Sign-in', () => {
  it('opens Home, whose account sheet signs out again', async () => {
    await signIn();
    expect(server.bodiesOf('POST /auth/login')).toEqual([
      { email: 'robin@example.org', password: 'correct horse' },
    ]);
    await press('Your account');
    expect(await screen.findByText(MEMBER.memberNo)).toBeOnTheScreen();
    await press('Sign out');
    expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
  });

  it('puts each error beside its field, and sends nothing', async () => {
    await type('E-mail', 'robin');
    expect(screen.queryByRole('alert')).toBeNull();
    await press('Sign in');
    expect(screen.getByText('Enter an e-mail address such as name@example.com.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(server.bodiesOf('POST /auth/login')).toHaveLength(0);
  });

  it.each([
    ['Wrong e-mail or password.', () => server.scripted.set('/auth/login', WRONG_PASSWORD)],
    ["Can't connect", () => (server.network = 'down')],
  ])('says "%s" and keeps what was typed', async (message, fail) => {
    fail();
    await signIn();
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  it('sends one request however often the keyboard submits', async () => {
    server.scripted.set('/auth/login', WRONG_PASSWORD);
    const answer = server.hold('/auth/login');
    await signIn();
    await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
    await act(async () => answer());
    expect(server.bodiesOf('POST /auth/login')).toHaveLength(1);
  });

  it('shows the password on request', async () => {
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await press('Show characters');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it("opens the league's website in the system browser", async () => {
    fireEvent.press(await screen.findByRole('link', { name: /league website/ }));
    expect(Linking.openURL).toHaveBeenCalledWith('https://league.test/join');
  });
});

describe('Reset', () => {
  beforeEach(async () => {
    await type('E-mail', 'robin@example.org');
    await press('Forgot password?');
  });

  it('sets a password with a code, and signs in', async () => {
    await press('Send code');
    await press('Send a new code');
    expect(server.bodiesOf('POST /auth/reset')).toEqual(Array(2).fill({ email: 'robin@example.org' }));
    await type('Code', '1234 5678');
    await type('New password', 'a longer password');
    await press('Save and sign in');
    expect(await button('Your account')).toBeOnTheScreen();
    expect(server.bodiesOf('POST /auth/reset/confirm')).toEqual([
      { email: 'robin@example.org', code: '12345678', password: 'a longer password' },
    ]);
  });

  it('forgets a refused code and its error once a new one is sent', async () => {
    server.scripted.set('/auth/reset/confirm', refusal(400, 'wrong_code', 'That code is wrong.'));
    await press('Send code');
    await type('Code', '1234 5678');
    await type('New password', 'a longer password');
    await press('Save and sign in');
    expect(screen.getByText('That code is wrong.')).toBeOnTheScreen();
    await press('Send a new code');
    expect(screen.queryByText('That code is wrong.')).toBeNull();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a longer password');
  });

  it("doesn't void a code that the member already has", async () => {
    await press('I already have a code');
    expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
    expect(server.bodiesOf('POST /auth/reset')).toHaveLength(0);
  });
});

describe('Pending', () => {
  it('asks for no league data until Refresh finds the account approved', async () => {
    server.member = { ...MEMBER, status: 'pending' };
    await signIn();
    await press('Refresh');
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(screen.getByText('Checked: no change yet.')).toBeOnTheScreen();
    expect(server.bodiesOf('GET /matchday')).toHaveLength(0);

    server.member = { ...MEMBER, status: 'approved' };
    await press('Refresh');
    expect(await button('Your account')).toBeOnTheScreen();
  });

  it('never tells a rejected member that there is no change yet', async () => {
    server.member = { ...MEMBER, status: 'pending' };
    await signIn();
    server.member = { ...MEMBER, status: 'rejected' };
    await press('Refresh');
    expect(screen.getByText('Account not approved')).toBeOnTheScreen();
    expect(screen.queryByText(/^Checked/)).toBeNull();
    await press('Refresh');
    expect(screen.getByText('Checked: the decision stands.')).toBeOnTheScreen();
  });

  it('tells a rejected member so, and signs out', async () => {
    server.member = { ...MEMBER, status: 'rejected' };
    await signIn();
    expect(await screen.findByText('Account not approved')).toBeOnTheScreen();
    await press('Sign out');
    expect(await button('Sign in')).toBeOnTheScreen();
  });
});

it('follows a link that arrived before sign-in, with Home behind it', async () => {
  const id = '7d4f4b0c-2f4e-4d57-8a55-3c1c0d0f6a21';
  Linking.getLinkingURL.mockReturnValueOnce(`floodlit://match/${id}`);
  await signIn();
  await press('Back');
  expect(server.bodiesOf(`GET /matches/${id}`)).toHaveLength(1);
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

it("closes a sheet on Android's back button", async () => {
  await signIn();
  await press('Your account');
  await button('Close');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
