import type { StoreKind } from '@kids-store/core';
import type { Generated, GeneratedAlways } from 'kysely';

/** The central warehouse's row in `stores`. Shoppers never see it as a place. */
export const WAREHOUSE_ID = '00000000-0000-4000-8000-000000000000';

export interface StockTables {
  stores: {
    id: Generated<string>;
    kind: StoreKind | 'warehouse';
    name: string;
    city: string;
    address: string;
    lat: number;
    lng: number;
    openHours: string;
    active: Generated<boolean>;
  };
  stockLevels: {
    variantId: string;
    storeId: string;
    qty: number;
    reserved: Generated<number>;
    available: GeneratedAlways<number>;
    updatedAt: Date;
  };
}
