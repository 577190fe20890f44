import { ORDER_PATHS, type Order } from '@kids-store/core';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useFormat } from '~/localization/format';

/** The states an order has been through, with their times, and those still ahead of it. */
export function Timeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const times = new Map(order.statusHistory.map(({ status, at }) => [status, at]));
  const states =
    order.status === 'cancelled' ? [...times.keys()] : ORDER_PATHS[order.deliveryMethod].states;
  return (
    <View role="list" aria-label={t('orders.timeline')}>
      {states.map((status, i) => {
        const at = times.get(status);
        const next = states[i + 1];
        const reached = status === 'cancelled' ? 'bg-navy' : 'bg-brand';
        return (
          <View key={status} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <View
                className={`size-6 items-center justify-center rounded-full ${at ? reached : 'border-[3px] border-line'}`}>
                {at && <Icon icon={status === 'cancelled' ? X : Check} colour="white" size={14} />}
              </View>
              {next && (
                <View className={`w-0.5 grow ${times.has(next) ? 'bg-brand' : 'bg-line'}`} />
              )}
            </View>
            <View className={`flex-1 ${next ? 'pb-3' : ''}`}>
              <Text
                tone={at ? 'ink' : 'muted'}
                weight={status === order.status ? 'bold' : 'regular'}>
                {t(`orders.status.${status}`)}
              </Text>
              {at && (
                <Text size="caption" tone="muted">
                  {dateTime(at)}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
