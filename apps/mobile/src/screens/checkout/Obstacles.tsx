import { useTranslation } from 'react-i18next';
import { nameOf } from '~/components/ordering/LineSummary';
import { Notice } from '~/components/ordering/Notice';
import { push } from '~/navigation/navigator';
import type { CheckoutForm } from './useCheckoutForm';

/** Why the server made no order. A changed price has its own dialog. */
export function Refusal({ form: { outcome, wrong } }: { form: CheckoutForm }) {
  const { t } = useTranslation();
  switch (outcome?.kind) {
    case 'stockShort':
      return <Notice message={t('checkout.stockShort')} />;
    case 'bonusLimit':
      return <Notice message={t('checkout.bonusLimit', { count: outcome.bonusMax })} />;
    case 'alreadyPlaced': {
      const action = { label: t('orders.title'), onPress: () => push('Orders') };
      return <Notice mild message={t('checkout.alreadyPlaced')} action={action} />;
    }
    case 'invalid':
      return <Notice message={t(wrong.length > 0 ? 'checkout.checkFields' : 'checkout.refused')} />;
    default:
      return null;
  }
}

/** What the chosen method or store cannot supply. */
export function Shortage({ form: { short } }: { form: CheckoutForm }) {
  const { t } = useTranslation();
  if (short.length === 0) return null;
  return <Notice message={t('checkout.shortThisWay', { names: short.map(nameOf).join('; ') })} />;
}
