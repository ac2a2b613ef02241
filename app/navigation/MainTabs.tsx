import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { isUsersTurn } from '@ruisetu/domain/negotiation';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '../components/ui';
import { useActiveNegotiations } from '../hooks/useActiveNegotiations';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useNow } from '../hooks/useNow';
import { useProfile } from '../hooks/useProfile';
import { useSavedQuery } from '../hooks/useSavedQuery';
import type { TabParams } from '../routes';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen';
import { BoardScreen } from '../screens/Board/BoardScreen';
import { MyTradesScreen } from '../screens/Trades/MyTradesScreen';
import { logFailure } from '../services/logFailure';
import { MAX_BADGE_COUNT, queryNotifications, queryUnreadNotifications } from '../services/queries';
import { useSavedDataStore } from '../stores/savedDataStore';
import { colors, textVariants } from '../theme';
import { loadDeferredScreens } from './DeferredScreen';

const TAB_BAR_HEIGHT = 60;
const PRELOAD_DELAY_MS = 500;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(
  label: string,
  icon: 'grid' | 'swap-horizontal' | 'notifications',
  count: number = 0,
): BottomTabNavigationOptions {
  const badge = count < MAX_BADGE_COUNT ? String(count) : `${MAX_BADGE_COUNT - 1}+`;
  return {
    tabBarAccessibilityLabel: count > 0 ? `${badge} ${label}` : label,
    tabBarBadge: count > 0 ? badge : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? colors.primary : colors.text}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="tab"
        color={focused ? 'primary' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    ),
  };
}

function usePreloadedScreens(): void {
  const hasBoard = useSavedDataStore((state) => state.board !== undefined);
  useEffect(() => {
    if (!hasBoard) return undefined;
    const timer = setTimeout(
      () => void loadDeferredScreens().catch(logFailure('Preloading screens')),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [hasBoard]);
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const userId = useProfile().id;
  const turnCount = useActiveNegotiations().filter((negotiation) =>
    isUsersTurn(negotiation, userId, now),
  ).length;
  const unreadCount = useLiveQuery(queryUnreadNotifications(userId)).items?.length;
  // Saves the alerts for offline use even if their tab is never opened.
  useSavedQuery('notifications', queryNotifications(userId));
  usePreloadedScreens();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarBadgeStyle: styles.badge,
      }}
    >
      <Tab.Screen
        name="Board"
        component={BoardScreen}
        options={createTabOptions(t('tabs.board'), 'grid')}
      />
      <Tab.Screen
        name="MyTrades"
        component={MyTradesScreen}
        options={createTabOptions(t('tabs.trades'), 'swap-horizontal', turnCount)}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={createTabOptions(t('tabs.alerts'), 'notifications', unreadCount)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.gold, backgroundColor: colors.card },
  badge: {
    backgroundColor: colors.badge,
    color: colors.onDark,
    fontSize: textVariants.chip.fontSize,
    fontWeight: '600',
  },
});
