import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { queryClient } from '~/api/queryClient';
import { EmptyShop } from '~/components/category/EmptyShop';
import { Failure } from '~/components/Loaded';
import { Pager } from '~/components/Pager';
import { ProductShelf } from '~/components/product/ProductShelf';
import { BannerLink } from '~/components/PromotionBanner';
import { SearchButton } from '~/components/SearchButton';
import { Bone, Skeleton } from '~/components/Skeleton';
import { useCategories } from '~/hooks/useCategories';
import { useIsFavourite } from '~/hooks/useFavourite';
import { useKeptFresh } from '~/hooks/useKeptFresh';
import { usePromotions } from '~/hooks/usePromotions';
import { HeroScreen } from '~/layouts/HeroScreen';
import { useColours } from '~/theme/colours';
import { AgeShortcuts } from './AgeShortcuts';
import { HomeCategories } from './HomeCategories';
import { Shortcuts } from './Shortcuts';

const reloadAll = () => queryClient.refetchQueries({ type: 'active' });

function Carousel() {
  const { t } = useTranslation();
  const { data, isPending } = usePromotions();
  if (isPending) {
    return (
      <Skeleton className="px-4 pb-4">
        <Bone className="aspect-[2]" />
      </Skeleton>
    );
  }
  if (!data?.items.length) return null;
  return (
    <Pager label={t('promotions.title')}>
      {data.items.map((promotion) => (
        <BannerLink key={promotion.id} promotion={promotion} />
      ))}
    </Pager>
  );
}

/** Every part mounts at once and loads its own data, so Home needs one round of requests. */
function Shelves() {
  const { t } = useTranslation();
  const categories = useCategories();
  useKeptFresh(categories);
  useIsFavourite();
  const { data: tree, error } = categories;
  if (!tree && error) return <Failure error={error} onRetry={reloadAll} />;
  if (tree?.tops().length === 0) return <EmptyShop onRefresh={reloadAll} />;
  return (
    <View className="gap-3 py-4">
      <Carousel />
      <HomeCategories tree={tree} />
      <ProductShelf title={t('promotions.onSale')} query={{ onSale: true }} />
      <AgeShortcuts />
      <ProductShelf title={t('catalogue.popular')} query={{}} />
    </View>
  );
}

export function HomeScreen() {
  const { white, brand } = useColours();
  const [pulled, setPulled] = useState(false);
  const pull = () => {
    setPulled(true);
    void reloadAll().finally(() => setPulled(false));
  };
  return (
    <HeroScreen
      tab="Home"
      pinned={<SearchButton />}
      hero={<Shortcuts />}
      refreshControl={
        <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={white} colors={[brand]} />
      }>
      <Shelves />
    </HeroScreen>
  );
}
