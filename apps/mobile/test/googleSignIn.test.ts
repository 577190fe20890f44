import { getShopInfo, signInWithGoogle } from '@kids-store/core';
import { screen } from '@testing-library/react-native';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { navigator } from '~/navigation/navigator';
import { useSession } from '~/store/session';
import { press, renderApp, server } from './support/app';
import { constants } from './support/phone';

// The library's own request runs. Only the browser and the call to Google are replaced.
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'Anna' })),
}));

const REDIRECT = 'test.kidsstore:/oauthredirect';

const asked = () => Object.fromEntries(new URL(openAuthSessionAsync.mock.calls[0][0]).searchParams);

const googleAnswers = (query) =>
  openAuthSessionAsync.mockImplementation(async (url) => {
    const params = new URLSearchParams({ state: new URL(url).searchParams.get('state'), ...query });
    return { type: 'success', url: `${REDIRECT}?${params}` };
  });

async function tapGoogle() {
  await renderApp({ path: 'bonus' });
  await press('Sign in');
  await press(/Google/);
}

beforeEach(() => {
  server.on(getShopInfo, () => ({ timeZone: 'Europe/Moscow', signIn: 'google' }));
  constants.expoConfig.extra.googleClientIds = { ios: 'ios-client', android: 'android-client' };
  googleAnswers({ code: 'the-code' });
});

test("the code is traded under PKCE as this platform's client, and the shopper is back", async () => {
  await tapGoogle();
  expect(await screen.findByText('1,500 points')).toBeOnTheScreen();
  expect(navigator.getCurrentRoute().name).toBe('BonusCard');
  expect(useSession.getState().user.name).toBe('Anna');

  const clientId = `${Platform.OS}-client`;
  const [exchange] = exchangeCodeAsync.mock.calls[0];
  expect(exchange).toMatchObject({ clientId, redirectUri: REDIRECT, code: 'the-code' });
  expect(asked()).toMatchObject({
    client_id: clientId,
    redirect_uri: REDIRECT,
    response_type: 'code',
    scope: 'openid profile email',
    prompt: 'select_account',
    code_challenge: createHash('sha256')
      .update(exchange.extraParams.code_verifier)
      .digest('base64url'),
  });
});

test.each([
  ['closing the browser', () => openAuthSessionAsync.mockResolvedValue({ type: 'cancel' })],
  ['declining', () => googleAnswers({ error: 'access_denied' })],
])('%s is quiet', async (_, arrange) => {
  arrange();
  await tapGoogle();
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: /Google/ })).toBeEnabled();
  expect(server.callsTo(signInWithGoogle)).toEqual([]);
});

test.each([
  ['a refused token', () => server.refuseNext(signInWithGoogle, 401), /did not confirm/],
  ['a reply to another request', () => googleAnswers({ code: 'x', state: 'x' }), /did not confirm/],
  ['an outage', () => server.refuseNext(signInWithGoogle, 503), /not available right now/],
  ['no reply', () => server.refuseNext(signInWithGoogle, 0), /Check the internet/],
  ['a build with no client id', () => (constants.expoConfig.extra = {}), /has not set up/],
])('%s is an inline error', async (_, arrange, message) => {
  arrange();
  await tapGoogle();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(useSession.getState().user).toBeNull();
  expect(screen.queryByText(/This is the demo/)).toBeNull();
});
