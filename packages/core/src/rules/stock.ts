export const STOCK_LEVELS = ['inStock', 'fewLeft', 'none'] as const;
export type StockLevel = (typeof STOCK_LEVELS)[number];

const FEW_LEFT = 3;

export function stockLevelOf(available: number): StockLevel {
  if (available <= 0) return 'none';
  return available <= FEW_LEFT ? 'fewLeft' : 'inStock';
}
