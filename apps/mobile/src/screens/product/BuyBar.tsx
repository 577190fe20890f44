import { toKopecks, toRoubles, type Product, type ProductVariant } from '@kids-store/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stepper } from '~/components/Stepper';
import { Button } from '~/components/Button';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useFormat } from '~/localization/format';
import { openTab } from '~/navigation/navigator';
import { knock } from '~/services/haptics';
import { setCartQty, useCartQty } from '~/store/cart';
import { usePricesInDoubt } from '~/store/priceRenewal';

/** Before adding, the stepper chooses how many to add; after, it edits the cart. */
export function BuyBar({ product, variant }: { product: Product; variant: ProductVariant }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const inDoubt = usePricesInDoubt();
  const inCart = useCartQty(variant.id);
  const [wanted, setWanted] = useState(1);
  const { maxQty, price, size } = variant;
  const added = inCart > 0;
  if (!added && maxQty === 0) {
    return <Button disabled label={t('catalogue.soldOut')} onPress={knock} />;
  }

  const qty = added ? inCart : Math.min(wanted, maxQty);
  const { id: productId, title, section, imageKeys } = product;
  const seen = { productId, title, section, size, price, imageKey: imageKeys[0] ?? null };
  const put = (to: number) => setCartQty(variant.id, to, seen);
  const add = () => {
    knock();
    put(qty);
    setWanted(1);
  };
  const sum = inDoubt ? '…' : money(toRoubles(toKopecks(price) * qty));
  return (
    <View className="flex-row items-center gap-3">
      <Stepper qty={qty} min={added ? 0 : 1} max={maxQty} onChange={added ? put : setWanted} />
      <Touchable
        onPress={added ? () => openTab('Cart') : add}
        className={`flex-1 items-center justify-center rounded-field px-2 py-1.5 ${added ? 'bg-navy' : 'bg-brand'}`}>
        <Text tone="white" weight="bold" className="text-center">
          {t(added ? 'catalogue.goToCart' : 'catalogue.addToCart')}
        </Text>
        <Text size="caption" tone="white" aria-live="polite" className="text-center">
          {added ? t('catalogue.inCart', { sum }) : sum}
        </Text>
      </Touchable>
    </View>
  );
}
