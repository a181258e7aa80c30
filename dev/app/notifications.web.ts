import type { MatchAlert } from '@floodlit/league/alerts';

const tapListeners = new Set<(alert: MatchAlert) => void>();

// expo-notifications can't show one in a browser.
export const notifications = {
  askPermission: async () => (await Notification.requestPermission()) === 'granted',

  async show(alert: MatchAlert) {
    const notification = new Notification(alert.title, { body: alert.body, tag: alert.replaces ?? alert.id });
    notification.onclick = () => {
      focus();
      notification.close();
      tapListeners.forEach((listener) => listener(alert));
    };
  },

  onTap(listener: (alert: MatchAlert) => void) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },

  openSettings: () =>
    Promise.reject(
      new Error('In a browser, allow notifications from the icon beside the address, then tap here again.'),
    ),
};
