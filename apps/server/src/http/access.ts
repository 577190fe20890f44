import type { Access } from '@kids-store/core';
import { shopperOf } from '../accounts/sessions';
import { tillOf, type Till } from '../bonus/tills';
import { unauthorised } from '../errors';
import type { Shop } from '../shop';
import { hashToken } from '../tokens';

/** Who is calling, for each kind of access. */
export interface Callers {
  public: object;
  optional: { userId: string | null };
  shopper: { userId: string };
  admin: object;
  till: { till: Till };
}

type Guard<A extends Access> = (shop: Shop, token: string) => Promise<Callers[A] | null>;

const shopper = async (shop: Shop, token: string) => {
  const userId = await shopperOf(shop, token);
  return userId ? { userId } : null;
};

const guards: { [A in Exclude<Access, 'public'>]: Guard<A> } = {
  optional: shopper,
  shopper,
  admin: async ({ settings }, token) => (hashToken(token) === settings.adminTokenHash ? {} : null),
  till: async (shop, token) => {
    const till = await tillOf(shop, token);
    return till && { till };
  },
};

export async function identify(
  shop: Shop,
  access: Exclude<Access, 'public'>,
  authorization: string | undefined
): Promise<Callers[Access]> {
  if (access === 'optional' && !authorization) return { userId: null };
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  const caller = token && (await guards[access](shop, token));
  if (!caller) throw unauthorised();
  return caller;
}
