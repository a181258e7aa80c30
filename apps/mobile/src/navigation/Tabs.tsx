import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { defineScreen } from '@/shared/routing';
import { DrawAhead } from './DrawAhead';
import { createBottomTabNavigator } from './navigators';
import { Preloader } from './Preloader';
import { screenLayout } from './screenLayout';
import { TABS } from './screens';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

/** The slowest to draw comes first. Home is missing only after a link to another tab. */
const DRAWN_AHEAD = ['Table', 'Fixtures', 'Pass', 'More', 'Home'];

function drawTabBar({ state, navigation }: BottomTabBarProps) {
  function select(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }
  return <TabBar tabs={TABS} selected={state.routes[state.index]?.name} onSelect={select} />;
}

/** Once the launch is over, draws the tabs one by one, so that a first tap has only to show one. */
function Tabs() {
  const [drawn, setDrawn] = useState(0);
  return (
    <>
      <Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }} tabBar={drawTabBar}>
        {TABS.map(({ screen: { name, title, component } }) => (
          <Screen
            key={name}
            name={name}
            component={component}
            options={{ title, lazy: DRAWN_AHEAD.indexOf(name) >= drawn }}
          />
        ))}
      </Navigator>
      {drawn < DRAWN_AHEAD.length && (
        <Preloader>
          <DrawAhead drawn={drawn} onNext={setDrawn} />
        </Preloader>
      )}
    </>
  );
}

export const tabsScreen = defineScreen({ name: 'Tabs', title: 'Home', component: Tabs });
