import type { BonusTransaction } from '@kids-store/core';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bonusHistoryQuery } from '~/api/bonus';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { Icon } from '~/components/Icon';
import { Loaded } from '~/components/Loaded';
import { RowsSkeleton } from '~/components/Skeleton';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { useFormat } from '~/localization/format';
import { openTab, push } from '~/navigation/navigator';

const ROW = 'mx-4 flex-row items-center gap-2 border-b border-line py-3';

function Entry({ entry }: { entry: BonusTransaction }) {
  const { t } = useTranslation();
  const { number, date } = useFormat();
  const { kind, points, orderId, orderNumber, storeName, source, at } = entry;
  const store = source === 'store' ? (storeName ?? t('bonus.history.store')) : null;
  const origin = orderNumber ? t('bonus.history.order', { number: orderNumber }) : store;
  const content = (
    <>
      <View className="flex-1">
        <Text weight="semibold">
          {t(`bonus.history.kinds.${kind === 'earn' && points < 0 ? 'takenBack' : kind}`)}
        </Text>
        {origin !== null && (
          <View className="flex-row items-center">
            <Text size="small" tone={orderId ? 'accent' : 'ink'} className="shrink">
              {origin}
            </Text>
            {orderId !== null && <Icon icon={ChevronRight} colour="accent" size={16} />}
          </View>
        )}
        <Text size="small" tone="muted">
          {date(at, { year: 'numeric', hour: '2-digit', minute: '2-digit' })}
        </Text>
      </View>
      <Text size="title" weight="bold" tone={points > 0 ? 'good' : 'ink'}>
        {`${points < 0 ? '−' : '+'}${number(Math.abs(points))}`}
      </Text>
    </>
  );
  if (!orderId) return <View className={ROW}>{content}</View>;
  return (
    <Touchable role="link" onPress={() => push('Order', { id: orderId })} className={ROW}>
      {content}
    </Touchable>
  );
}

function NoEntries() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Gift} title={t('bonus.history.empty')} hint={t('bonus.history.emptyHint')}>
      <Button label={t('common.toCatalogue')} onPress={() => openTab('Catalogue')} />
    </EmptyState>
  );
}

export function BonusHistoryScreen() {
  const { t } = useTranslation();
  const history = useInfiniteQuery(bonusHistoryQuery);
  const loadMore = () => void history.fetchNextPage({ cancelRefetch: false });
  const more = history.hasNextPage ? (
    <Button
      kind="quiet"
      label={t('bonus.history.more')}
      busy={history.isFetchingNextPage}
      onPress={loadMore}
    />
  ) : null;
  return (
    <Screen header={<TitleBar title={t('bonus.history.title')} />}>
      <Loaded query={history} skeleton={<RowsSkeleton count={7} row="h-16" />}>
        {({ pages }) => {
          // A new entry pushes the last of a page onto the next one.
          const entries = new Map(pages.flatMap(({ items }) => items.map((one) => [one.id, one])));
          if (entries.size === 0) return <NoEntries />;
          return (
            <FlashList
              tabIndex={0}
              data={[...entries.values()]}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <Entry entry={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={history.hasNextPage && !history.isError ? loadMore : undefined}
              ListFooterComponent={more}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
