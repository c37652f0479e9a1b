import { metresBetween, pointBetween, type Point } from '@ride-hailing/domain/geo';
import { IMPORTANCE_OF_KIND, type KnownPlace } from '../places/place';
import type { ClippedExtract, Road } from './clip-extract';
import { labelFrom, middleOf } from './osm-places';
import { aliasesIn, isUnderground } from './osm-tags';

const STEP_M = 15;
/** About 400 m. Stretches of one name in touching cells are one street; the next town's namesake is another. */
const CELL_DEGREES = 0.004;
const CELL_ROWS = 100_000;
const TOUCHING = [-1, 0, 1].flatMap((east) => [-1, 0, 1].map((north) => east * CELL_ROWS + north));

/** A point in the middle of every step, so that none lies on a junction, where it would name two streets. */
function pointsAlong(line: readonly Point[]): Point[] {
  return line.slice(1).flatMap((end, at) => {
    const steps = Math.ceil(metresBetween(line[at]!, end) / STEP_M);
    return Array.from({ length: steps }, (_, step) => pointBetween(line[at]!, end, (step + 0.5) / steps));
  });
}

function clustersOf(points: readonly Point[]): Point[][] {
  const cells = new Map<number, Point[]>();
  for (const point of points) {
    const cell = Math.floor(point.lng / CELL_DEGREES) * CELL_ROWS + Math.floor(point.lat / CELL_DEGREES);
    if (!cells.get(cell)?.push(point)) cells.set(cell, [point]);
  }
  const clusters: Point[][] = [];
  for (const start of cells.keys()) {
    // A set's loop also visits what is added on the way.
    const reached = new Set([start]);
    for (const cell of reached)
      for (const step of TOUCHING) if (cells.has(cell + step)) reached.add(cell + step);
    clusters.push([...reached].flatMap((cell) => cells.get(cell)!));
    for (const cell of reached) cells.delete(cell);
  }
  return clusters;
}

/** One place a street, set on the street near its middle. Longer streets weigh more. */
export function streetsIn({ roads, nodes }: ClippedExtract): KnownPlace[] {
  const byName = new Map<string, Road[]>();
  for (const road of roads) {
    const name = isUnderground(road.tags) ? '' : labelFrom(road.tags.name ?? '');
    if (name !== '' && !byName.get(name)?.push(road)) byName.set(name, [road]);
  }
  return [...byName].flatMap(([name, stretches]) => {
    const aliases = [...new Set(stretches.flatMap((road) => aliasesIn(road.tags)))];
    const points = stretches.flatMap((road) => pointsAlong(road.slots.map(nodes.pointAt)));
    return clustersOf(points).map((course): KnownPlace => {
      const middle = middleOf(course);
      const onStreet = course.reduce((a, b) =>
        metresBetween(a, middle) <= metresBetween(b, middle) ? a : b,
      );
      const importance = IMPORTANCE_OF_KIND.street + Math.min(0.15, course.length / 2000);
      return { ...middleOf([onStreet]), name, kind: 'street', aliases, importance, course };
    });
  });
}
