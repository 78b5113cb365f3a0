import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';

import Icon from '../components/Icon';
import {formatCappedCount} from '../format';
import {useGetUnreadCountQuery} from '../queries/notifications';
import ExploreScreen from '../screens/Explore/ExploreScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import NotificationsScreen from '../screens/Notifications/NotificationsScreen';
import ProfileScreen from '../screens/Profile/ProfileScreen';
import VaultScreen from '../screens/Vault/VaultScreen';
import {colors, fonts} from '../theme';
import {renderScreenLayout} from './screenLayout';
import {usePushRouting} from './usePushRouting';

// Keeps the badge current when pushes are switched off or not set up.
const UNREAD_POLL_INTERVAL_MS = 30_000;

const ICONS = {
  Home: {focused: 'home-variant', unfocused: 'home-variant-outline'},
  Explore: {focused: 'compass', unfocused: 'compass-outline'},
  Scan: {focused: 'line-scan', unfocused: 'line-scan'},
  Notifications: {focused: 'bell', unfocused: 'bell-outline'},
  Profile: {focused: 'account', unfocused: 'account-outline'},
};

const Tab = createBottomTabNavigator();

function getTabOptions({route}) {
  return {
    headerShown: false,
    tabBarAccessibilityLabel: route.name,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: styles.badge,
    tabBarIcon: ({focused, color}) => (
      <Icon
        name={ICONS[route.name][focused ? 'focused' : 'unfocused']}
        color={color}
      />
    ),
  };
}

function getBadgeOptions(unreadCount) {
  const badge = formatCappedCount(unreadCount);
  return unreadCount > 0
    ? {
        tabBarBadge: badge,
        tabBarAccessibilityLabel: `Notifications, ${badge} unread`,
      }
    : {};
}

export default function TabNavigator() {
  const {data: unreadCount} = useGetUnreadCountQuery(undefined, {
    pollingInterval: UNREAD_POLL_INTERVAL_MS,
  });
  usePushRouting();

  return (
    <Tab.Navigator
      screenOptions={getTabOptions}
      screenLayout={renderScreenLayout}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Scan" component={VaultScreen} />
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={getBadgeOptions(unreadCount)}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets "Notifications" fit on a 320-point screen.
  label: {
    flexShrink: 0,
    maxWidth: 80,
    marginHorizontal: -5,
    fontFamily: fonts.medium,
    fontSize: 10,
    lineHeight: 13,
    letterSpacing: -0.1,
  },
  badge: {
    backgroundColor: colors.danger,
    fontFamily: fonts.medium,
    fontSize: 11,
  },
});
