import type { Category, Product, Section, Store, User } from '@kids-store/core';

export const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

const CREATED_AT = '2027-01-01T09:00:00.000Z';

const category = (n: number, section: Section, name: string): Category => ({
  id: uuid(n),
  parentId: null,
  section,
  name,
  imageKey: null,
  productCount: 1,
});

function product(n: number, { id, section }: Category, title: string, price: number): Product {
  const variant = { id: uuid(2000 + n), sku: `SKU-${n}`, size: null, price, oldPrice: null };
  const bonus = { bonusRate: 0.05, bonusPoints: Math.floor(price / 20) };
  return {
    id: uuid(1000 + n),
    section,
    categoryId: id,
    brand: 'Acme',
    title,
    description: `All about ${title}`,
    gender: 'none',
    ageMinMonths: null,
    ageMaxMonths: null,
    imageKeys: [],
    popularity: 0,
    createdAt: CREATED_AT,
    variants: [{ ...variant, ...bonus, maxQty: 10, promotion: null }],
  };
}

const place = (n: number, kind: Store['kind'], name: string, city: string): Store => ({
  id: uuid(3000 + n),
  kind,
  name,
  city,
  address: `Lenina ${n}`,
  lat: 55 + n / 10,
  lng: 37 + n / 10,
  openHours: '10:00–22:00',
});

/** A bear at 1,200, cat food at 800, and enough bricks for a second page. */
export function catalogueFixture() {
  const toys = category(1, 'children', 'Toys');
  const food = category(2, 'pets', 'Pet food');
  return {
    categories: [toys, food],
    products: [
      product(1, toys, 'Teddy bear', 1200),
      product(2, food, 'Cat food', 800),
      ...Array.from({ length: 44 }, (_, i) => product(10 + i, toys, `Brick set ${i + 1}`, 500)),
    ],
    stores: [
      place(1, 'store', 'Central', 'Moscow'),
      place(2, 'store', 'Riverside', 'Tver'),
      place(3, 'pickupPoint', 'Corner point', 'Kazan'),
    ],
  };
}

export const userFixture = (n: number, name: string): User => ({
  id: uuid(4000 + n),
  authSubject: name,
  name,
  phone: null,
  email: null,
  birthDate: null,
  childBirthYears: [],
  favouriteStoreIds: [],
  pushOptIn: true,
  deletionRequestedAt: null,
  createdAt: CREATED_AT,
});
