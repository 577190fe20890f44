import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineNotices } from '~/components/ordering/LineNotices';
import { lineTotal, nameOf } from '~/components/ordering/LineSummary';
import { Picture } from '~/components/Picture';
import { Pill } from '~/components/Pill';
import { Price } from '~/components/Price';
import { RoundButton } from '~/components/RoundButton';
import { Stepper } from '~/components/Stepper';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { priceMoved, type CartLine } from '~/hooks/useCartLines';
import { useFormat } from '~/localization/format';
import { push } from '~/navigation/navigator';
import { removeFromCart, setCartQty } from '~/store/cart';
import { useRefused } from '~/store/checkout';

/** The line's fields are its props, so a tap on one stepper redraws one row. */
export const CartRow = memo(function CartRow(line: CartLine) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { variantId, qty, maxQty, oldPrice, promotion } = line;
  const refused = useRefused(line);
  const details = [
    line.size && t('cart.size', { size: line.size }),
    qty > 1 && t('cart.each', { price: money(line.price) }),
  ].filter(Boolean);
  return (
    <View
      role="group"
      aria-label={nameOf(line)}
      className={`overflow-hidden rounded-group border bg-surface ${qty > maxQty ? 'border-accent' : 'border-line'}`}>
      <View className="flex-row items-start">
        <Touchable
          role="link"
          onPress={() => push('Product', { id: line.productId })}
          className="flex-1 flex-row gap-3">
          <Picture imageKey={line.imageKey} width={88} className="rounded-br-group bg-page" />
          <View className="flex-1 gap-1 pt-2.5">
            <Text size="small" weight="semibold" numberOfLines={3}>
              {line.title}
            </Text>
            {details.length > 0 && (
              <Text size="caption" tone="muted">
                {details.join(' · ')}
              </Text>
            )}
            {promotion && <Pill label={promotion.title} />}
          </View>
        </Touchable>
        <RoundButton
          small
          kind="plain"
          icon={Trash}
          label={t('cart.removeLine', { name: nameOf(line) })}
          onPress={() => removeFromCart(variantId)}
        />
      </View>
      <View className="flex-row items-center justify-between gap-2 py-1 pl-3 pr-1">
        <Price price={lineTotal(line)} oldPrice={oldPrice && lineTotal({ price: oldPrice, qty })} />
        <Stepper small qty={qty} max={maxQty} onChange={(to) => setCartQty(variantId, to)} />
      </View>
      {(qty > maxQty || priceMoved(line) || refused) && (
        <View className="gap-2 px-2 pb-2">
          <LineNotices line={line} />
        </View>
      )}
    </View>
  );
});
