import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** The params of each tab. A feature adds its own with `declare module`. */
// oxlint-disable-next-line typescript/no-empty-object-type
export interface TabParams {}

/** The params of each screen that opens over the tabs. A feature adds its own with `declare module`. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

/** The id of a closed season. Without it, a screen is about the current one. */
export type SeasonParam = { season?: string };

declare global {
  // oxlint-disable-next-line typescript/no-namespace
  namespace ReactNavigation {
    // oxlint-disable-next-line typescript/no-empty-object-type
    interface RootParamList extends ScreenParams {}
  }
}

type ScreenName = keyof ScreenParams | keyof TabParams;
type AllParams = Pick<ScreenParams & TabParams, ScreenName>;

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<AllParams, Name>;
}

interface Definition<Name extends ScreenName> {
  name: Name;
  /** Its link, under /app/ on the web and floodlit:// on a phone. */
  path?: string;
  /** Names the browser's tab, and labels a tab in the bar. */
  title: string;
  component: ComponentType<ScreenProps<Name>>;
  /** Opens without sliding, so that a tab bar under it seems to stay in place. */
  fadesIn?: boolean;
}

export type ScreenDefinition = Omit<Definition<ScreenName>, 'component'> & { component: ComponentType };

/** Checks a component against its screen's params. The navigator only ever gives it its own route. */
export const defineScreen = <Name extends ScreenName>(screen: Definition<Name>) =>
  screen as unknown as ScreenDefinition;
