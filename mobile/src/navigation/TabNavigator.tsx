import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { useUnreadBadge } from '../hooks/useFeed';
import { useStandPrefetch } from '../hooks/useStandPrefetch';
import { ExploreScreen } from '../screens/ExploreScreen';
import { FollowingScreen } from '../screens/FollowingScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { useTheme } from '../styles/themedStyles';
import type { TabParams } from './routeParams';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(icon: IconName, testID: string): BottomTabNavigationOptions {
  return {
    tabBarButtonTestID: testID,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={26} color={focused ? 'accent' : 'secondaryText'} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadBadge = useUnreadBadge();
  useStandPrefetch();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="Explore"
        component={ExploreScreen}
        options={createTabOptions('map-outline', 'explore-tab')}
      />
      <Tab.Screen
        name="Plan"
        component={PlanScreen}
        options={createTabOptions('map-marker-path', 'plan-tab')}
      />
      <Tab.Screen
        name="Following"
        component={FollowingScreen}
        options={{
          ...createTabOptions('bell-outline', 'following-tab'),
          tabBarBadge: unreadBadge,
          tabBarBadgeStyle: { backgroundColor: colors.accent, color: colors.onAccent },
          tabBarAccessibilityLabel: unreadBadge && `Following, ${unreadBadge} unread`,
        }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions('account-outline', 'profile-tab')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { borderTopWidth: 1, elevation: 0 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});
