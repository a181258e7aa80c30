import { idOf, MATCH } from '@floodlit/client/__mocks__';
import { alertInbox } from '@floodlit/mobile/src/state';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { localPushGateway } from './localPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test('on a phone it asks once, opens the settings, then notifies in the background and reports the tap', async () => {
  expect([await localPushGateway.register(), await localPushGateway.register()]).toEqual([null, null]);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  await localPushGateway.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await localPushGateway.register()).toMatch('fake-push-token');

  const handler = jest.fn();
  const alert = { id: idOf(90), kind: 'kickoff', matchId: MATCH.id, title: 'Kick-off', body: 'Arena A' };
  localPushGateway.onReceive(handler);
  alertInbox.take({ ...alert, id: idOf(91) });
  AppState.currentState = 'background';
  alertInbox.take(alert);
  alertInbox.take(alert);
  const requests = Notifications.scheduleNotificationAsync.mock.calls.flat();
  expect(requests).toMatchObject([{ identifier: alert.id, content: { title: 'Kick-off', body: 'Arena A' } }]);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: { request: requests[0] },
  });
  expect(handler.mock.calls).toEqual([
    [alert, 'shown'],
    [alert, 'tapped'],
  ]);
});
