import type { Order } from '@kids-store/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openOrdersQuery } from '~/api/orders';
import { push } from '~/navigation/navigator';
import { useSignedIn } from '~/store/session';
import { Icon } from './Icon';
import { METHOD_ICONS } from './ordering/Destination';
import { useNextDate } from './ordering/status';
import { Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

const POLL_MS = 30_000;

function Banner({ order, others }: { order: Order; others: number }) {
  const { t } = useTranslation();
  const nextDate = useNextDate(order);
  const { id, number, status } = order;
  return (
    <Touchable
      role="link"
      onPress={() => (others > 0 ? push('Orders') : push('Order', { id }))}
      className="mx-3 my-2 flex-row items-center gap-3 rounded-group border border-line bg-surface px-3 py-2 shadow-sm">
      <View className="size-9 items-center justify-center rounded-full bg-brand">
        <Icon icon={METHOD_ICONS[order.deliveryMethod]} colour="white" size={18} />
      </View>
      <View className="flex-1">
        <Text size="small" weight="bold">
          {t('orders.number', { number })} · {t(`orders.status.${status}`)}
        </Text>
        <Text size="caption" tone="muted">
          {nextDate}
        </Text>
      </View>
      <View>{others > 0 && <Pill label={`+${others}`} />}</View>
      <Icon icon={ChevronRight} colour="muted" />
    </Touchable>
  );
}

/** The order under way. One that waits to be collected comes before a newer one. */
export function LiveOrder() {
  const signedIn = useSignedIn();
  const focused = useIsFocused();
  const { data } = useQuery({
    ...openOrdersQuery,
    enabled: signedIn && focused,
    refetchInterval: ({ state }) => (state.data?.total ? POLL_MS : false),
  });
  const order = data?.items.find((one) => one.collectBy) ?? data?.items[0];
  return signedIn && data && order ? <Banner order={order} others={data.total - 1} /> : null;
}
