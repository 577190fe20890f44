import type { Promotion } from '@kids-store/core';
import { useQuery } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { promotionQuery } from '~/api/promotions';
import { EmptyState } from '~/components/EmptyState';
import { Loaded } from '~/components/Loaded';
import { ProductShelf } from '~/components/product/ProductShelf';
import { PromotionBanner } from '~/components/PromotionBanner';
import { RowsSkeleton } from '~/components/Skeleton';
import { Heading, Text } from '~/components/Text';
import { useKeptFresh } from '~/hooks/useKeptFresh';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import type { ScreenProps } from '~/navigation/types';
import { FilteredGrid } from '../productList/FilteredGrid';
import { useProductList } from '../productList/useProductList';
import { RunningPromotions } from './RunningPromotions';

function Ended({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="gap-3 pb-4">
      <EmptyState
        icon={CalendarX}
        title={t('promotions.ended')}
        hint={t('promotions.endedHint', { title })}
      />
      <RunningPromotions heading={<Heading className="px-4">{t('promotions.running')}</Heading>} />
      <ProductShelf title={t('promotions.onSale')} query={{ onSale: true }} />
    </ScrollView>
  );
}

const Intro = ({ promotion }: { promotion: Promotion }) => (
  <View className="gap-3 px-4 pb-2 pt-1">
    <PromotionBanner promotion={promotion} />
    {promotion.terms !== '' && (
      <Text size="small" tone="muted">
        {promotion.terms}
      </Text>
    )}
  </View>
);

export function PromotionScreen({ route }: ScreenProps<'Promotion'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useQuery(promotionQuery(id));
  useKeptFresh(query);
  const list = useProductList(route.key, { ...route.params, promotion: [id] });
  return (
    <Screen tab="Home" header={<TitleBar title={t('promotions.promotion')} />}>
      <Loaded query={query} skeleton={<RowsSkeleton count={3} row="aspect-[2]" />}>
        {(promotion) =>
          promotion.state === 'ended' ? (
            <Ended title={promotion.title} />
          ) : (
            <FilteredGrid list={list} intro={<Intro promotion={promotion} />} />
          )
        }
      </Loaded>
    </Screen>
  );
}
