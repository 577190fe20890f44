import { toRoubles, type Totals } from '@kids-store/core';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '~/components/ordering/Card';
import { inRoubles, SumRow, Sums } from '~/components/ordering/Sums';
import { Pill } from '~/components/Pill';
import { totalsOfCart, type CartLine } from '~/hooks/useCartLines';
import { useFormat } from '~/localization/format';

function discountsByPromotion(lines: CartLine[]) {
  const titles = new Map(
    lines.flatMap(({ promotion: p }) => (p ? [[p.id, p.title] as const] : []))
  );
  return Array.from(titles, ([id, title]) => {
    const { discount } = totalsOfCart(lines.filter((line) => line.promotion?.id === id));
    return { id, title, discount };
  }).filter(({ discount }) => discount > 0);
}

/** Against the crossed-out prices, so lowered prices count as well as promotions. */
const savingOf = (lines: CartLine[]) =>
  totalsOfCart(lines.map((line) => ({ ...line, basePrice: line.oldPrice ?? line.price }))).discount;

export function CartSums({ lines, totals }: { lines: CartLine[]; totals: Totals }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const saving = savingOf(lines);
  const { bonusEarned } = totals;
  return (
    <Card>
      <Sums figures={{ ...inRoubles(totals), deliveryFee: undefined }}>
        {discountsByPromotion(lines).map(({ id, title, discount }) => (
          <View key={id} className="pl-3">
            <SumRow
              size="caption"
              tone="muted"
              label={title}
              value={`−${money(toRoubles(discount))}`}
            />
          </View>
        ))}
      </Sums>
      {saving + bonusEarned > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {saving > 0 && (
            <Pill kind="good" label={t('cart.saving', { sum: money(toRoubles(saving)) })} />
          )}
          {bonusEarned > 0 && (
            <Pill kind="yellow" icon={Coins} label={t('cart.earns', { count: bonusEarned })} />
          )}
        </View>
      )}
    </Card>
  );
}
