import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { pointAt, type PackedPoints } from './packed';

/** Points that can be searched by position, each with the number of the place that it belongs to. */
export interface Spots {
  tree: KDBush['data'];
  placeIds: Uint32Array;
  points: Int32Array;
}

export interface Nearby {
  spot: number;
  placeId: number;
  distanceM: number;
}

/** The spots are numbered in the order of their places, and then as given. */
export function indexSpots<Place>(
  places: readonly Place[],
  pointsOf: (place: Place) => PackedPoints | undefined,
): Spots {
  const count = places.reduce((sum, place) => sum + (pointsOf(place)?.length ?? 0), 0) / 2;
  const [placeIds, points] = [new Uint32Array(count), new Int32Array(2 * count)];
  let filled = 0;
  places.forEach((place, id) => {
    const own = pointsOf(place);
    if (!own) return;
    points.set(own, 2 * filled);
    placeIds.fill(id, filled, (filled += own.length / 2));
  });
  const tree = new KDBush(count, 32, Float32Array);
  for (let spot = 0; spot < count; spot++) {
    const { lat, lng } = pointAt(points, spot);
    tree.add(lng, lat);
  }
  return { tree: tree.finish().data, placeIds, points };
}

/** Nearest first. */
export function spotsAround(
  { tree, placeIds, points }: Spots,
  point: Point,
  limit: { count: number; withinM: number },
  isWanted?: (spot: number) => boolean,
): Nearby[] {
  if (placeIds.length === 0) return [];
  return around(KDBush.from(tree), point.lng, point.lat, limit.count, limit.withinM / 1000, isWanted).map(
    (spot) => ({
      spot,
      placeId: placeIds[spot]!,
      distanceM: metresBetween(point, pointAt(points, spot)),
    }),
  );
}
