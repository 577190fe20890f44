import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

/** Opens Google's page. Gives null when the shopper closes it or declines. */
export async function promptGoogle(config: AuthRequestConfig) {
  const request = new AuthRequest({
    scopes: ['openid', 'profile', 'email'],
    // A family may share the phone.
    prompt: Prompt.SelectAccount,
    ...config,
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'success') return { params: result.params, verifier: request.codeVerifier };
  if (result.type !== 'error' || result.params.error === 'access_denied') return null;
  throw result.error;
}
