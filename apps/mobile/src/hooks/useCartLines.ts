import { toBasisPoints, toKopecks, totalsOf, type Line, type TotalsChoice } from '@kids-store/core';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { cartQuoteQuery } from '~/api/cart';
import { useCart, type Goods } from '~/store/cart';
import { useOnline } from '~/store/connection';
import { useSession } from '~/store/session';

const RECHECK_MS = 60_000;

export type CartLine = Goods & Line;

/** The cart's lines with their goods, re-checked whenever the screen comes into view. */
export function useCartLines() {
  const wanted = useCart((cart) => cart.lines);
  const goods = useCart((cart) => cart.goods);
  const userId = useSession((state) => state.user?.id);
  const focused = useIsFocused();
  const online = useOnline();
  const quote = useQuery({
    ...cartQuoteQuery(wanted, userId),
    enabled: focused && online && wanted.length > 0,
    refetchInterval: RECHECK_MS,
    placeholderData: keepPreviousData,
  });
  const lines = wanted.flatMap((line): CartLine[] => {
    const known = goods[line.variantId];
    return known ? [{ ...known, ...line }] : [];
  });
  /** Lines from another phone that have yet to be quoted. */
  const unquoted = wanted.filter((line) => !goods[line.variantId]);
  return { wanted, lines, unquoted, quote };
}

export const priceMoved = (line: Goods) => line.price !== line.agreedPrice;

export const totalsOfCart = (
  lines: CartLine[],
  choice: TotalsChoice = { balance: 0, bonusWanted: 0 }
) =>
  totalsOf(
    lines.map(({ price, basePrice, bonusRate, qty }) => ({
      price: toKopecks(price),
      basePrice: toKopecks(basePrice),
      bonusRate: toBasisPoints(bonusRate),
      qty,
    })),
    choice
  );
