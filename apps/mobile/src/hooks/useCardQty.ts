import { MAX_LINE_QTY, type ProductCard } from '@kids-store/core';
import { useQuery } from '@tanstack/react-query';
import { productQuery } from '~/api/catalogue';
import { queryClient } from '~/api/queryClient';
import { i18n } from '~/localization/i18n';
import { setCartQty, useCart } from '~/store/cart';
import { showToast } from '~/store/toast';

/** Changes the cart at once. A card does not know the stock, so the cap follows with the product. */
export async function setCardQty(card: ProductCard, qty: number): Promise<void> {
  const { id: productId, variantId, title, imageKey, price } = card;
  if (!variantId) return;
  const seen = { productId, title, imageKey, price, size: null };
  setCartQty(variantId, qty, seen);
  if (qty === 0) return;

  // With no reply the line stays, and the Cart checks it again.
  const product = await queryClient.fetchQuery(productQuery(productId)).catch(() => undefined);
  if (!product) return;
  const { maxQty = 0, size = null } = product.variants.find(({ id }) => id === variantId) ?? {};
  const wanted = useCart.getState().lines.find((line) => line.variantId === variantId)?.qty;
  if (!wanted) return;
  setCartQty(variantId, Math.min(wanted, maxQty), { ...seen, size, section: product.section });
  if (wanted <= maxQty) return;
  showToast(maxQty ? i18n.t('catalogue.onlyLeft', { qty: maxQty }) : i18n.t('catalogue.soldOut'));
}

/** The cap that `setCardQty` has learnt. */
export function useCardMaxQty({ id, variantId }: ProductCard): number {
  const { data } = useQuery({ ...productQuery(id), enabled: false });
  return data?.variants.find((variant) => variant.id === variantId)?.maxQty ?? MAX_LINE_QTY;
}
