import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { tabRoutes } from './routes/tabRoutes';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabRoutes.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
