import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { useUnreadBadge } from '../hooks/following/useFeed';
import { useStandPrefetch } from '../hooks/useStandPrefetch';
import { ExploreScreen } from '../screens/ExploreScreen';
import { FollowingScreen } from '../screens/FollowingScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { createStylesHook, useTheme } from '../styles/themedStyles';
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

// Keep the default of `detachInactiveScreens`: on iOS, false breaks dragging the plan's stops.
export function TabNavigator(): ReactNode {
  const styles = useStyles();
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
          tabBarBadgeStyle: styles.badge,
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

const useStyles = createStylesHook((colors) => ({
  tabBar: { borderTopWidth: 1, elevation: 0 },
  label: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '600' },
  badge: {
    end: -10,
    fontFamily: 'System',
    fontSize: 11,
    fontWeight: '700',
    color: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
