import { useTranslation } from 'react-i18next';
import { priceMoved, type CartLine } from '~/hooks/useCartLines';
import { useFormat } from '~/localization/format';
import { removeFromCart, setCartQty } from '~/store/cart';
import { useRefused } from '~/store/checkout';
import { Notice } from './Notice';

/** Flags a line that has run short, with a one-tap fix, or whose price has moved. */
export function LineNotices({ line, available }: { line: CartLine; available?: number }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const refused = useRefused(line);
  const { variantId, qty, maxQty } = line;
  const left = Math.min(maxQty, available ?? maxQty);
  const remove = { label: t('cart.remove'), onPress: () => removeFromCart(variantId) };
  const keep = { label: t('cart.keep', { qty: left }), onPress: () => setCartQty(variantId, left) };
  const none = maxQty === 0 ? t('cart.soldOut') : t('cart.noneThisWay');
  const prices = { old: money(line.agreedPrice), new: money(line.price) };
  return (
    <>
      {left === 0 && <Notice message={none} action={remove} />}
      {left > 0 && left < qty && (
        <Notice message={t('cart.onlyLeft', { qty: left })} action={keep} />
      )}
      {left >= qty && refused && <Notice message={t('cart.refused')} action={remove} />}
      {left > 0 && priceMoved(line) && <Notice mild message={t('cart.priceMoved', prices)} />}
    </>
  );
}
