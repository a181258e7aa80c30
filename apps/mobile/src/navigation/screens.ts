import type { ScreenDefinition } from '@/shared/routing';
import { fantasyScreens } from './areas/fantasy';
import { homeScreen } from './areas/home';
import { fixturesScreen, leagueScreens, tableScreen } from './areas/league';
import { matchScreen } from './areas/match';
import { eventsScreen, passScreen, settingsScreen } from './areas/membership';
import { emailsScreen, noticeScreen, noticesScreen } from './areas/notices';
import { directoryScreen, honoursScreen, leaderboardsScreen, moreScreen, playerScreen } from './areas/people';
import { teamScreens } from './areas/team';
import { keepingTabBar } from './keepingTabBar';
import type { Tab } from './TabBar';

/** The tab bar, left to right. */
export const TABS: Tab[] = [
  { screen: homeScreen, icon: 'home-outline' },
  { screen: fixturesScreen, icon: 'calendar-outline' },
  { screen: passScreen, icon: 'qr-code-outline', raised: true },
  { screen: tableScreen, icon: 'podium-outline' },
  { screen: moreScreen, icon: 'ellipsis-horizontal-circle-outline' },
];

const UNDER_HOME = [noticesScreen, noticeScreen];
const UNDER_MORE = [
  leaderboardsScreen,
  honoursScreen,
  directoryScreen,
  eventsScreen,
  settingsScreen,
  emailsScreen,
];

/** The screens that open over the tabs. */
export const STACKED: ScreenDefinition[] = [
  matchScreen,
  playerScreen,
  ...UNDER_HOME.map((screen) => keepingTabBar(screen, TABS, homeScreen.name)),
  ...UNDER_MORE.map((screen) => keepingTabBar(screen, TABS, moreScreen.name)),
  ...fantasyScreens,
  ...leagueScreens,
  ...teamScreens,
];
