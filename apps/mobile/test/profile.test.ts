import { patchMe } from '@kids-store/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, renderApp, server, type } from './support/app';

test("the picker's day is saved as picked, and only edited fields are sent", async () => {
  await renderApp({ as: 'Anna', path: 'account/profile' });
  await press(/^Birth date/);
  const [{ onValueChange }] = DateTimePicker.mock.lastCall;
  await act(async () => onValueChange({}, new Date(1992, 2, 8, 0, 5)));
  if (Platform.OS === 'ios') await press('Done');
  expect(screen.getByText('8 March 1992')).toBeOnTheScreen();
  await type('Phone', '8 (916) 123-45-67');
  await press('Save');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(server.callsTo(patchMe).map(({ body }) => body)).toEqual([
    { birthDate: '1992-03-08', phone: '+79161234567' },
  ]);
});

test('a field that the server refuses is marked, and its text is kept', async () => {
  await renderApp({ as: 'Anna', path: 'account/profile' });
  server.refuseNext(patchMe, 400, { fields: { email: 'Invalid' } });
  await type('E-mail', 'anna@example.com');
  await press('Save');
  expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('anna@example.com')).toBeOnTheScreen();
});
