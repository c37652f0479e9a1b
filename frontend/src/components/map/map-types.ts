import type { Point } from '@ride-hailing/domain/geo';
import type { ReactNode, Ref } from 'react';
import type { ImageRequireSource } from 'react-native';

// What the phone's and the browser's map both provide. Everything else in this folder is written once, on top of it.

/** How much of the map's top and bottom is covered, in points. */
export interface MapInset {
  top: number;
  bottom: number;
}

export interface Frame {
  southWest: Point;
  northEast: Point;
}

export interface SurfaceCamera {
  fit: (frame: Frame, durationMs: number) => void;
}

export interface SurfaceProps {
  cameraRef: Ref<SurfaceCamera>;
  firstFrame: Frame;
  inset: MapInset;
  /** Kept free around a fitted frame, inside the inset. */
  margin: { x: number; y: number };
  interactive: boolean;
  onReady: () => void;
  onGesture: () => void;
  onSettle: (centre: Point) => void;
  children: ReactNode;
}

export interface LineProps {
  points: readonly Point[];
  colour: string;
  width: number;
  dashed?: boolean;
}

export interface PinProps {
  /** The centre of `children` sits on this point. */
  at: Point;
  layer: number;
  /** Android draws a pin once, as a picture, unless it is told that the content moves. */
  animated?: boolean;
  children: ReactNode;
}

export interface Pose extends Point {
  heading: number;
}

export interface SpriteProps {
  pose: Pose;
  image: ImageRequireSource;
  /** What it may turn into. A browser fetches these now, since there may be no signal by then. */
  otherImages: ImageRequireSource[];
  size: number;
  layer: number;
  label: string;
}
