import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { defineScreen } from '../shared/routing';
import { TABS } from './screens';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

function Tabs() {
  return (
    <Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar tabs={TABS} {...props} />}>
      {TABS.map(({ screen: { name, title, component } }) => (
        <Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Navigator>
  );
}

export const tabsScreen = defineScreen({ name: 'Tabs', title: 'Home', component: Tabs });
