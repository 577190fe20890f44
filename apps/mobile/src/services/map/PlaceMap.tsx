import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '~/components/RoundButton';
import {
  boundsOf,
  framing,
  MAX_ZOOM,
  project,
  STREET_ZOOM,
  within,
  zoomed,
  type Bounds,
  type Camera,
  type Point,
  type Size,
} from './camera';
import { clustersOf } from './clusters';
import { Surface } from './Surface';
import type { Pin, SurfaceProps } from './types';

const SETTLE_MS = 200;
/** A pin whose centre is this far outside still shows in part. */
const OVERHANG = 24;

interface Props {
  pins: Pin[];
  /** The map moves to show these whenever they change. */
  frame: Point[];
  selectedId?: string;
  position: Point | null;
  /** Must keep its identity, or every pin is drawn again. */
  onSelect: (id: string) => void;
  /** What is in view once the shopper has moved the map. */
  onExplore: (bounds: Bounds) => void;
}

function SizedMap({ pins, frame, selectedId, position, size, ...on }: Props & { size: Size }) {
  const { t } = useTranslation();
  const { onSelect, onExplore } = on;
  const clusters = useMemo(() => clustersOf(pins), [pins]);
  const selected = useMemo(() => pins.find((pin) => pin.id === selectedId), [pins, selectedId]);
  const [view, setView] = useState(() => ({ camera: framing(frame, size), byHand: false }));
  const { camera } = view;

  /** A place chosen in the list is brought into view, close enough to stand apart. */
  function cameraFor(pin: Pin): Camera {
    const alone = clusters
      .marksIn(boundsOf(camera, size), camera.zoom)
      .some((m) => m.id === pin.id);
    if (alone && within(pin, boundsOf(camera, size, -OVERHANG))) return camera;
    return { ...project(pin), zoom: Math.max(camera.zoom, STREET_ZOOM - 1) };
  }
  const [followed, setFollowed] = useState({ frame, selectedId });
  if (followed.frame !== frame || followed.selectedId !== selectedId) {
    setFollowed({ frame, selectedId });
    if (followed.frame !== frame) setView({ camera: framing(frame, size), byHand: false });
    else if (selected) setView({ camera: cameraFor(selected), byHand: false });
  }

  const report = useEffectEvent(() => onExplore(boundsOf(camera, size)));
  useEffect(() => {
    if (!view.byHand) return;
    const timer = setTimeout(() => report(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [view]);

  const onMove = useCallback<SurfaceProps['onMove']>(
    (change) => setView((now) => ({ camera: change(now.camera), byHand: true })),
    []
  );
  const onMark = useCallback(
    (id: string) => {
      if (pins.some((pin) => pin.id === id)) return onSelect(id);
      const inside = framing(clusters.pinsOf(id), size);
      const zoom = Math.min(MAX_ZOOM, Math.max(inside.zoom, clusters.splitsAt(id)));
      onMove(() => ({ ...inside, zoom }));
    },
    [pins, clusters, size, onSelect, onMove]
  );
  const marks = clusters.marksIn(boundsOf(camera, size, OVERHANG), camera.zoom, selected);
  const zoomBy = (step: number) => () => onMove((now) => zoomed(now, step));
  return (
    <>
      <Surface {...{ camera, size, marks, position, onMove, onMark }} />
      <View className="absolute right-1 top-1">
        <RoundButton
          small
          kind="raised"
          icon={Plus}
          label={t('places.zoomIn')}
          onPress={zoomBy(1)}
        />
        <RoundButton
          small
          kind="raised"
          icon={Minus}
          label={t('places.zoomOut')}
          onPress={zoomBy(-1)}
        />
      </View>
    </>
  );
}

/** Clustered pins that fill the parent, on the platform's map where there is one. */
export function PlaceMap(props: Props) {
  const { t } = useTranslation();
  const [size, setSize] = useState<Size>();
  return (
    <View
      role="group"
      aria-label={t('places.map')}
      className="flex-1 overflow-hidden rounded-group bg-page"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width * layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}>
      {size && props.frame.length > 0 && <SizedMap {...props} size={size} />}
    </View>
  );
}
