import { isFinished, type Order } from '@kids-store/core';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '~/components/Loaded';
import { BySection } from '~/components/ordering/BySection';
import { Card } from '~/components/ordering/Card';
import { LineSummary } from '~/components/ordering/LineSummary';
import { StatusPill, useNextDate } from '~/components/ordering/status';
import { Sums } from '~/components/ordering/Sums';
import { Pill } from '~/components/Pill';
import { RowsSkeleton } from '~/components/Skeleton';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { Body } from '~/layouts/Body';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { push } from '~/navigation/navigator';
import type { ScreenProps } from '~/navigation/types';
import { CancelOrder } from './CancelOrder';
import { DeliveryCard } from './DeliveryCard';
import { OrderAgain } from './OrderAgain';
import { Timeline } from './Timeline';
import { useOrder } from './useOrder';

function Points({ order: { status, bonusSpent, bonusEarned } }: { order: Order }) {
  const { t } = useTranslation();
  const count = status === 'cancelled' ? bonusSpent : bonusEarned;
  if (count === 0) return null;
  const ended = status === 'cancelled' ? 'orders.refunded' : 'orders.earned';
  const label = t(isFinished(status) ? ended : 'cart.earns', { count });
  return <Pill kind="yellow" icon={Coins} label={label} />;
}

function Detail({ order }: { order: Order }) {
  const nextDate = useNextDate(order);
  return (
    <Body contentContainerClassName="gap-3 px-4 pb-4 pt-1">
      <Card>
        <View className="gap-2">
          <StatusPill status={order.status} />
          {nextDate && (
            <Text size="title" weight="bold">
              {nextDate}
            </Text>
          )}
        </View>
        <Timeline order={order} />
      </Card>
      <DeliveryCard order={order} />
      <Card>
        <BySection small lines={order.lines}>
          {({ titleSnapshot: title, sizeSnapshot: size, priceSnapshot: price, ...line }) => (
            <Touchable
              key={line.variantId}
              role="link"
              onPress={() => push('Product', { id: line.productId })}>
              <LineSummary line={{ ...line, title, size, price }} />
            </Touchable>
          )}
        </BySection>
        <Sums figures={order} />
        <Points order={order} />
      </Card>
      <CancelOrder order={order} />
      {!isFinished(order.status) && <OrderAgain order={order} main={false} />}
    </Body>
  );
}

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { t } = useTranslation();
  const query = useOrder(route.params.id);
  const { data } = query;
  return (
    <Screen
      header={
        <TitleBar title={data ? t('orders.number', { number: data.number }) : t('orders.one')} />
      }
      footer={data && isFinished(data.status) && <OrderAgain main order={data} />}>
      <Loaded query={query} skeleton={<RowsSkeleton count={3} row="h-48" />}>
        {(order) => <Detail order={order} />}
      </Loaded>
    </Screen>
  );
}
