import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSessionExpired } from '~/store/session';
import { useColours } from '~/theme/colours';
import { accountScreens } from './accountScreens';
import { catalogueScreens } from './catalogueScreens';
import { navigator, push, useNavigatorReady } from './navigator';
import { orderScreens } from './orderScreens';
import { SignedInOnly } from './SignedInOnly';
import { TAB_LINKS, Tabs } from './Tabs';
import type { ScreenEntry, StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

type Name = keyof StackParams;

// Each table is checked against its own screens' parameters; `Object.entries` forgets the pairing.
const screens = Object.entries({ ...catalogueScreens, ...orderScreens, ...accountScreens }) as [
  Name,
  ScreenEntry<Name>,
][];

const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/', { scheme: 'kidsstore' })],
  config: {
    path: Platform.OS === 'web' ? Constants.expoConfig?.experiments?.baseUrl : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_LINKS },
      ...Object.fromEntries(screens.map(([name, { link }]) => [name, link])),
    },
  },
};

/** An expired session leads to Sign-in, unless the screen on top shows it already. */
function useSignInOnExpiry() {
  const expired = useSessionExpired();
  const ready = useNavigatorReady();
  useEffect(() => {
    if (!expired || !ready) return;
    const top = navigator.getCurrentRoute()?.name;
    const personal = screens.some(([name, { signedIn }]) => name === top && signedIn);
    if (top !== 'SignIn' && !personal) push('SignIn');
  }, [expired, ready]);
}

const guarded = ({ children }: { children: ReactElement }) => (
  <SignedInOnly>{children}</SignedInOnly>
);

export function Navigation() {
  const { t } = useTranslation();
  useSignInOnExpiry();
  useEffect(() => () => useNavigatorReady.setState(false), []);
  const { surface } = useColours();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: surface } };
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={theme}
      onReady={() => useNavigatorReady.setState(true)}
      documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screens.map(([name, { component, options, signedIn }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
            layout={signedIn ? guarded : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
