import type { Point } from '@ride-hailing/domain/geo';
import { locateOnPath, pathAhead, type Path } from '@ride-hailing/domain/path';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { CarFeed } from './car-feed';
import { frameAround } from './frame';
import type { Frame, SurfaceCamera } from './map-types';

const MOVE_MS = 400;
/** A stand-in drive or a phone's own sensor reports more often than the camera should move. */
const FOLLOW_EVERY_MS = 2000;
/** From Luanda to Antwerp, for when nothing is known yet. */
const SERVED_WORLD: Frame = { southWest: { lat: -10, lng: -18 }, northEast: { lat: 53, lng: 15 } };

interface CameraAim {
  focus: readonly Point[];
  spanM: number;
  feed: CarFeed | undefined;
  /** The way that the car takes. */
  route: Path | null;
  /** Any change of it fits the frame again: the map's size and what covers it. */
  viewport: string;
  reducedMotion: boolean;
}

interface Camera {
  cameraRef: RefObject<SurfaceCamera | null>;
  firstFrame: Frame;
  following: boolean;
  setFollowing: (following: boolean) => void;
  onReady: () => void;
}

function frameOf(points: readonly (Point | null | undefined)[], spanM: number): Frame {
  const known = points.filter((point) => point !== null && point !== undefined);
  return known.length > 0 ? frameAround(known, spanM) : SERVED_WORLD;
}

/** Keeps `focus`, the car and the way ahead of it in view until the person moves the map. */
export function useCamera({ focus, spanM, feed, route, viewport, reducedMotion }: CameraAim): Camera {
  const cameraRef = useRef<SurfaceCamera>(null);
  const [firstFrame] = useState(() => frameOf([...focus, feed?.read()], spanM));
  // The browser's map is opened again when its tiles change.
  const [timesOpened, setTimesOpened] = useState(0);
  const [following, setFollowing] = useState(true);
  const hasFitted = useRef(false);
  // By value, so that callers need not keep their array the same between renders.
  const cornersJson = JSON.stringify(focus.length > 0 ? Object.values(frameAround(focus, 0)) : []);

  useEffect(() => {
    if (timesOpened === 0 || !following) return undefined;
    const corners = JSON.parse(cornersJson) as Point[];
    let fitted = feed?.read();
    let fittedAt = -Infinity;
    let reachedM = 0;
    const fit = (): void => {
      const car = feed?.read();
      if (car && route) reachedM = locateOnPath(route, car, reachedM).alongM;
      const ahead = car && route ? pathAhead(route, reachedM) : [];
      // The marker is still on its way from the position before, so both stay in view.
      const frame = frameOf([...corners, ...ahead, car, fitted], spanM);
      cameraRef.current?.fit(frame, hasFitted.current && !reducedMotion ? MOVE_MS : 0);
      hasFitted.current = frame !== SERVED_WORLD;
      [fitted, fittedAt] = [car, car ? performance.now() : -Infinity];
    };
    fit();
    return feed?.subscribe(() => {
      if (feed.read() !== fitted && performance.now() - fittedAt >= FOLLOW_EVERY_MS) fit();
    });
  }, [timesOpened, following, cornersJson, spanM, feed, route, viewport, reducedMotion]);

  return {
    cameraRef,
    firstFrame,
    following,
    setFollowing,
    onReady: () => setTimesOpened((times) => times + 1),
  };
}
