import type { Store } from '@kids-store/core';
import { useMemo, useState } from 'react';
import { useSettled } from '~/hooks/useSettled';
import { within, type Bounds } from '~/services/map/camera';
import { usePosition } from '~/store/position';
import { useUser } from '~/store/session';
import { byCity, byDistance, citiesOf, matching } from './arrange';

/** How many of the nearest places the map shows around the shopper. */
const NEAREST_FRAMED = 3;

export interface PlaceRules {
  places: Store[];
  /** Whether a place has what the shopper came for. Must keep its identity. */
  suits: (place: Store) => boolean;
  /** Favourites stay on top when sorting by distance too. */
  favouritesFirst: boolean;
  /** The map opens on this place's city. */
  startAt?: Store;
}

export function usePlaceFilters({ places, suits, favouritesFirst, startAt }: PlaceRules) {
  const favouriteIds = useUser()?.favouriteStoreIds;
  const found = usePosition((state) => state.found);
  const position = typeof found === 'object' ? found : null;
  const [typed, setTyped] = useState('');
  const [city, setCity] = useState(position ? undefined : startAt?.city);
  const [suitableOnly, setSuitableOnly] = useState(false);
  const text = useSettled(typed);

  const alphabetical = useMemo(() => byCity(places, favouriteIds ?? []), [places, favouriteIds]);
  const sorted = useMemo(
    () => (position ? byDistance(alphabetical, position, favouritesFirst) : alphabetical),
    [alphabetical, position, favouritesFirst]
  );
  const asked = useMemo(
    () => matching(sorted, text).filter((place) => !city || place.city === city),
    [sorted, text, city]
  );
  const mapped = useMemo(
    () => (suitableOnly ? asked.filter(suits) : asked),
    [asked, suitableOnly, suits]
  );
  const frame = useMemo(
    () =>
      position && !city && !text
        ? [position, ...byDistance(asked, position, false).slice(0, NEAREST_FRAMED)]
        : asked,
    [asked, position, city, text]
  );

  // The part of the map that the shopper moved to narrows the list, until a filter moves the map.
  const [explored, setExplored] = useState<{ frame: unknown; bounds: Bounds }>();
  const bounds = explored?.frame === frame ? explored.bounds : undefined;
  const listed = useMemo(
    () => (bounds ? mapped.filter((place) => within(place, bounds)) : mapped),
    [mapped, bounds]
  );

  return {
    found,
    position,
    cities: useMemo(() => citiesOf(places), [places]),
    typed,
    setTyped,
    city,
    setCity,
    suitableOnly,
    setSuitableOnly,
    mapped,
    frame,
    bounds,
    listed,
    explore: (to: Bounds) => setExplored({ frame, bounds: to }),
    leaveView: () => setExplored(undefined),
    clear() {
      setTyped('');
      setCity(undefined);
      setSuitableOnly(false);
      setExplored(undefined);
    },
  };
}

export type PlaceFilters = ReturnType<typeof usePlaceFilters>;
