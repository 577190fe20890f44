import type { Camera, Point, Size } from './camera';

export interface Pin extends Point {
  id: string;
  name: string;
  city: string;
  tone: 'brand' | 'good' | 'caution' | 'edge';
}

/** A pin, or a cluster of `count` pins. */
export interface Mark extends Point {
  id: string;
  label: string;
  tone: Pin['tone'];
  count: number;
  selected: boolean;
}

/** What draws the map: the platform's own, or our plan. */
export interface SurfaceProps {
  camera: Camera;
  size: Size;
  marks: Mark[];
  position: Point | null;
  /** The shopper has moved the map. */
  onMove: (change: (camera: Camera) => Camera) => void;
  onMark: (id: string) => void;
}
