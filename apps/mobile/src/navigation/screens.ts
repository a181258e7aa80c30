import { homeScreen } from '../features/home';
import { matchScreen } from '../features/match';
import type { ScreenDefinition } from '../shared/routing';
import { fantasyScreens } from './areas/fantasy';
import { leagueScreens } from './areas/league';
import { membershipScreens } from './areas/membership';
import { peopleScreens } from './areas/people';
import { teamScreens } from './areas/team';
import type { Tab } from './TabBar';

/** The tab bar, left to right. */
export const TABS: Tab[] = [{ screen: homeScreen, icon: 'home-outline' }];

/** The screens that open over the tabs. */
export const STACKED: ScreenDefinition[] = [
  matchScreen,
  ...fantasyScreens,
  ...leagueScreens,
  ...membershipScreens,
  ...peopleScreens,
  ...teamScreens,
];
