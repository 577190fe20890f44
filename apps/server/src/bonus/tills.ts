import type { Shop } from '../shop';

export interface Till {
  id: string;
  storeId: string;
}

export const tillOf: (shop: Shop, token: string) => Promise<Till | null> = async () => null;
