import { idOf, MATCH, MEMBER, refusal } from '@floodlit/client/__mocks__';
import { CLOSE_CODES } from '@floodlit/league/live';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { launch, pass, server, TOKENS_KEY } from './__mocks__/launch';

const LOGIN = { email: MEMBER.email, password: 'correct horse' };

async function launchSignedOut() {
  await SecureStore.deleteItemAsync(TOKENS_KEY);
  return launch();
}

test('a member record over 4 KB signs in, since the secure store holds tokens only', async () => {
  server.member = { ...MEMBER, photoUrl: `https://example.com/${'a'.repeat(5000)}` };
  const app = await launchSignedOut();
  expect(app.phase).toBe('signedOut');
  await act(() => app.account.signIn(LOGIN));
  await pass();
  expect(app).toMatchObject({ phase: 'approved', shown: MATCH });
  expect(JSON.parse(await SecureStore.getItemAsync(TOKENS_KEY))).toEqual(server.tokens);
});

test('a sign-in that loses the server halfway changes nothing', async () => {
  const app = await launchSignedOut();
  server.scripted.set('/me', [502, 'Bad gateway']);
  await act(() => expect(app.account.signIn(LOGIN)).rejects.toThrow('The server is having trouble'));
  await pass();
  expect(app.phase).toBe('signedOut');
  expect(await SecureStore.getItemAsync(TOKENS_KEY)).toBeNull();
});

test('a pending member asks for no league data until a recheck finds them approved', async () => {
  server.member = { ...MEMBER, status: 'pending' };
  const app = await launchSignedOut();
  await act(() => app.account.signIn(LOGIN));
  expect(app.phase).toBe('pending');
  expect(server).toMatchObject({ requests: ['/auth/login'], sockets: [] });

  server.member = MEMBER;
  await act(app.account.recheck);
  await pass();
  expect(app).toMatchObject({ phase: 'approved', shown: MATCH });
});

test('the session survives a read of the secure store that throws', async () => {
  await launch();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  server.goal();
  expect(await launch()).toMatchObject({ phase: 'approved', isOffline: false, shown: { homeGoals: 1 } });
});

test('losing approval opens Pending and erases league data', async () => {
  const app = await launch();
  server.member = { ...MEMBER, status: 'rejected' };
  await act(async () => server.socket.emit('close', { code: CLOSE_CODES.notApproved }));
  await pass(60_000);
  expect(app).toMatchObject({ phase: 'pending', isOffline: false });
  expect(await AsyncStorage.getAllKeys()).toEqual(['floodlit.profile']);
  expect(server.sockets).toHaveLength(1);
});

test('a session that the server has ended is reported as expired', async () => {
  await launch();
  server.expireAccessToken();
  server.scripted.set('/auth/refresh', refusal(401, 'signed_out'));
  expect(await launch()).toMatchObject({ phase: 'signedOut', hasExpired: true });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('signing out leaves the next member nothing, on the disk or in memory', async () => {
  const app = await launch();
  await act(app.account.signOut);
  await pass();
  expect(app).toMatchObject({ phase: 'signedOut', hasExpired: false, lastSynced: null });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(server.socket.isClosed).toBe(true);

  server.member = { ...MEMBER, id: idOf(901) };
  server.hold('/matchday');
  await act(() => app.account.signIn(LOGIN));
  expect(app).toMatchObject({ phase: 'approved', shown: undefined });
});
