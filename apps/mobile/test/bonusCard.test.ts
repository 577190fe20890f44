import { getBonusCard } from '@kids-store/core';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useKeptCard } from '~/store/bonusCard';
import {
  closeApp,
  openTab,
  phone,
  press,
  renderApp,
  server,
  setAppState,
  wait,
} from './support/app';
import { Refusal } from './support/router';

const code = () => useKeptCard.getState().card?.qr;

async function openCard() {
  await renderApp({ as: 'Anna' });
  await openTab('Bonus card');
  await screen.findByText('1,500 points');
}

test.each([
  ['opening its history', () => press('Bonus history'), () => press('Back')],
  ['switching tab', () => openTab('Home'), () => openTab('Bonus card')],
  ['leaving the app', () => setAppState('background'), () => setAppState('active')],
  ['the app switcher', () => setAppState('inactive'), () => setAppState('active')],
])('case 27: brightness goes from 30%% to full, and back on %s', async (_, leave, comeBack) => {
  await openCard();
  for (let round = 0; round < 2; round++) {
    expect(phone.brightness).toBe(1);
    await leave();
    expect(phone.brightness).toBe(0.3);
    await comeBack();
  }
});

test('Android hands brightness back to the system, and iOS to the level it found', async () => {
  await openCard();
  phone.systemBrightness = 0.5;
  await openTab('Home');
  expect(phone.brightness).toBe(Platform.OS === 'android' ? 0.5 : 0.3);
});

test("a guest's card leaves the brightness alone", async () => {
  await renderApp({ path: 'bonus' });
  await screen.findByText('Every purchase earns points');
  expect(phone.brightness).toBe(0.3);
});

test('the code is new at each launch and return to the app, and steady between', async () => {
  await renderApp({ as: 'Anna' });
  const codes = [code()];
  await setAppState('background');
  await setAppState('active');
  codes.push(code());
  await closeApp();
  await renderApp({ path: 'bonus' });
  codes.push(code());
  expect(new Set(codes.filter(Boolean)).size).toBe(3);

  server.account('Anna').balance = 1234;
  await wait(7000);
  expect(screen.getByText('1,234 points')).toBeOnTheScreen();
  expect(code()).toBe(codes[2]);
});

test('only an open card is polled', async () => {
  await openCard();
  await openTab('Home');
  const calls = server.callsTo(getBonusCard).length;
  await wait(20_000);
  expect(server.callsTo(getBonusCard)).toHaveLength(calls);
});

test('the kept card shows at a cold start while the network hangs', async () => {
  await openCard();
  await closeApp();
  server.on(getBonusCard, () => new Promise(() => {}));
  await renderApp({ path: 'bonus' });
  expect(screen.getByText('1,500 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('QR code of your bonus card')).toBeOnTheScreen();
});

test('an outage keeps the card, dates its balance and shows one toast', async () => {
  await openCard();
  server.on(getBonusCard, () => Promise.reject(new Refusal(503)));
  await wait(3500);
  expect(screen.getByText(/balance as of/)).toBeOnTheScreen();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await wait(15_000);
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
