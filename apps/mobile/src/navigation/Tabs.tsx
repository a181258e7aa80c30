import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { defineScreen } from '@/shared/routing';
import { DrawAhead } from './DrawAhead';
import { Preloader } from './Preloader';
import { screenLayout } from './screenLayout';
import { TABS } from './screens';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

function drawTabBar({ state, navigation }: BottomTabBarProps) {
  function select(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }
  return <TabBar tabs={TABS} selected={state.routes[state.index]?.name} onSelect={select} />;
}

/** A browser stacks the other tabs behind the open one, where it would paint them and let a keyboard into them. */
function HiddenUnlessOpen({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isOpen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return (
    <View className={clsx('flex-1 web:pointer-events-auto', !isOpen && 'web:invisible')}>{children}</View>
  );
}

const tabLayout: typeof screenLayout = (props) => <HiddenUnlessOpen>{screenLayout(props)}</HiddenUnlessOpen>;

/** Once the launch is over, draws the tabs from left to right, so that a first tap has only to show one. */
function Tabs() {
  const [drawn, setDrawn] = useState(0);
  return (
    <>
      <Navigator screenLayout={tabLayout} screenOptions={{ headerShown: false }} tabBar={drawTabBar}>
        {TABS.map(({ screen: { name, title, component } }, place) => (
          <Screen key={name} name={name} component={component} options={{ title, lazy: place >= drawn }} />
        ))}
      </Navigator>
      {drawn < TABS.length && (
        <Preloader>
          <DrawAhead drawn={drawn} onNext={setDrawn} />
        </Preloader>
      )}
    </>
  );
}

export const tabsScreen = defineScreen({ name: 'Tabs', title: 'Home', component: Tabs });
