import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useTheme } from '../context/ThemeContext';
import { TABS } from './routes';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

export function AppNavigator() {
  const { colorScheme } = useTheme();
  return (
    <NavigationContainer
      theme={colorScheme === 'dark' ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={tabBarProps => <TabBar {...tabBarProps} />}
      >
        {TABS.map(({ name, screens }) => (
          <Tabs.Screen key={name} name={name}>
            {() => <TabStack screens={screens} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
