import { applicationId } from 'expo-application';
import { exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { promptGoogle } from './googleRequest';
import type { GoogleSignIn } from './types';

/** Google gives an installed app a code, which the app trades for the ID token under PKCE. */
export const googleSignIn: GoogleSignIn = {
  clientId: () => Constants.expoConfig?.extra?.googleClientIds?.[Platform.OS],
  async askForIdToken(clientId) {
    const client = { clientId, redirectUri: `${applicationId}:/oauthredirect` };
    const grant = await promptGoogle(client);
    if (!grant) return null;
    const { idToken } = await exchangeCodeAsync(
      {
        ...client,
        code: grant.params.code ?? '',
        extraParams: { code_verifier: grant.verifier ?? '' },
      },
      discovery
    );
    if (!idToken) throw new Error('Google sent no ID token');
    return idToken;
  },
};
