import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PendingState } from '../components/ui';
import { ProfileContext } from '../hooks/useProfile';
import type { StackParams } from '../routes';
import { LanguageScreen } from '../screens/Auth/LanguageScreen';
import { type SessionState, useSessionStore } from '../stores/sessionStore';
import { colors } from '../theme';
import { type DeferredName, DeferredScreen } from './DeferredScreen';
import { MainTabs } from './MainTabs';
import { PushBanner } from './PushBanner';

const Stack = createNativeStackNavigator<StackParams>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

/** A screen outside the current group is not registered, so it cannot be reached. */
const SCREEN_GROUPS = {
  firstLaunch: [],
  signedOut: ['SignIn'],
  unregistered: ['Register'],
  unapproved: ['Pending', 'EditFirm'],
  approved: [
    'BoardFilters',
    'LotDetail',
    'LotForm',
    'OfferComposer',
    'Thread',
    'MarketUpdate',
    'SavedMatches',
    'MatchForm',
    'Settings',
    'EditFirm',
  ],
} satisfies Record<string, DeferredName[]>;

const ADMIN_SCREENS: DeferredName[] = [
  'AdminConsole',
  'PendingUsers',
  'SampleQueue',
  'SampleReview',
  'MarketUpdateComposer',
  'UserSearch',
];

function selectScreenGroup({ phase, language, profile }: SessionState): keyof typeof SCREEN_GROUPS {
  if (language === null) return 'firstLaunch';
  if (phase === 'signedOut') return 'signedOut';
  if (profile === null) return 'unregistered';
  return profile.status === 'approved' ? 'approved' : 'unapproved';
}

export function RootNavigator(): ReactElement | null {
  const session = useSessionStore();
  if (session.phase === 'starting') return null;
  if (session.phase === 'loadingProfile') return <PendingState hasError={false} />;

  const group = selectScreenGroup(session);
  const isAdmin = group === 'approved' && session.profile?.isAdmin;
  const deferredNames = [...SCREEN_GROUPS[group], ...(isAdmin ? ADMIN_SCREENS : [])];

  return (
    <ProfileContext value={session.profile}>
      {/* The key discards the previous group's screens and their state. */}
      <NavigationContainer key={group} theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {group === 'firstLaunch' && <Stack.Screen name="Language" component={LanguageScreen} />}
          {group === 'approved' && <Stack.Screen name="Tabs" component={MainTabs} />}
          {deferredNames.map((name) => (
            <Stack.Screen key={name} name={name} component={DeferredScreen} />
          ))}
        </Stack.Navigator>
        {group === 'approved' && session.isAuthConfirmed && <PushBanner />}
      </NavigationContainer>
    </ProfileContext>
  );
}
