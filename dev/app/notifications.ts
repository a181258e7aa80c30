import { MatchAlert } from '@floodlit/league/alerts';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

const CHANNEL = 'matches';

let hasAsked = false;

export const notifications = {
  async askPermission() {
    // Android shows no prompt until the app has a channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Match alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Android calls it denied before it was ever asked for, and lets an app ask again straight after a no.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain || hasAsked) return granted;
    hasAsked = true;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async show(alert: MatchAlert) {
    await Notifications.scheduleNotificationAsync({
      identifier: alert.replaces ?? alert.id,
      content: { title: alert.title, body: alert.body, data: alert },
      trigger: { channelId: CHANNEL },
    });
  },

  onTap(listener: (alert: MatchAlert) => void) {
    function report(response: Notifications.NotificationResponse | null) {
      const { data: alert } = MatchAlert.safeParse(response?.notification.request.content.data);
      if (!alert) return;
      Notifications.clearLastNotificationResponse();
      listener(alert);
    }
    // A tap may be what launched the app.
    report(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(report);
    return () => taps.remove();
  },

  openSettings,
};
