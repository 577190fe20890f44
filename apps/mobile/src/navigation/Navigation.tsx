import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useColours } from '~/theme/colours';
import { accountScreens } from './accountScreens';
import { catalogueScreens } from './catalogueScreens';
import { navigator } from './navigator';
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
  prefixes: [createURL('/')],
  config: {
    path: Platform.OS === 'web' ? Constants.expoConfig?.experiments?.baseUrl : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_LINKS },
      ...Object.fromEntries(screens.map(([name, { link }]) => [name, link])),
    },
  },
};

const documentTitle = { formatter: () => Constants.expoConfig?.name ?? '' };

const guarded = ({ children }: { children: ReactElement }) => (
  <SignedInOnly>{children}</SignedInOnly>
);

export function Navigation() {
  const { surface } = useColours();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: surface } };
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}>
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
