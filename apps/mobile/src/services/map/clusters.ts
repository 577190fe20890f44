import Supercluster from 'supercluster';
import { MAX_ZOOM, TILE, type Bounds } from './camera';
import type { Mark, Pin } from './types';

/** Wide enough that neighbours' labels seldom touch. */
const RADIUS = 72;

type Group = { city: string; tone: Pin['tone'] };

const BEST_FIRST: Pin['tone'][] = ['brand', 'good', 'caution', 'edge'];

/** Indexes pins once, so that each frame only looks up what is in view. */
export function clustersOf(pins: Pin[]) {
  const index = new Supercluster<{ pin: Pin }, Group>({
    radius: RADIUS,
    extent: TILE,
    maxZoom: MAX_ZOOM,
    map: ({ pin: { city, tone } }) => ({ city, tone }),
    reduce(group, { city, tone }) {
      if (group.city !== city) group.city = '';
      if (BEST_FIRST.indexOf(tone) < BEST_FIRST.indexOf(group.tone)) group.tone = tone;
    },
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    }))
  );

  return {
    /** The selected pin is always drawn, and last, so that no cluster hides it. */
    marksIn(bounds: Bounds, zoom: number, selected?: Pin): Mark[] {
      // The index would round down, and join pins that are twice the radius apart.
      const level = Math.round(zoom);
      const marks = index.getClusters(bounds, level).flatMap(({ properties, geometry }): Mark[] => {
        if ('pin' in properties) {
          return properties.pin.id === selected?.id ? [] : [markOf(properties.pin, false)];
        }
        const [lng = 0, lat = 0] = geometry.coordinates;
        const { cluster_id: id, point_count: count, city: label, tone } = properties;
        return [{ id: String(id), lat, lng, label, tone, count, selected: false }];
      });
      return selected ? [...marks, markOf(selected, true)] : marks;
    },
    pinsOf: (clusterId: string) =>
      index.getLeaves(Number(clusterId), Infinity).map((leaf) => leaf.properties.pin),
    splitsAt: (clusterId: string) => index.getClusterExpansionZoom(Number(clusterId)),
  };
}

const markOf = (pin: Pin, selected: boolean): Mark => ({
  ...pin,
  label: pin.name,
  count: 1,
  selected,
});
