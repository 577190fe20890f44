import type {
  Address,
  BasisPoints,
  DeliveryMethod,
  Kopecks,
  Order,
  OrderStatus,
  Payment,
  Section,
} from '@kids-store/core';
import type { Generated, JSONColumnType } from 'kysely';

export interface OrderTables {
  orders: {
    id: Generated<string>;
    number: Generated<number>;
    userId: string;
    /** The shopper's id and their key. Erased with the phone and address, as is the hash. */
    idempotencyKey: string | null;
    requestHash: string | null;
    status: OrderStatus;
    deliveryMethod: DeliveryMethod;
    storeId: string | null;
    address: JSONColumnType<Address | null, string | null, string | null>;
    phone: string | null;
    subtotal: Kopecks;
    discount: Kopecks;
    bonusSpent: number;
    bonusEarned: number;
    deliveryFee: Kopecks;
    total: Kopecks;
    paymentOnReceipt: Payment;
    expectedOn: string;
    collectBy: Date | null;
    statusHistory: JSONColumnType<Order['statusHistory']>;
    createdAt: Date;
  };
  orderLines: {
    orderId: string;
    position: number;
    variantId: string;
    productId: string;
    section: Section;
    titleSnapshot: string;
    sizeSnapshot: string | null;
    imageKey: string | null;
    priceSnapshot: Kopecks;
    bonusRate: BasisPoints;
    qty: number;
  };
  /** Kept by a trigger on `orders`. */
  orderTallies: { status: OrderStatus; deliveryMethod: DeliveryMethod; orders: number };
}
