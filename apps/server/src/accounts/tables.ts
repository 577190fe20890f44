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
    cartSyncIds: Generated<string[]>;
    deletionRequestedAt: Date | null;
    createdAt: Date;
  };
  pendingErasures: { userId: string; dueAt: Date };
  tokenPairs: {
    sessionHash: string;
    refreshHash: string;
    sessionId: string;
    userId: string;
    seq: Generated<number>;
    used: Generated<boolean>;
    issuedAt: Date;
  };
  cartLines: {
    userId: string;
    variantId: string;
    qty: number;
    seq: Generated<number>;
    addedAt: Date;
  };
  favourites: { userId: string; productId: string; seq: Generated<number>; createdAt: Date };
}
