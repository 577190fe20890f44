import type { StockLevel, Store } from '@kids-store/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { productQuery } from '~/api/catalogue';
import { storesQuery, variantStockQuery } from '~/api/stores';
import { Loaded } from '~/components/Loaded';
import { nameOf } from '~/components/ordering/LineSummary';
import { Pill } from '~/components/Pill';
import { Text } from '~/components/Text';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import type { ScreenProps } from '~/navigation/types';
import { PlaceBrowser, PlacesSkeleton } from '../places/PlaceBrowser';

const LOOKS = {
  inStock: { pill: 'good', pin: 'good' },
  fewLeft: { pill: 'caution', pin: 'caution' },
  none: { pill: 'grey', pin: 'edge' },
} as const;

interface Props {
  stores: Store[];
  stock: { storeId: string; level: StockLevel }[];
}

function Levels({ stores, stock }: Props) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const levels = useMemo(() => new Map(stock.map((one) => [one.storeId, one.level])), [stock]);
  const levelAt = useCallback((store: Store) => levels.get(store.id) ?? 'none', [levels]);
  const suits = useCallback((store: Store) => levelAt(store) !== 'none', [levelAt]);
  const toneOf = useCallback((store: Store) => LOOKS[levelAt(store)].pin, [levelAt]);
  return (
    <PlaceBrowser
      places={stores}
      favouritesFirst={false}
      suitableLabel={t('places.onlyInStock')}
      onSelect={setSelectedId}
      rowOf={(store) => {
        const level = levelAt(store);
        return { badge: <Pill kind={LOOKS[level].pill} label={t(`places.levels.${level}`)} /> };
      }}
      {...{ suits, toneOf, selectedId }}
    />
  );
}

export function StoreStockScreen({ route }: ScreenProps<'StoreStock'>) {
  const { t } = useTranslation();
  const { productId, variantId } = route.params;
  const product = useQuery(productQuery(productId)).data;
  const stores = useQuery(storesQuery);
  const stock = useQuery(variantStockQuery(variantId));
  const size = product?.variants.find((variant) => variant.id === variantId)?.size ?? null;
  return (
    <Screen header={<TitleBar title={t('places.stockTitle')} />}>
      {product && (
        <Text size="small" tone="muted" numberOfLines={2} className="px-4 pb-2 text-center">
          {nameOf({ title: product.title, size })}
        </Text>
      )}
      <Loaded query={stock} skeleton={<PlacesSkeleton />}>
        {({ items: levels }) => (
          <Loaded query={stores} skeleton={<PlacesSkeleton />}>
            {({ items }) => <Levels stores={items} stock={levels} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
