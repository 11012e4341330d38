import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { useUnseenChangedOrders } from '@/saved/useUnseenChangedOrders';
import type { Theme } from '@/theme/theme';
import { useStyles, useTheme } from '@/theme/ThemeContext';
import { TYPOGRAPHY } from '@/theme/typography';
import { TabStack } from './TabStack';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Browse', icon: 'search' },
  { name: 'Saved', icon: 'bookmark' },
  { name: 'Settings', icon: 'options' },
] as const;

export function TabNavigator() {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasUnseenChanges = useUnseenChangedOrders().length > 0;

  const changeDotOptions: BottomTabNavigationOptions = {
    tabBarBadge: '',
    tabBarBadgeStyle: styles.changeDot,
    tabBarAccessibilityLabel: 'Saved, a saved order changed',
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarLabelStyle: TYPOGRAPHY.metadata,
        // The bar has a fixed height. iOS enlarges a tab on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tab.Screen
          key={name}
          name={`${name}Tab`}
          options={{
            title: name,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={23}
                color={focused ? 'brand' : 'mutedText'}
              />
            ),
            ...(name === 'Saved' && hasUnseenChanges && changeDotOptions),
          }}
        >
          {() => <TabStack tabName={name} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    changeDot: { top: 0, end: 0, minWidth: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent },
  });
