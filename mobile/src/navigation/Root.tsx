import { FLEET } from '@corporate-car/domain/members';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, getFocusedRouteNameFromRoute, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useLinkingURL } from 'expo-linking';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { showNews } from '../components/Toasts';
import { AccountContext, useAccountView } from '../hooks/useAccount';
import { useTurnOfDay } from '../hooks/useTurnOfDay';
import { useSync } from '../offline/sync';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { pushChannel } from '../services/pushChannel';
import { currentAccount, restoreAccount } from '../store/account';
import type { Account } from '../store/session';
import { useSession } from '../store/store';
import { useTheme, useWide } from '../theme';
import { go, linking, navigator } from './go';
import { guarded } from './Guard';
import type { RouteName } from './routes';
import { STACK_SCREENS, TAB_SCREENS } from './screens';
import { SideMenu } from './SideMenu';
import { TabBar } from './TabBar';
import { usePushes } from './usePushes';

const [Stack, Tab] = [createStackNavigator(), createBottomTabNavigator()];

function Tabs(): ReactNode {
  const wide = useWide();
  return (
    <Tab.Navigator
      screenLayout={guarded}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !wide && <TabBar {...props} />}
    >
      {Object.entries(TAB_SCREENS).map(([name, screen]) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

const screens = (
  <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
    <Stack.Screen name="Tabs" component={Tabs} />
    {Object.entries(STACK_SCREENS).map(([name, screen]) => (
      <Stack.Screen key={name} name={name} component={screen} layout={guarded} />
    ))}
  </Stack.Navigator>
);

/** A part of its own, so that what it fetches draws nothing else again. */
function Sync({ inFleet }: { inFleet: boolean }): ReactNode {
  useSync(inFleet);
  useTurnOfDay();
  return null;
}

function SignedIn({ account }: { account: Account }): ReactNode {
  const [theme, wide] = [useTheme(), useWide()];
  const [trail, setTrail] = useState<string[]>([]);
  const followTrail = (): void =>
    setTrail(
      navigator
        .getRootState()
        ?.routes.map((route) =>
          route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route.name,
        ) ?? [],
    );
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: theme.dark, colors: { ...DefaultTheme.colors, background: theme.page } }),
    [theme],
  );
  usePushes(pushChannel, trail.length > 0);

  return (
    <AccountContext value={useAccountView(account)}>
      <Sync inFleet={FLEET.includes(account.user.role)} />
      <NavigationContainer
        ref={navigator}
        linking={linking}
        onReady={followTrail}
        onStateChange={followTrail}
        theme={navigationTheme}
        documentTitle={{ formatter: (options) => [options?.title, 'Corporate Car'].filter(Boolean).join(' · ') }}
      >
        <View style={{ flex: 1, flexDirection: 'row' }}>
          {wide && <SideMenu trail={trail as RouteName[]} />}
          <View style={{ flex: 1 }}>{screens}</View>
        </View>
      </NavigationContainer>
    </AccountContext>
  );
}

async function start(link: string | null): Promise<void> {
  await restoreAccount();
  if (currentAccount() && /[?&](invite|reset)=/.test(link ?? ''))
    showNews('You are already signed in', 'Sign out in Profile to use this link.', () => go('Profile'));
}

export function Root(): ReactNode {
  const account = useSession((session) => session.account);
  const link = useLinkingURL();
  useEffect(() => void start(link), [link]);
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().page }}>
      {account ? <SignedIn key={account.user.id} account={account} /> : account === null && <WelcomeScreen />}
    </View>
  );
}
