import type { BonusKind } from '@kids-store/core';
import type { Generated } from 'kysely';

export interface BonusTables {
  bonusAccounts: {
    userId: string;
    cardNumber: string;
    balance: Generated<number>;
    closedAt: Date | null;
    updatedAt: Date;
  };
  bonusTransactions: {
    id: Generated<string>;
    seq: Generated<number>;
    userId: string;
    kind: BonusKind;
    points: number;
    source: 'online' | 'store';
    orderId: string | null;
    storeId: string | null;
    /** What happened, such as `order:ID`. One cause has at most one entry of each kind. */
    cause: string;
    at: Date;
  };
}
