import { percentOff } from '@kids-store/core';
import { Pill } from '~/components/Pill';
import { usePricesInDoubt } from '~/store/priceRenewal';

export function DiscountPill({ price, oldPrice }: { price: number; oldPrice: number | null }) {
  if (usePricesInDoubt() || oldPrice === null) return null;
  return <Pill kind="brand" label={`−${percentOff(price, oldPrice)}%`} />;
}
