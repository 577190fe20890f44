import type { Store } from '@kids-store/core';
import haversine from 'haversine-distance';
import type { Point } from '~/services/map/camera';

export interface Listed extends Store {
  favourite: boolean;
  /** Known once the shopper has been located. */
  metres?: number;
  /** Its name and address, folded for the text filter. */
  words: string;
}

const fold = (text: string) => text.toLowerCase().replaceAll('ё', 'е');

// `numeric` puts "Point 2" before "Point 10".
const collator = new Intl.Collator('ru', { numeric: true });

/** Favourites first, then cities alphabetically. */
export const byCity = (places: Store[], favouriteIds: readonly string[]): Listed[] =>
  places
    .map((place) => ({
      ...place,
      favourite: favouriteIds.includes(place.id),
      words: fold(`${place.name} ${place.city} ${place.address}`),
    }))
    .sort(
      (a, b) =>
        Number(b.favourite) - Number(a.favourite) ||
        collator.compare(a.city, b.city) ||
        collator.compare(a.name, b.name)
    );

export const byDistance = (places: Listed[], from: Point, favouritesFirst: boolean) =>
  places
    .map((place) => ({ ...place, metres: haversine(from, place) }))
    .sort(
      (a, b) =>
        (favouritesFirst ? Number(b.favourite) - Number(a.favourite) : 0) || a.metres - b.metres
    );

/** The places whose name or address holds every typed word. */
export function matching(places: Listed[], typed: string): Listed[] {
  const words = fold(typed).split(/[\s,.]+/);
  return places.filter((place) => words.every((word) => place.words.includes(word)));
}

export const citiesOf = (places: Store[]) =>
  [...new Set(places.map((place) => place.city))].sort(collator.compare);

/** The list's rows: a string is the heading of the places after it. */
export const withHeadings = (places: Listed[], headingOf: (place: Listed) => string) =>
  places.flatMap((place, i): (Listed | string)[] => {
    const [heading, before] = [headingOf(place), places[i - 1]];
    return heading && (!before || headingOf(before) !== heading) ? [heading, place] : [place];
  });
