import { defineScreen } from '@/shared/routing';
import { later } from '../later';

declare module '@/shared/routing' {
  interface TabParams {
    Pass: undefined;
  }
  interface ScreenParams {
    Events: undefined;
    Settings: undefined;
  }
}

export const passScreen = defineScreen({
  name: 'Pass',
  path: 'pass',
  title: 'Pass',
  component: later('PassScreen'),
});

export const eventsScreen = defineScreen({
  name: 'Events',
  path: 'events',
  title: 'Events',
  component: later('EventsScreen'),
});

export const settingsScreen = defineScreen({
  name: 'Settings',
  path: 'settings',
  title: 'Settings',
  component: later('SettingsScreen'),
});
