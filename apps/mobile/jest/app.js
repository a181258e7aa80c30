// Drives the whole app against the scripted server, on fake timers.
import { MEMBER } from '@floodlit/client/__mocks__';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { App } from '../src/App';
import { account } from '../src/state';
import { pass, TOKENS_KEY } from '../src/state/__mocks__/launch';

export { pass, server } from '../src/state/__mocks__/launch';

/** Lets an answer be drawn, and then the answers that it leads to. */
export async function settle(stepMs = 20) {
  for (let round = 0; round < 4; round++) await pass(stepMs);
}

export const button = (name) => screen.findByRole('button', { name });

async function touch(control) {
  fireEvent.press(control);
  await settle();
}

export const press = async (name, role = 'button') => touch(await screen.findByRole(role, { name }));

export const pressFirst = async (name, role = 'button') =>
  touch((await screen.findAllByRole(role, { name }))[0]);

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function openSignedOut(path) {
  await SecureStore.deleteItemAsync(TOKENS_KEY);
  getLinkingURL.mockReturnValue(path ? `floodlit://${path}` : null);
  render(<App />);
  await button('Sign in');
}

/** Opens the app, by a link if there is a path, and signs in. */
export async function open(path) {
  await openSignedOut(path);
  await act(() => account.signIn({ email: MEMBER.email, password: 'correct horse' }));
  await settle();
}

afterEach(() => act(account.signOut));
