import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ScreenDefinition } from '@/shared/routing';
import { TabBar, type Tab } from './TabBar';

/**
 * Draws the tab bar under a screen that opens over the tabs. Unlike one nested in a tab, such a screen
 * can be opened by its name from anywhere, and Back returns to wherever that was.
 */
export function keepingTabBar(screen: ScreenDefinition, tabs: Tab[], selected: string): ScreenDefinition {
  function AboveTabBar(props: object) {
    const navigation = useNavigation();
    const openTab = (name: string) => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }));
    return (
      // The bar lies below the screen and covers none of it.
      <BottomTabBarHeightContext value={0}>
        {/* Holds the bar down while the screen downloads. */}
        <View className="flex-1">
          <screen.component {...props} />
        </View>
        <TabBar tabs={tabs} selected={selected} onSelect={openTab} />
      </BottomTabBarHeightContext>
    );
  }
  return { ...screen, component: AboveTabBar, fadesIn: true };
}
