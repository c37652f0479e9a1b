import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** Points that can be searched by position, each with the number of the place that it belongs to. */
export interface Spots {
  tree: KDBush['data'];
  placeIds: Uint32Array;
  /** In millionths of a degree. */
  lats: Int32Array;
  lngs: Int32Array;
}

export interface Nearby {
  spot: number;
  placeId: number;
  distanceM: number;
}

const UNITS_PER_DEGREE = 1e6;

/** The spots are numbered in the order given. `pointsOfPlace` has one list for each place. */
export function indexSpots(pointsOfPlace: readonly (readonly Point[])[]): Spots {
  const count = pointsOfPlace.reduce((sum, points) => sum + points.length, 0);
  const [placeIds, lats, lngs] = [new Uint32Array(count), new Int32Array(count), new Int32Array(count)];
  const tree = new KDBush(count, 32, Float32Array);
  pointsOfPlace.forEach((points, placeId) => {
    for (const { lat, lng } of points) {
      const spot = tree.add(lng, lat);
      placeIds[spot] = placeId;
      lats[spot] = Math.round(lat * UNITS_PER_DEGREE);
      lngs[spot] = Math.round(lng * UNITS_PER_DEGREE);
    }
  });
  return { tree: tree.finish().data, placeIds, lats, lngs };
}

export function spotAt({ lats, lngs }: Spots, spot: number): Point {
  return { lat: lats[spot]! / UNITS_PER_DEGREE, lng: lngs[spot]! / UNITS_PER_DEGREE };
}

/** Nearest first. */
export function spotsAround(
  spots: Spots,
  point: Point,
  limit: { count: number; withinM: number },
  isWanted?: (spot: number) => boolean,
): Nearby[] {
  if (spots.placeIds.length === 0) return [];
  const found = around(
    KDBush.from(spots.tree),
    point.lng,
    point.lat,
    limit.count,
    limit.withinM / 1000,
    isWanted,
  );
  return found.map((spot) => ({
    spot,
    placeId: spots.placeIds[spot]!,
    distanceM: metresBetween(point, spotAt(spots, spot)),
  }));
}
