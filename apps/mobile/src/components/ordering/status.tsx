import { isFinished, type Order, type OrderStatus } from '@kids-store/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { shopInfoQuery } from '~/api/shop';
import { useFormat } from '~/localization/format';
import { Pill, type PillKind } from '../Pill';

const KINDS: Partial<Record<OrderStatus, PillKind>> = {
  readyForPickup: 'yellow',
  delivered: 'good',
  cancelled: 'grey',
};

export function StatusPill({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Pill kind={KINDS[status]} label={t(`orders.status.${status}`)} />;
}

/** The day that matters next: when an order is expected, or until when it is kept. */
export function useNextDate({ status, collectBy, expectedOn }: Order): string | undefined {
  const { t } = useTranslation();
  const { day, date } = useFormat();
  const timeZone = useQuery(shopInfoQuery).data?.timeZone;
  if (isFinished(status)) return undefined;
  if (!collectBy) return t('orders.expected', { day: day(expectedOn) });
  const moment = date(collectBy, { timeZone, hour: '2-digit', minute: '2-digit' });
  return t('orders.collectBy', { moment });
}
