import { useEffect, useEffectEvent, useRef } from 'react';
import MapView, { Marker, type Region } from 'react-native-maps';
import { boundsOf, pointAt, project, TILE, worldWidth, type Camera, type Size } from './camera';
import { MarkFace, useMarkName } from './MarkFace';
import type { SurfaceProps } from './types';

const FILL = { flex: 1 };
const CENTRE = { x: 0.5, y: 0.5 };
const FLIGHT_MS = 300;

function regionOf(camera: Camera, size: Size): Region {
  const [west, south, east, north] = boundsOf(camera, size);
  const { lat: latitude, lng: longitude } = pointAt(camera);
  return { latitude, longitude, latitudeDelta: north - south, longitudeDelta: east - west };
}

const cameraOf = (region: Region, { width }: Size): Camera => ({
  ...project({ lat: region.latitude, lng: region.longitude }),
  zoom: Math.log2((360 * width) / (TILE * region.longitudeDelta)),
});

/** The platform settles near the region that it is given, not exactly on it. */
const alike = (a: Camera, b: Camera) =>
  Math.abs(a.zoom - b.zoom) < 0.3 && Math.hypot(a.x - b.x, a.y - b.y) * worldWidth(a.zoom) < 12;

/** Apple's map on iOS and Google's on Android. */
export function PlatformMap({ camera, size, marks, position, onMove, onMark }: SurfaceProps) {
  const nameOf = useMarkName();
  const map = useRef<MapView>(null);
  const shown = useRef(camera);
  const touched = useRef(false);

  const follow = useEffectEvent(() => {
    if (alike(shown.current, camera)) return;
    touched.current = false;
    map.current?.animateToRegion(regionOf(camera, size), FLIGHT_MS);
  });
  useEffect(() => follow(), [camera]);

  // Only Google's map says whether a move was the shopper's, so their touch is noted here.
  function settle(region: Region, details?: { isGesture?: boolean }) {
    const settled = (shown.current = cameraOf(region, size));
    if ((touched.current || details?.isGesture) && !alike(settled, camera)) onMove(() => settled);
  }

  return (
    <MapView
      ref={map}
      style={FILL}
      initialRegion={regionOf(camera, size)}
      showsUserLocation={position !== null}
      showsMyLocationButton={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onTouchStart={() => (touched.current = true)}
      onPanDrag={() => (touched.current = true)}
      onRegionChangeComplete={settle}>
      {marks.map((mark) => (
        <Marker
          key={[mark.id, mark.count, mark.tone, mark.selected].join()}
          coordinate={{ latitude: mark.lat, longitude: mark.lng }}
          anchor={CENTRE}
          zIndex={mark.selected ? 1 : 0}
          accessibilityLabel={nameOf(mark)}
          onPress={() => onMark(mark.id)}>
          <MarkFace {...mark} />
        </Marker>
      ))}
    </MapView>
  );
}
