import { metresBetween, roundedPoint, type Point } from '@ride-hailing/domain/geo';
import { packPoints } from './packed';
import {
  IMPORTANCE_OF_KIND,
  middleOf,
  type House,
  type KnownPlace,
  type PackedHouses,
  type Zone,
} from './place';
import { nameKey } from './words';

/** A house with the number 0 only shows where its street is. */
export type ZonedHouse = House & { zone: Zone };

type Names = Pick<KnownPlace, 'name' | 'aliases'>;

/** The names of the town whose boundary holds a point. */
export type TownFinder = (point: Point) => string[] | undefined;

interface Part {
  course: Point[];
  houses: ZonedHouse[];
}

/** About 400 m. What has one name and lies in touching cells is one street; a namesake further off is another. */
const CELL_DEGREES = 0.004;
const CELL_ROWS = 100_000;
const TOUCHING = [-1, 0, 1].flatMap((east) => [-1, 0, 1].map((north) => east * CELL_ROWS + north));
/** Every shop and flat in a house repeats its number. */
const SAME_HOUSE_M = 150;
/** A street is given the town or postcode that this share of its houses name. */
const CLEAR_MAJORITY = 0.8;
const LONGEST_STREET = { points: 2000, houses: 2000, importance: 0.15 };

const townKeys = new Map<string, string>();
/** "TOULOUSE" is Toulouse. There are few towns and many houses. */
function townKey(name: string): string {
  if (!townKeys.has(name)) townKeys.set(name, nameKey(name));
  return townKeys.get(name)!;
}

function joinedParts(cells: Map<number, Part>): Part[] {
  const parts: Part[] = [];
  for (const start of cells.keys()) {
    // A set's loop also visits what is added on the way.
    const reached = new Set([start]);
    for (const cell of reached)
      for (const step of TOUCHING) if (cells.has(cell + step)) reached.add(cell + step);
    const touching = [...reached].map((cell) => cells.get(cell)!);
    parts.push({
      course: ([] as Point[]).concat(...touching.map(({ course }) => course)),
      houses: ([] as ZonedHouse[]).concat(...touching.map(({ houses }) => houses)),
    });
    for (const cell of reached) cells.delete(cell);
  }
  return parts;
}

function agreedOn<Value>(
  houses: readonly ZonedHouse[],
  valueOf: (zone: Zone) => Value | undefined,
): Zone | undefined {
  const votes = new Map<Value, { zone: Zone; count: number }>();
  let total = 0;
  for (const { zone } of houses) {
    const value = valueOf(zone);
    if (value === undefined) continue;
    if (!votes.has(value)) votes.set(value, { zone, count: 0 });
    votes.get(value)!.count++;
    total++;
  }
  return [...votes.values()].find(({ count }) => count >= CLEAR_MAJORITY * total)?.zone;
}

function withoutRepeats(houses: readonly ZonedHouse[]): House[] {
  const kept = new Map<string | number, House>();
  const surveyedFirst = houses.toSorted((a, b) => Number(a.approximate ?? 0) - Number(b.approximate ?? 0));
  for (const house of surveyedFirst) {
    const key = house.suffix === '' ? house.number : house.number + house.suffix.trim().toLowerCase();
    const twin = kept.get(key);
    if (!twin && house.number > 0) kept.set(key, house);
    // Two doors far apart bear one number, and nothing says which the rider means.
    else if (twin && !house.approximate && metresBetween(twin, house) > SAME_HOUSE_M) twin.approximate = true;
  }
  return [...kept.values()].sort((a, b) => a.number - b.number);
}

function packHouses(houses: readonly House[]): PackedHouses {
  return {
    points: packPoints(houses),
    numbers: houses.map(({ number }) => number),
    suffixes: houses.map(({ suffix }) => suffix),
    approximates: houses.map(({ approximate }) => approximate ?? false),
  };
}

function streetFrom({ name, aliases }: Names, { course, houses }: Part, boundedBy?: string[]): KnownPlace {
  const points = course.length > 0 ? course : houses;
  const middle = middleOf(points);
  let [onStreet, leastM] = [points[0]!, Infinity];
  for (const point of points) {
    const distanceM = metresBetween(point, middle);
    if (distanceM < leastM) [onStreet, leastM] = [point, distanceM];
  }
  const doors = withoutRepeats(houses);
  const length = Math.max(course.length / LONGEST_STREET.points, doors.length / LONGEST_STREET.houses);
  const { lat, lng } = roundedPoint(onStreet);
  return {
    lat,
    lng,
    name,
    kind: 'street',
    aliases,
    importance: IMPORTANCE_OF_KIND.street + Math.min(LONGEST_STREET.importance, length),
    course: packPoints(course),
    houses: packHouses(doors),
    zone: {
      towns: boundedBy ?? agreedOn(houses, ({ towns: [town] }) => town && townKey(town))?.towns ?? [],
      postcode: agreedOn(houses, ({ postcode }) => postcode)?.postcode,
    },
  };
}

/** One place for each street of a name, set on the street near its middle. Longer streets weigh more. */
export function streetsOf(
  names: Names,
  roads: readonly Point[][],
  houses: readonly ZonedHouse[],
  townAt: TownFinder,
): KnownPlace[] {
  const byTown = new Map<string | undefined, { boundedBy?: string[]; cells: Map<number, Part> }>();
  function partAt({ lat, lng }: Point, boundedBy?: string[], named = boundedBy?.[0]): Part {
    const town = named && townKey(named);
    if (!byTown.has(town)) byTown.set(town, { boundedBy, cells: new Map() });
    const { cells } = byTown.get(town)!;
    const cell = Math.floor(lng / CELL_DEGREES) * CELL_ROWS + Math.floor(lat / CELL_DEGREES);
    if (!cells.has(cell)) cells.set(cell, { course: [], houses: [] });
    return cells.get(cell)!;
  }

  for (const stretch of roads) {
    const boundedBy = townAt(stretch[stretch.length >> 1]!);
    for (const point of stretch) partAt(point, boundedBy).course.push(point);
  }
  // An address file gives every house its town. On a map only some have one, which would tear a street apart.
  const areAllStated = roads.length === 0 && houses.every(({ zone }) => zone.towns.length > 0);
  for (const house of houses) {
    const boundedBy = townAt(house);
    partAt(house, boundedBy, boundedBy?.[0] ?? (areAllStated ? house.zone.towns[0] : undefined)).houses.push(
      house,
    );
  }
  return [...byTown.values()].flatMap(({ boundedBy, cells }) =>
    joinedParts(cells).map((part) => streetFrom(names, part, boundedBy)),
  );
}
