import { BONUS_CAP_PERCENT } from '@kids-store/core';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { Field } from '~/components/Field';
import { Card } from '~/components/ordering/Card';
import { Pill } from '~/components/Pill';
import { SwitchRow } from '~/components/SwitchRow';
import { Text } from '~/components/Text';
import { editDraft } from '~/store/checkout';
import type { CheckoutForm } from './useCheckoutForm';

/** Whole points, however the thousands are spaced; a pasted fraction is dropped. */
const pointsIn = (text: string) => Number(text.replace(/[.,]\d{1,2}$|\D/g, ''));

export function PointsStep({ form, balance }: { form: CheckoutForm; balance: number }) {
  const { t } = useTranslation();
  const { bonusMax, bonusSpent, bonusEarned } = form.totals;
  const cap = { count: bonusMax, percent: BONUS_CAP_PERCENT };
  return (
    <Card icon={Coins} title={t('checkout.balance', { count: balance })}>
      {bonusMax > 0 ? (
        <>
          <SwitchRow
            label={t('checkout.useMost')}
            hint={t(
              bonusMax < balance ? 'checkout.cappedByGoods' : 'checkout.cappedByBalance',
              cap
            )}
            on={bonusSpent === bonusMax}
            onChange={(on) => editDraft({ points: on ? 'most' : 0 })}
          />
          <Field
            label={t('checkout.pointsToSpend')}
            inputMode="numeric"
            placeholder="0"
            value={bonusSpent > 0 ? String(bonusSpent) : ''}
            onChangeText={(text) => editDraft({ points: Math.min(bonusMax, pointsIn(text)) })}
          />
        </>
      ) : (
        <Text size="small" tone="muted">
          {t('checkout.nothingToSpend', cap)}
        </Text>
      )}
      {bonusEarned > 0 ? (
        <Pill kind="yellow" icon={Coins} label={t('cart.earns', { count: bonusEarned })} />
      ) : (
        bonusSpent > 0 && <Pill kind="grey" label={t('checkout.earnsNothing')} />
      )}
    </Card>
  );
}
