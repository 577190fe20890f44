import type { Store } from '@kids-store/core';
import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Bone, Skeleton } from '~/components/Skeleton';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useKeyboardOpen } from '~/hooks/useKeyboardOpen';
import { PlaceMap } from '~/services/map/PlaceMap';
import type { Pin } from '~/services/map/types';
import { withHeadings } from './arrange';
import { FilterBar } from './FilterBar';
import { PlaceList, type Row } from './PlaceList';
import { PlaceRow } from './PlaceRow';
import { usePlaceFilters, type PlaceFilters, type PlaceRules } from './usePlaceFilters';

interface Props extends PlaceRules {
  suitableLabel?: string;
  /** These two must keep their identity. */
  toneOf: (place: Store) => Pin['tone'];
  onSelect: (id: string) => void;
  selectedId?: string;
  rowOf: (place: Store) => Pick<ComponentProps<typeof PlaceRow>, 'badge' | 'note' | 'disabled'>;
}

function InView({ filters: { listed, leaveView } }: { filters: PlaceFilters }) {
  const { t } = useTranslation();
  return (
    <View className="-mt-2 flex-row items-center justify-between px-4">
      <Text size="small" tone="muted" aria-live="polite">
        {t('places.inView', { count: listed.length })}
      </Text>
      <Touchable onPress={leaveView} className="justify-center">
        <Text size="small" tone="accent" weight="semibold">
          {t('places.showAll')}
        </Text>
      </Touchable>
    </View>
  );
}

/** A map and a list of places that follow each other. */
export function PlaceBrowser({
  suitableLabel,
  toneOf,
  onSelect,
  selectedId,
  rowOf,
  ...rules
}: Props) {
  const { t } = useTranslation();
  const filters = usePlaceFilters(rules);
  const { mapped, listed, position, frame, bounds } = filters;
  const keyboardOpen = useKeyboardOpen();
  const pins = useMemo(
    () => mapped.map((place): Pin => ({ ...place, tone: toneOf(place) })),
    [mapped, toneOf]
  );
  const { favouritesFirst } = rules;
  const rows = useMemo(() => {
    if (position && !(favouritesFirst && listed[0]?.favourite)) return listed;
    return withHeadings(listed, (place) => {
      if (place.favourite) return t('places.favourites');
      return position ? t('places.otherStores') : place.city;
    });
  }, [listed, position, favouritesFirst, t]);

  const list = useRef<FlashListRef<Row>>(null);
  const scrollTo = (id: string | undefined, animated: boolean) => {
    const index = rows.findIndex((row) => typeof row !== 'string' && row.id === id);
    if (index > 1) void list.current?.scrollToIndex({ index, animated });
    else list.current?.scrollToOffset({ offset: 0, animated });
  };
  const [tapped, setTapped] = useState<{ id: string }>();
  const onPin = useCallback(
    (id: string) => {
      onSelect(id);
      setTapped({ id });
    },
    [onSelect]
  );
  const follow = useEffectEvent(scrollTo);
  useEffect(() => tapped && follow(tapped.id, true), [tapped]);
  useEffect(() => follow(undefined, false), [frame, bounds]);

  return (
    <>
      <FilterBar filters={filters} suitable={suitableLabel} />
      {/* The keyboard leaves room for the list alone. */}
      <View className={keyboardOpen || frame.length === 0 ? 'hidden' : 'flex-[4] px-4 pb-2'}>
        <PlaceMap
          {...{ pins, frame, selectedId, position }}
          onSelect={onPin}
          onExplore={filters.explore}
        />
      </View>
      <View className="flex-[5]">
        {listed.length > 0 && listed.length < mapped.length && <InView filters={filters} />}
        <PlaceList
          ref={list}
          rows={rows}
          onLoad={() => scrollTo(selectedId, false)}
          onShowAll={filters.clear}>
          {(place) => (
            <PlaceRow
              place={place}
              on={place.id === selectedId}
              onPress={() => {
                Keyboard.dismiss();
                onSelect(place.id);
              }}
              {...rowOf(place)}
            />
          )}
        </PlaceList>
      </View>
    </>
  );
}

export const PlacesSkeleton = () => (
  <Skeleton className="gap-3 px-4">
    <Bone className="h-12" />
    <Bone className="h-8 w-2/3" />
    <Bone className="h-56" />
    <Bone className="h-24" />
    <Bone className="h-24" />
  </Skeleton>
);
