import { homeScreen } from '../features/home';
import { matchScreen } from '../features/match';
import type { ScreenDefinition } from '../shared/routing';
import type { Tab } from './TabBar';

/** The tab bar, left to right. */
export const TABS: Tab[] = [{ screen: homeScreen, icon: 'home-outline' }];

/** The screens that open over the tabs. */
export const STACKED: ScreenDefinition[] = [matchScreen];
