import type { Order, OrderLine } from '@kids-store/core';
import { useMutation } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { quoteLines } from '~/api/cart';
import { isOffline } from '~/api/errors';
import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import { nameOf } from '~/components/ordering/LineSummary';
import { Text } from '~/components/Text';
import { useFormat } from '~/localization/format';
import { openTab } from '~/navigation/navigator';
import { setCartQty, useCart } from '~/store/cart';
import { showToast } from '~/store/toast';

interface Refilled {
  was: OrderLine;
  qty: number;
  price: number;
}

const changed = ({ was, qty, price }: Refilled) => qty < was.qty || price !== was.priceSnapshot;

/** Puts as much of each line in the cart as there is. What the cart already holds is not doubled. */
async function refill({ lines }: Order): Promise<Refilled[]> {
  const quote = await quoteLines(lines.map(({ variantId, qty }) => ({ variantId, qty })));
  return lines.map((was) => {
    const now = quote.lines.find((line) => line.variantId === was.variantId);
    if (!now?.maxQty) return { was, qty: 0, price: was.priceSnapshot };
    const qty = Math.min(was.qty, now.maxQty);
    const held = useCart.getState().lines.find((line) => line.variantId === was.variantId);
    setCartQty(was.variantId, Math.max(qty, held?.qty ?? 0), now);
    return { was, qty, price: now.price };
  });
}

function Change({ was, qty, price }: Refilled) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const notes = [
    qty === 0 && t('cart.soldOut'),
    qty > 0 && qty < was.qty && t('orders.addedOnly', { qty, wanted: was.qty }),
    price !== was.priceSnapshot &&
      t('cart.priceMoved', { old: money(was.priceSnapshot), new: money(price) }),
  ];
  return (
    <View className="pb-1">
      <Text size="small" weight="semibold">
        {nameOf({ title: was.titleSnapshot, size: was.sizeSnapshot })}
      </Text>
      <Text size="small" tone={qty < was.qty ? 'accent' : 'muted'}>
        {notes.filter(Boolean).join('. ')}
      </Text>
    </View>
  );
}

export function OrderAgain({ order, main }: { order: Order; main: boolean }) {
  const { t } = useTranslation();
  const { mutate, data, reset, isPending } = useMutation({
    mutationFn: () => refill(order),
    onSuccess: (lines) => !lines.some(changed) && openTab('Cart'),
    onError: (error) => isOffline(error) && showToast(t('common.noConnection')),
  });
  const anyAdded = data?.some((line) => line.qty > 0);
  const toCart = () => {
    reset();
    openTab('Cart');
  };
  return (
    <>
      <Button
        kind={main ? 'main' : 'soft'}
        icon={RotateCcw}
        label={t('orders.again')}
        busy={isPending}
        onPress={() => mutate()}
      />
      {data?.some(changed) && (
        <Dialog
          title={t(anyAdded ? 'orders.addedWithChanges' : 'orders.noneAdded')}
          onClose={reset}>
          {data.filter(changed).map((line) => (
            <Change key={line.was.variantId} {...line} />
          ))}
          {anyAdded && <Button label={t('orders.toCart')} onPress={toCart} />}
          <Button kind="quiet" label={t('common.close')} onPress={reset} />
        </Dialog>
      )}
    </>
  );
}
