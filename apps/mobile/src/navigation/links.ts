import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { ScreenDefinition, ScreenParams } from '@/shared/routing';
import { STACKED, TABS } from './screens';

const pathsOf = (screens: ScreenDefinition[]) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking: LinkingOptions<ScreenParams> = {
  prefixes: [createURL('')],
  // The latest link, not the one that launched the app: it may have arrived during sign-in.
  getInitialURL: getLinkingURL,
  // React Navigation drops a trailing slash. Home keeps its own, so that a reload needs no redirect.
  getStateFromPath: (path, config) =>
    path === '/app/' ? { routes: [{ name: 'Tabs' }] } : getStateFromPath(path, config),
  getPathFromState: (...args) => getPathFromState(...args).replace(/^\/app(?=$|\?)/, '/app/'),
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS.map(({ screen }) => screen)) }, ...pathsOf(STACKED) },
  },
};
