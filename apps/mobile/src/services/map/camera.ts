export interface Point {
  lat: number;
  lng: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The centre in Web Mercator, where the world is a unit square, and the usual zoom level. */
export interface Camera {
  x: number;
  y: number;
  zoom: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

/** The world's width in points at zoom 0. */
export const TILE = 256;
export const STREET_ZOOM = 15;
export const MAX_ZOOM = 19;

const MIN_ZOOM = 1;
const EQUATOR_METRES = 40_075_017;
/** Room around framed places for their pins and labels, and for the buttons. */
const MARGIN = { x: 110, y: 110 };

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));
const radians = (degrees: number) => (degrees * Math.PI) / 180;
const latAt = (y: number) => (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI;
const lngAt = (x: number) => x * 360 - 180;

export const worldWidth = (zoom: number) => TILE * 2 ** zoom;

export const project = ({ lat, lng }: Point) => ({
  x: (lng + 180) / 360,
  y: 0.5 - Math.asinh(Math.tan(radians(clamp(lat, -85, 85)))) / (2 * Math.PI),
});

export const pointAt = ({ x, y }: Pick<Camera, 'x' | 'y'>): Point => ({
  lat: latAt(y),
  lng: lngAt(x),
});

export const zoomed = (camera: Camera, by: number): Camera => ({
  ...camera,
  zoom: clamp(camera.zoom + by, MIN_ZOOM, MAX_ZOOM),
});

export const dragged = ({ x, y, zoom }: Camera, dx: number, dy: number): Camera => ({
  x: clamp(x - dx / worldWidth(zoom), 0, 1),
  y: clamp(y - dy / worldWidth(zoom), 0, 1),
  zoom,
});

/** The closest view that holds all of `points`, of which there is at least one. */
export function framing(points: Point[], size: Size): Camera {
  const span = (axis: 'x' | 'y', room: number) => {
    const values = points.map((point) => project(point)[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const zoom = Math.log2(Math.max(room / 3, room - MARGIN[axis]) / TILE / (max - min));
    return { centre: (min + max) / 2, zoom };
  };
  const [x, y] = [span('x', size.width), span('y', size.height)];
  return { x: x.centre, y: y.centre, zoom: clamp(Math.min(x.zoom, y.zoom), MIN_ZOOM, STREET_ZOOM) };
}

/** What the camera sees, and `beyond` more points on each side. */
export function boundsOf({ x, y, zoom }: Camera, { width, height }: Size, beyond = 0): Bounds {
  const dx = (width / 2 + beyond) / worldWidth(zoom);
  const dy = (height / 2 + beyond) / worldWidth(zoom);
  return [lngAt(x - dx), latAt(y + dy), lngAt(x + dx), latAt(y - dy)];
}

export const within = ({ lat, lng }: Point, [west, south, east, north]: Bounds) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

/** Where a point is drawn, from the top left corner. */
export function onScreen(point: Point, camera: Camera, { width, height }: Size) {
  const { x, y } = project(point);
  const world = worldWidth(camera.zoom);
  return { x: (x - camera.x) * world + width / 2, y: (y - camera.y) * world + height / 2 };
}

/** The longest round distance that fits in `room` points, and its length in points. */
export function scaleOf({ y, zoom }: Camera, room: number) {
  const perPoint = (EQUATOR_METRES * Math.cos(radians(latAt(y)))) / worldWidth(zoom);
  const power = 10 ** Math.floor(Math.log10(perPoint * room));
  const metres = power * ([5, 2].find((step) => step * power <= perPoint * room) ?? 1);
  return { metres, length: metres / perPoint };
}
