import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import { nameOf } from '~/components/ordering/LineSummary';
import { SumRow } from '~/components/ordering/Sums';
import { priceMoved, type CartLine } from '~/hooks/useCartLines';
import { useFormat } from '~/localization/format';

interface Props {
  lines: CartLine[];
  oldTotal: number;
  newTotal: number;
  onConfirm: () => void;
  onClose: () => void;
}

export function PriceQuestion({ lines, oldTotal, newTotal, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Dialog title={t('checkout.priceChanged')} message={t('checkout.notYet')} onClose={onClose}>
      <View className="gap-2 pb-2">
        {lines.filter(priceMoved).map((line) => (
          <SumRow
            key={line.variantId}
            label={nameOf(line)}
            value={`${money(line.agreedPrice)} → ${money(line.price)}`}
          />
        ))}
        <SumRow label={t('checkout.oldTotal')} value={money(oldTotal)} />
        <SumRow strong size="body" label={t('checkout.newTotal')} value={money(newTotal)} />
      </View>
      <Button label={t('checkout.orderFor', { sum: money(newTotal) })} onPress={onConfirm} />
      <Button kind="quiet" label={t('checkout.notNow')} onPress={onClose} />
    </Dialog>
  );
}
