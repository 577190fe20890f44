import type { Order } from '@kids-store/core';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ordersQuery } from '~/api/orders';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { Loaded } from '~/components/Loaded';
import { StatusPill, useNextDate } from '~/components/ordering/status';
import { Picture } from '~/components/Picture';
import { RowsSkeleton } from '~/components/Skeleton';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useKeptFresh } from '~/hooks/useKeptFresh';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { useFormat } from '~/localization/format';
import { openTab, push } from '~/navigation/navigator';

const MOST_PICTURES = 3;

function OrderRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { money, date } = useFormat();
  const nextDate = useNextDate(order);
  const { id, number, lines } = order;
  const more = lines.length - MOST_PICTURES;
  return (
    <Touchable
      role="link"
      onPress={() => push('Order', { id })}
      className="mx-4 mb-3 gap-3 rounded-group border border-line bg-surface p-4">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="bold">{t('orders.number', { number })}</Text>
          <StatusPill status={order.status} />
        </View>
        <Text size="small" tone="muted">
          {date(order.createdAt, { year: 'numeric' })} ·{' '}
          {t(`checkout.methods.${order.deliveryMethod}`)}
        </Text>
        {nextDate && (
          <Text size="small" weight="semibold">
            {nextDate}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {lines.slice(0, MOST_PICTURES).map(({ variantId, imageKey }) => (
          <Picture
            key={variantId}
            imageKey={imageKey}
            width={48}
            className="rounded-field bg-page"
          />
        ))}
        {more > 0 && (
          <Text size="small" tone="muted">
            +{more}
          </Text>
        )}
        <Text weight="bold" tone="accent" className="grow text-right">
          {money(order.total)}
        </Text>
      </View>
    </Touchable>
  );
}

/** An order placed between two pages pushes another onto the next, where it would repeat. */
const ordersOf = (pages: { items: Order[] }[]) => [
  ...new Map(pages.flatMap((page) => page.items).map((order) => [order.id, order])).values(),
];

export function OrdersScreen() {
  const { t } = useTranslation();
  const orders = useInfiniteQuery(ordersQuery);
  const [pulled, setPulled] = useState(false);
  useKeptFresh(orders, orders.data?.pages.length);
  const refresh = () => {
    setPulled(true);
    void orders.refetch().finally(() => setPulled(false));
  };
  return (
    <Screen header={<TitleBar title={t('orders.title')} />} tab="Account">
      <Loaded query={orders} skeleton={<RowsSkeleton row="h-36" />}>
        {({ pages }) =>
          pages[0]?.total === 0 ? (
            <EmptyState icon={ReceiptText} title={t('orders.empty')} hint={t('orders.emptyHint')}>
              <Button label={t('common.toCatalogue')} onPress={() => openTab('Catalogue')} />
            </EmptyState>
          ) : (
            <FlashList
              data={ordersOf(pages)}
              keyExtractor={(order) => order.id}
              renderItem={({ item }) => <OrderRow order={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshing={pulled}
              onRefresh={refresh}
              onEndReached={() =>
                orders.hasNextPage && orders.fetchNextPage({ cancelRefetch: false })
              }
              ListFooterComponent={orders.isFetchingNextPage ? <RowsSkeleton count={1} /> : null}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
