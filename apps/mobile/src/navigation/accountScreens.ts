import { DeleteDataScreen } from '~/screens/account/DeleteDataScreen';
import { ProfileScreen } from '~/screens/account/profile/ProfileScreen';
import { BonusHistoryScreen } from '~/screens/bonus/BonusHistoryScreen';
import { PushedSignInScreen } from '~/screens/signIn/SignInScreen';
import type { ScreenTable } from './types';

export type AccountParams = {
  SignIn: undefined;
  BonusHistory: undefined;
  Profile: undefined;
  DeleteData: undefined;
};

export const accountScreens: ScreenTable<AccountParams> = {
  SignIn: { component: PushedSignInScreen, link: 'sign-in' },
  BonusHistory: { component: BonusHistoryScreen, link: 'bonus/history', signedIn: true },
  Profile: { component: ProfileScreen, link: 'account/profile', signedIn: true },
  DeleteData: { component: DeleteDataScreen, link: 'account/delete', signedIn: true },
};
