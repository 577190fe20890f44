import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Loaded } from '~/components/Loaded';
import { Price } from '~/components/Price';
import { DiscountPill } from '~/components/product/DiscountPill';
import { ProductShelf } from '~/components/product/ProductShelf';
import { Bone, Skeleton } from '~/components/Skeleton';
import { Heading } from '~/components/Text';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import type { ScreenProps } from '~/navigation/types';
import { About } from './About';
import { BuyBar } from './BuyBar';
import { Details } from './Details';
import { Gallery } from './Gallery';
import { TopBar } from './TopBar';
import { useProduct } from './useProduct';

const LONG_TITLE = 60;
const PHOTO_SCROLL = 160;

function Bones({ photo }: { photo?: boolean }) {
  return (
    <Skeleton className={photo ? 'gap-3 p-4' : 'gap-3'}>
      {photo && <Bone className="h-72" />}
      <Bone className="h-6 w-1/2" />
      <Bone className="h-12" />
      <Bone className="h-24" />
    </Skeleton>
  );
}

export function ProductScreen({ route }: ScreenProps<'Product'>) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { id } = route.params;
  const { query, variant, choose, card } = useProduct(id);
  const [pastPhoto, setPastPhoto] = useState(false);
  const product = query.data;
  // The row of other products is below the fold, so the rest is drawn first.
  const categoryId = useDeferredValue(product?.categoryId);
  const title = (product ?? card)?.title;
  if (title === undefined) {
    return (
      <Screen header={<TitleBar title={t('catalogue.product')} />}>
        <Loaded query={query} skeleton={<Bones photo />}>
          {() => null}
        </Loaded>
      </Screen>
    );
  }

  const offer = product ? variant : card;
  return (
    <Screen footer={product && variant && <BuyBar product={product} variant={variant} />}>
      <View className="flex-1" style={{ marginTop: top }}>
        <ScrollView
          contentContainerClassName="pb-4"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setPastPhoto(nativeEvent.contentOffset.y > PHOTO_SCROLL)}>
          <Gallery imageKeys={product?.imageKeys ?? [card?.imageKey ?? null]} />
          <View className="-mt-6 gap-4 rounded-t-sheet bg-surface px-4 pb-3 pt-5">
            <View className="gap-2">
              <Heading size={title.length > LONG_TITLE ? 'title' : 'large'}>{title}</Heading>
              {offer && (
                <View className="flex-row items-center gap-2">
                  <Price large price={offer.price} oldPrice={offer.oldPrice} />
                  <View>
                    <DiscountPill price={offer.price} oldPrice={offer.oldPrice} />
                  </View>
                </View>
              )}
            </View>
            {product ? (
              <Details product={product} variant={variant} onChoose={choose} />
            ) : (
              <Bones />
            )}
            {product && <About product={product} variant={variant} />}
          </View>
          {categoryId && (
            <ProductShelf
              title={t('catalogue.moreLikeThis')}
              query={{ category: [categoryId] }}
              except={id}
            />
          )}
        </ScrollView>
        <TopBar productId={id} title={pastPhoto ? title : undefined} />
      </View>
    </Screen>
  );
}
