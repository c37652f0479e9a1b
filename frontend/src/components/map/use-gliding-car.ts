import type { Path } from '@ride-hailing/domain/path';
import { PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import { useEffect, useState } from 'react';
import { isAway } from '../../services/app-state';
import type { CarFeed, CarFix } from './car-feed';
import { glideBetween, placeCar, turnTowards, type CarOnWay } from './glide';

const FRAME_MS = 40;
const SHORTEST_GLIDE_MS = 500;

/** The car as it is drawn now. Each ping starts a glide that lasts as long as the wait for it did. */
export function useGlidingCar(feed: CarFeed, route: Path | null, reducedMotion: boolean): CarOnWay | null {
  const [car, setCar] = useState<CarOnWay | null>(null);

  useEffect(() => {
    let shown: CarOnWay | undefined;
    let lastFix: CarFix | null | undefined;
    let lastPingAt = performance.now();
    let timer: ReturnType<typeof setInterval> | undefined;

    const show = (next: CarOnWay | undefined): void => {
      shown = next;
      setCar(next ?? null);
    };
    const onPing = (): void => {
      const fix = feed.read();
      if (fix === lastFix) return;
      const startedAt = performance.now();
      const durationMs = Math.min(PING_INTERVAL_MS, Math.max(SHORTEST_GLIDE_MS, startedAt - lastPingAt));
      [lastFix, lastPingAt] = [fix, startedAt];
      clearInterval(timer);
      const target = fix ? placeCar(fix, route, shown) : undefined;
      const isWatched = !reducedMotion && !isAway();
      const glide = shown && target && isWatched ? glideBetween(shown, target, route) : null;
      if (!glide) return show(target);
      timer = setInterval(() => {
        const share = Math.min(1, (performance.now() - startedAt) / durationMs);
        const next = glide(share);
        const heading = turnTowards(shown?.heading ?? next.heading, next.heading, FRAME_MS);
        show({ ...next, heading });
        if (share === 1 && Math.abs(heading - next.heading) < 1) clearInterval(timer);
      }, FRAME_MS);
    };

    onPing();
    const unsubscribe = feed.subscribe(onPing);
    return (): void => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [feed, route, reducedMotion]);

  return car;
}
