import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/layout/TabBar';

const Tab = createBottomTabNavigator();

/** @param {{ tabs: { name: string, component: React.ComponentType, icon: string, badge?: number }[] }} props */
export function RouteTabs({ tabs }) {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, component, icon, badge }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: name, tabBarIconName: icon, tabBarBadge: badge }}
        />
      ))}
    </Tab.Navigator>
  );
}
