import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  ageBandsOf,
  applyCartEdits,
  DELIVERY_METHODS,
  holdsReservation,
  mayMove,
  mergeCarts,
  normalisePhone,
  ORDER_PATHS,
  text,
} from '../src';

const cart = (quantities) =>
  Object.entries(quantities).map(([variantId, qty]) => ({ variantId, qty }));
const plain = (lines) => Object.fromEntries(lines.map((line) => [line.variantId, line.qty]));

test.each([
  ['8 (916) 123-45-67', '+79161234567'],
  ['916 123 45 67', '+79161234567'],
  ['7\u00a0916\u00a0123\u201145\u201167', '+79161234567'],
  ['\u202a+7\u202f916 123\u201145\u201167\u202c', '+79161234567'],
  ['+7 495 123-45-67', null],
  ['+7 701 123 45 67', null],
  ['+7 916 123-45-6', null],
])('case 24: %s is %s', (typed, stored) => {
  expect(normalisePhone(typed)).toBe(stored);
});

test('case 21: the merge takes the higher quantity, and a later removal sticks', () => {
  const merged = mergeCarts(cart({ A: 3, C: 1 }), cart({ A: 2, B: 1 }));
  expect(plain(merged)).toEqual({ A: 3, B: 1, C: 1 });
  const onServer = [...merged, ...cart({ D: 1 })];
  expect(plain(applyCartEdits(onServer, merged, cart({ B: 1, C: 1 })))).toEqual({
    B: 1,
    C: 1,
    D: 1,
  });
});

test('a quantity lowered offline undoes neither a removal nor a lower one made elsewhere', () => {
  const edited = applyCartEdits(
    cart({ B: 1, C: 9 }),
    cart({ A: 3, B: 3, C: 3 }),
    cart({ A: 2, B: 2, C: 2 })
  );
  expect(plain(edited)).toEqual({ B: 1, C: 2 });
});

test('a phone that edited nothing changes nothing, and a lone phone gets its own cart', () => {
  const anyCart = fc.dictionary(fc.constantFrom(...'ABCDE'), fc.integer({ min: 1, max: 99 }));
  fc.assert(
    fc.property(anyCart, anyCart, (a, b) => {
      expect(plain(applyCartEdits(cart(a), cart(b), cart(b)))).toEqual({ ...a });
      expect(plain(applyCartEdits(cart(a), cart(a), cart(b)))).toEqual({ ...b });
    }),
    { seed: 3 }
  );
});

test('age bands overlap with their ends included', () => {
  expect(ageBandsOf(35, 36)).toEqual(['12-35', '36-71']);
  expect(ageBandsOf(null, 6)).toEqual(['0-5', '6-11']);
  expect(ageBandsOf(143, null)).toEqual(['108-143', '144-']);
  expect(ageBandsOf(null, null)).toEqual([]);
});

test.each(DELIVERY_METHODS)('a %s order skips no state and ends for good', (method) => {
  const { states } = ORDER_PATHS[method];
  for (const [i, from] of states.entries()) {
    expect(states.filter((to) => mayMove(method, from, to))).toEqual(states.slice(i + 1, i + 2));
    expect(mayMove(method, from, 'cancelled')).toBe(from !== 'delivered');
    expect(mayMove(method, 'cancelled', from)).toBe(false);
  }
  expect(holdsReservation(method, states[3])).toBe(method === 'store');
});

test('text is trimmed, keeps emoji and refuses what the database cannot store', () => {
  expect(text(10).parse(' 🧸 ')).toBe('🧸');
  expect(['a\0', '\ud83e', ' '].some((value) => text(10).safeParse(value).success)).toBe(false);
});
