import type { ReactNode } from 'react';
import { SignInScreen } from '~/screens/signIn/SignInScreen';
import { useSignedIn } from '~/store/session';

/** Shows Sign-in in a personal screen's place until there is a shopper. */
export function SignedInOnly({ children }: { children: ReactNode }) {
  return useSignedIn() ? children : <SignInScreen />;
}
