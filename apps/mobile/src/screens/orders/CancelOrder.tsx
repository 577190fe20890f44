import { shopperMayCancel, type Order } from '@kids-store/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatus, isOffline } from '~/api/errors';
import { useCancelOrder } from '~/api/orders';
import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import { Notice } from '~/components/ordering/Notice';

/** The Cancel button while cancelling is allowed, with its question and its failures. */
export function CancelOrder({ order }: { order: Order }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { mutate, error, isPending } = useCancelOrder(order.id);
  const { status, number, bonusSpent } = order;
  if (status === 'cancelled') return null;
  if (hasStatus(error, 409)) return <Notice message={t('orders.tooLate')} />;
  if (!shopperMayCancel(status)) return null;

  const close = () => setAsking(false);
  const cancel = () => {
    close();
    mutate();
  };
  return (
    <>
      {isOffline(error) && <Notice message={t('orders.cancelUnanswered')} />}
      <Button
        kind="outline"
        label={t('orders.cancel')}
        busy={isPending}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('orders.cancelQuestion', { number })}
          message={bonusSpent > 0 ? t('orders.willRefund', { count: bonusSpent }) : undefined}
          onClose={close}>
          <Button label={t('orders.cancelYes')} onPress={cancel} />
          <Button kind="quiet" label={t('orders.cancelNo')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
