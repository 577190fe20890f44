import type { DeliveryOptions, Store, StoreKind } from '@kids-store/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deliveryOptionsQuery } from '~/api/orders';
import { placesQuery } from '~/api/stores';
import { Button } from '~/components/Button';
import { Loaded } from '~/components/Loaded';
import { nameOf } from '~/components/ordering/LineSummary';
import { Text } from '~/components/Text';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import type { ScreenProps } from '~/navigation/types';
import { useCart } from '~/store/cart';
import { editDraft } from '~/store/checkout';
import { PlaceBrowser, PlacesSkeleton } from './PlaceBrowser';

const MOST_NAMED = 2;

type Short = DeliveryOptions['stores'][number]['short'];

function Shortfall({ short }: { short: Short }) {
  const { t } = useTranslation();
  const goods = useCart((cart) => cart.goods);
  const lines = short.slice(0, MOST_NAMED).map(({ variantId, available: qty }) => {
    const name = nameOf(goods[variantId] ?? { title: '…', size: null });
    return qty > 0 ? t('places.hasOnly', { name, qty }) : t('places.lacks', { name });
  });
  const rest = short.length - lines.length;
  return (
    <Text size="small" tone="accent">
      {[...lines, ...(rest > 0 ? [t('places.andMore', { count: rest })] : [])].join('\n')}
    </Text>
  );
}

/** What each store lacks, from one request. Pick-up points are supplied by the warehouse. */
function useShortfalls(kind: StoreKind) {
  const lines = useCart((cart) => cart.lines);
  const needed = kind === 'store' && lines.length > 0;
  const query = useQuery({ ...deliveryOptionsQuery(lines), enabled: needed, staleTime: 0 });
  const stores = query.data?.stores;
  const shortAt = useMemo(() => new Map(stores?.map((one) => [one.storeId, one.short])), [stores]);
  return { shortAt, waiting: needed && !stores ? query : undefined };
}

export function PlacePickerScreen({ route, navigation }: ScreenProps<'PlacePicker'>) {
  const { t } = useTranslation();
  const { kind, chosen } = route.params;
  const places = useQuery(placesQuery(kind));
  const { shortAt, waiting } = useShortfalls(kind);
  const [selectedId, setSelectedId] = useState(chosen);
  const suits = useCallback((place: Store) => !shortAt.get(place.id)?.length, [shortAt]);
  const toneOf = useCallback((place: Store) => (suits(place) ? 'brand' : 'edge'), [suits]);
  const selected = places.data?.items.find((place) => place.id === selectedId);

  const footer = selected && !waiting && (
    <>
      <Text size="small" weight="semibold" numberOfLines={1} className="text-center">
        {selected.city}, {selected.address}
      </Text>
      <Button
        label={t('places.collectHere')}
        disabled={!suits(selected)}
        onPress={() => {
          editDraft({ method: kind, [kind]: selected.id });
          navigation.popTo('Checkout');
        }}
      />
    </>
  );
  return (
    <Screen header={<TitleBar title={t(`places.choose.${kind}`)} />} footer={footer}>
      <Loaded
        query={waiting ? { ...waiting, data: undefined } : places}
        skeleton={<PlacesSkeleton />}>
        {({ items }) => (
          <PlaceBrowser
            favouritesFirst
            places={items}
            startAt={kind === 'pickupPoint' ? selected : undefined}
            suitableLabel={items.every(suits) ? undefined : t('places.hasAll')}
            onSelect={setSelectedId}
            rowOf={(place) =>
              suits(place)
                ? {}
                : { disabled: true, note: <Shortfall short={shortAt.get(place.id) ?? []} /> }
            }
            {...{ suits, toneOf, selectedId }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
