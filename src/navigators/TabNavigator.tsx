import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, type IconComponent } from '../components/ui';
import { CoachScreen } from '../screens/Coach/CoachScreen';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabRoutes } from './routes';

const TAB_BAR_CONTENT_HEIGHT = 62;

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  label: string,
  icon: IconComponent,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={icon}
        size={24}
        color={focused ? 'primary' : 'textSecondary'}
        strokeWidth={focused ? 2.4 : 1.8}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text variant="tab" color={focused ? 'primary' : 'textSecondary'}>
        {label}
      </Text>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_CONTENT_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions('Today', House)}
      />
      <Tab.Screen
        name="Progress"
        component={ProgressScreen}
        options={createTabOptions('Progress', ChartLine)}
      />
      <Tab.Screen
        name="Coach"
        component={CoachScreen}
        options={createTabOptions('Coach', MessageCircle)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', Settings)}
      />
    </Tab.Navigator>
  );
}
