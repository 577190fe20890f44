import type { NavigatorScreenParams, PathConfig } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './accountScreens';
import type { CatalogueParams } from './catalogueScreens';
import type { OrderParams } from './orderScreens';

export type TabName = 'Home' | 'Catalogue' | 'BonusCard' | 'Cart' | 'Account';
export type TabParams = Record<TabName, undefined>;

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & CatalogueParams &
  OrderParams &
  AccountParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export interface ScreenEntry<Name extends keyof StackParams> {
  component: ComponentType<ScreenProps<Name>>;
  /** Its deep link, under `kidsstore://` on a phone and `/app/` on web. */
  link: string | (Pick<PathConfig<object>, 'path'> & { parse?: object; stringify?: object });
  /** A guest is asked to sign in first. */
  signedIn?: boolean;
  options?: NativeStackNavigationOptions;
}

export type ScreenTable<Params> = { [Name in keyof Params & keyof StackParams]: ScreenEntry<Name> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
