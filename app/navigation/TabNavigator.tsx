import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { FILL_COLORS } from '@/constants/colors';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';
import { useReviewCount } from '@/hooks/useReviewCount';

import type { TabParams } from './routes';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabParams>();

const TABS = [
  { route: 'Search', labelKey: 'search', icon: 'search' },
  { route: 'Capture', labelKey: 'capture', icon: 'camera' },
  { route: 'Review', labelKey: 'review', icon: 'flag' },
  { route: 'Settings', labelKey: 'settings', icon: 'settings' },
] as const;

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

function formatBadge(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const reviewCount = useReviewCount();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary.text,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {TABS.map(({ route, labelKey, icon }) => {
        const title = t(`common.tabs.${labelKey}`);
        const badge = route === 'Review' ? formatBadge(reviewCount) : undefined;
        return (
          <Tab.Screen
            key={route}
            name={`${route}Tab`}
            options={{
              title,
              tabBarBadge: badge,
              tabBarAccessibilityLabel: badge ? `${title}, ${badge}` : title,
              tabBarIcon: ({ focused, color }) => (
                <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
              ),
            }}
          >
            {() => <TabStack initialRouteName={route} />}
          </Tab.Screen>
        );
      })}
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles(() => ({
  label: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '600' },
  badge: {
    // The icon's box is narrower than "99+".
    maxWidth: 40,
    paddingHorizontal: 3,
    end: -8,
    backgroundColor: FILL_COLORS.danger,
    color: FILL_COLORS.text,
    fontSize: 11,
    fontWeight: '600',
  },
}));
