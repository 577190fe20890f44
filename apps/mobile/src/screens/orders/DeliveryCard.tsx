import { formatPhone, type Order } from '@kids-store/core';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/ordering/Card';
import { AddressLines, METHOD_ICONS, PlaceLines } from '~/components/ordering/Destination';
import { SumRow } from '~/components/ordering/Sums';

export function DeliveryCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { deliveryMethod, address, store, phone, paymentOnReceipt } = order;
  return (
    <Card icon={METHOD_ICONS[deliveryMethod]} title={t(`orders.methods.${deliveryMethod}`)}>
      {address && <AddressLines address={address} />}
      {store && <PlaceLines place={store} />}
      {phone && <SumRow label={t('orders.phone')} value={formatPhone(phone)} />}
      <SumRow label={t('checkout.payment')} value={t(`checkout.payments.${paymentOnReceipt}`)} />
    </Card>
  );
}
