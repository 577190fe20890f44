import { PushedSignInScreen } from '~/screens/signIn/SignInScreen';
import { BonusHistoryScreen } from '~/screens/bonus/BonusHistoryScreen';
import type { ScreenTable } from './types';

export type AccountParams = {
  SignIn: undefined;
  BonusHistory: undefined;
};

export const accountScreens: ScreenTable<AccountParams> = {
  SignIn: { component: PushedSignInScreen, link: 'sign-in' },
  BonusHistory: { component: BonusHistoryScreen, link: 'bonus/history', signedIn: true },
};
