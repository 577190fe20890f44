import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Greeting } from '~/screens/account/Greeting';
import { reportError, startCrashReports } from '~/services/crashReports';
import { press, renderApp } from './support/app';
import { constants } from './support/phone';

jest.mock('~/screens/account/Greeting', () => ({ Greeting: jest.fn(() => null) }));

const configure = () => (constants.expoConfig.extra.hasFirebase = { [Platform.OS]: true });

test('a build without Firebase never touches it', () => {
  startCrashReports();
  reportError(new Error('Broken'));
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test("a report has the error's kind and place, and not its message", () => {
  configure();
  reportError(new TypeError('Cannot dial +79161234567'));
  const [, { message, stack }] = recordError.mock.calls[0];
  expect(message).toBe('TypeError');
  expect(stack).toContain('crashReports.test');
  expect(stack).not.toContain('79161234567');
});

test('a failing Firebase is silent', () => {
  configure();
  const fail = () => {
    throw new Error('No Firebase app');
  };
  getCrashlytics.mockImplementationOnce(fail);
  recordError.mockImplementationOnce(fail);
  expect(startCrashReports).not.toThrow();
  expect(() => reportError(new Error('Broken'))).not.toThrow();
  expect(recordError).toHaveBeenCalledTimes(1);
});

test('a screen that fails to draw is reported, and Retry brings the app back', async () => {
  configure();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  Greeting.mockImplementation(() => {
    throw new RangeError('Broken');
  });
  await renderApp({ path: 'account' });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(recordError.mock.calls.map(([, error]) => error.message)).toEqual(['RangeError']);

  Greeting.mockImplementation(() => null);
  await press('Retry');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  logged.mockRestore();
});
