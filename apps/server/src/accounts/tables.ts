import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    authSubject: string | null;
    name: string;
    phone: string | null;
    email: string | null;
    birthDate: string | null;
    childBirthYears: Generated<number[]>;
    favouriteStoreIds: Generated<string[]>;
    pushOptIn: Generated<boolean>;
    deletionRequestedAt: Date | null;
    createdAt: Date;
  };
  tokenPairs: {
    sessionHash: string;
    refreshHash: string;
    sessionId: string;
    userId: string;
    used: Generated<boolean>;
    issuedAt: Date;
  };
  cartLines: { userId: string; variantId: string; qty: number; addedAt: Date };
  favourites: { userId: string; productId: string; createdAt: Date };
}
