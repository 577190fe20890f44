import * as z from 'zod';
import { productCard } from './catalogue';
import { day, id, instant, listOf, pageOf, pageQuery, phone, text } from './fields';
import { defineRoute } from './route';

export const MAX_NAME_LENGTH = 60;

export const user = z.object({
  id,
  authSubject: z.string().nullable().describe('Null once the data is deleted'),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  birthDate: day.nullable(),
  childBirthYears: z.array(z.int()),
  favouriteStoreIds: z.array(id),
  pushOptIn: z.boolean(),
  deletionRequestedAt: instant.nullable(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

const clearable = <T>(list: z.ZodType<T[], T[]>) => list.nullable().transform((all) => all ?? []);

export const profileChanges = z
  .object({
    name: text(MAX_NAME_LENGTH),
    phone: phone.nullable(),
    email: text(254)
      .pipe(z.email({ pattern: z.regexes.unicodeEmail }))
      .nullable(),
    birthDate: day.refine((date) => date >= '1900-01-01', 'Must be 1900 or later').nullable(),
    childBirthYears: clearable(z.array(z.int().min(1970).max(2200)).max(20)),
    favouriteStoreIds: clearable(z.array(id).max(100)),
    pushOptIn: z
      .boolean()
      .nullable()
      .transform((on) => on ?? false),
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChanges>;

/** `profileChanges` with the rules that need today's date (`YYYY-MM-DD`). A child may be due. */
export const profileChangesOn = (today: string) =>
  profileChanges
    .refine(({ birthDate }) => !birthDate || birthDate <= today, {
      path: ['birthDate'],
      message: 'Must not be in the future',
    })
    .refine(
      ({ childBirthYears = [] }) => childBirthYears.every((year) => year <= parseInt(today) + 1),
      { path: ['childBirthYears'], message: 'Must not be later than next year' }
    );

export const session = z.object({ sessionToken: z.string(), refreshToken: z.string(), user });
export type Session = z.infer<typeof session>;

const auth = { method: 'POST', access: 'public', tag: 'Sign-in' } as const;
const own = { access: 'shopper', tag: 'Shopper' } as const;
const refreshBody = z.object({ refreshToken: text(500) });
const productParams = z.object({ productId: id });

export const signInWithGoogle = defineRoute({
  ...auth,
  path: '/auth/google',
  summary: 'Trade a Google ID token for a session. A refused token is 401',
  body: z.object({ idToken: text(8192) }),
  reply: session,
});

export const refreshSession = defineRoute({
  ...auth,
  path: '/auth/refresh',
  summary: 'Trade a refresh token for a new pair. Safe to repeat when the reply was lost',
  body: refreshBody,
  reply: session,
});

export const endSession = defineRoute({
  ...auth,
  path: '/auth/sign-out',
  summary: 'Revoke a session and its refresh token',
  body: refreshBody,
});

export const getMe = defineRoute({
  ...own,
  method: 'GET',
  path: '/me',
  summary: 'The profile',
  reply: user,
});

export const patchMe = defineRoute({
  ...own,
  method: 'PATCH',
  path: '/me',
  summary: 'Change the fields sent',
  body: profileChanges,
  reply: user,
});

export const previewDeletion = defineRoute({
  ...own,
  method: 'GET',
  path: '/me/deletion',
  summary: 'What deleting the data would forfeit, cancel and leave under way',
  reply: z.object({
    pointsLost: z.int(),
    cancelledOrderNumbers: z.array(z.string()),
    continuingOrderNumbers: z.array(z.string()),
  }),
});

export const deleteMe = defineRoute({
  ...own,
  method: 'POST',
  path: '/me/delete',
  summary: "Delete the shopper's data and end every session",
  reply: user,
});

export const listFavourites = defineRoute({
  ...own,
  method: 'GET',
  path: '/favourites',
  summary: 'Saved products, newest first',
  priced: true,
  query: pageQuery,
  reply: pageOf(productCard),
});

export const listFavouriteIds = defineRoute({
  ...own,
  method: 'GET',
  path: '/favourites/ids',
  summary: 'The ids of all saved products',
  reply: listOf(id),
});

export const addFavourite = defineRoute({
  ...own,
  method: 'PUT',
  path: '/favourites/:productId',
  summary: 'Save a product',
  params: productParams,
});

export const removeFavourite = defineRoute({
  ...own,
  method: 'DELETE',
  path: '/favourites/:productId',
  summary: 'Forget a product',
  params: productParams,
});
