import type { ProductCard } from '@kids-store/core';
import { create } from 'zustand';

export interface OpenedCard {
  card?: ProductCard;
  /** The sizes that its list was filtered by. */
  sizes?: string[];
}

/** The card last tapped, from which the Product screen draws itself until the product loads. */
export const useOpenedCard = create<OpenedCard>(() => ({}));
