import type { PushGateway } from '@floodlit/mobile/src/features/alerts/PushGateway';
import { alertInbox } from '@floodlit/mobile/src/state/alertInbox';
import { newId } from '@floodlit/mobile/src/state/newId';
import { notifications } from './notifications';

let fakeToken: string | undefined;
let isAllowed = false;

/** Fires system notifications from the live feed, so only while the app still runs in the background. */
export const localPushGateway: PushGateway = {
  async register() {
    isAllowed = await notifications.askPermission();
    return isAllowed ? (fakeToken ??= `fake-push-token-${newId()}`) : null;
  },

  onReceive(handler) {
    const stops = [
      alertInbox.onArrivalWhileAway((alert) => {
        if (!isAllowed) return;
        handler(alert, 'shown');
        void notifications.show(alert);
      }),
      notifications.onTap((alert) => handler(alert, 'tapped')),
    ];
    return () => stops.forEach((stop) => stop());
  },

  openSettings: notifications.openSettings,
};
