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
  qrKeys: { secret: string; retiredAt: Date | null };
  tills: {
    id: Generated<string>;
    storeId: string;
    name: string;
    tokenHash: string;
    createdAt: Date;
    revokedAt: Date | null;
  };
  tillSales: {
    tillId: string;
    receiptId: string;
    userId: string;
    requestHash: string;
    bonusSpent: number;
    bonusEarned: number;
    /** Just after the sale, so that a retry gets the same reply. */
    balance: number;
    at: Date;
    voidedAt: Date | null;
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
