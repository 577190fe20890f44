import { listProducts } from '@kids-store/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp, server, type, wait } from './support/app';

// Metro takes the library's source too; its CommonJS build breaks under the worklets plugin.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

/** The shop has 30 products: 12 for girls, of which 5 cost up to 1,500. */
function serveCounts() {
  const asked = [];
  server.on(listProducts, ({ query }) => {
    asked.push(query);
    const girls = query.priceMax ? 5 : 12;
    const gender = [
      { value: 'girl', count: girls },
      { value: 'boy', count: 18 },
    ];
    const price = { min: 100, max: 9000 };
    const facets = { category: [], brand: [], age: [], size: [], gender, price };
    return { items: [], page: 1, total: query.gender ? girls : 30, facets };
  });
  return asked;
}

test('the filter sheet counts as it is edited, applies on its button, and resets', async () => {
  const asked = serveCounts();
  await renderApp({ path: 'products' });
  await press('Filters');
  await press(/^Girl/, 'checkbox');
  await screen.findByText('Show 12 products');
  expect(screen.queryByText('Age')).toBeNull();
  expect(screen.queryByLabelText('Remove filter: Girl')).toBeNull();

  await type('To, ₽', '15x');
  expect(screen.getByText('Enter a sum, such as 1500')).toBeTruthy();
  fireEvent(screen.getByLabelText('Highest price'), 'valueChange', 13);
  await wait();
  expect(screen.getByLabelText('To, ₽').props.value).toBe('1500');
  await press('Show 5 products');
  expect(asked.at(-1)).toMatchObject({ gender: ['girl'], priceMax: 1500 });
  await screen.findByLabelText('Remove filter: Girl');

  await press(/^Filters/);
  await press('Reset');
  expect(screen.getByLabelText('To, ₽').props.value).toBe('');
  await press('Show 30 products');
  expect(screen.queryByLabelText(/Remove filter/)).toBeNull();
});
