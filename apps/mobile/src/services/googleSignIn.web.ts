import { ResponseType } from 'expo-auth-session';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { promptGoogle } from './googleRequest';
import type { GoogleSignIn } from './types';

// In Google's pop-up, this hands the result to the window that opened it.
maybeCompleteAuthSession();

/** A page can keep no client secret, so it asks for the ID token itself. */
export const googleSignIn: GoogleSignIn = {
  clientId: (shop) => shop.googleWebClientId,
  async askForIdToken(clientId) {
    const grant = await promptGoogle({
      clientId,
      redirectUri: `${location.origin}${Constants.expoConfig?.experiments?.baseUrl ?? ''}/sign-in`,
      responseType: ResponseType.IdToken,
      usePKCE: false,
      extraParams: { nonce: randomUUID() },
    });
    return grant?.params.id_token ?? null;
  },
};
