import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { defineScreen } from '@/shared/routing';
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

function Tabs() {
  return (
    <Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }} tabBar={drawTabBar}>
      {TABS.map(({ screen: { name, title, component } }) => (
        <Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Navigator>
  );
}

export const tabsScreen = defineScreen({ name: 'Tabs', title: 'Home', component: Tabs });
