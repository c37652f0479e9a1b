import { metresBetween, pointBetween, roundedPoint } from '@ride-hailing/domain/geo';
import { areSameSuffix } from './house-number';
import { numbered, pointAt, startsOf } from './packed';
import type { House, HouseNumber, KnownPlace } from './place';
import { indexSpots, type Spots } from './spots';

/** Houses are not searched by word. They hang from their street, in the order of their numbers. */
export interface HouseIndex {
  /** The houses of place `n` run from `starts[n]` to `starts[n + 1]`. */
  starts: Uint32Array;
  spots: Spots;
  numbers: Uint32Array;
  suffixIds: Uint32Array;
  suffixes: string[];
  approximates: Uint8Array;
}

export interface HouseGuess {
  house: House;
  /** How far the number is from the nearest one that the street has. */
  numbersAway: number;
}

const NO_HOUSES: number[] = [];
/** Further apart, two houses say little about the road between them. */
const LONGEST_GUESSED_STRETCH_M = 500;

export function indexHouses(places: readonly KnownPlace[]): HouseIndex {
  const starts = startsOf(places.map(({ houses }) => houses?.numbers ?? NO_HOUSES));
  const count = starts[places.length]!;
  const [numbers, suffixIds, approximates] = [
    new Uint32Array(count),
    new Uint32Array(count),
    new Uint8Array(count),
  ];
  const suffixes = numbered<string>(String);
  places.forEach(({ houses }, id) => {
    if (!houses) return;
    numbers.set(houses.numbers, starts[id]);
    suffixIds.set(houses.suffixes.map(suffixes.idOf), starts[id]);
    approximates.set(houses.approximates.map(Number), starts[id]);
  });
  const spots = indexSpots(places, ({ houses }) => houses?.points);
  return { starts, spots, numbers, suffixIds, suffixes: suffixes.values, approximates };
}

export function houseAt(index: HouseIndex, id: number): House {
  const { lat, lng } = pointAt(index.spots.points, id);
  return {
    lat,
    lng,
    number: index.numbers[id]!,
    suffix: index.suffixes[index.suffixIds[id]!]!,
    approximate: index.approximates[id] === 1,
  };
}

/** The house, or else where its neighbours put it. Undefined on a street with no houses. */
export function findHouse(index: HouseIndex, streetId: number, wanted: HouseNumber): HouseGuess | undefined {
  const { numbers, starts } = index;
  let nearest: number | undefined;
  let below: number | undefined;
  let above: number | undefined;
  const awayOf = (id: number): number => Math.abs(numbers[id]! - wanted.number);
  for (let id = starts[streetId]!; id < starts[streetId + 1]!; id++) {
    const away = awayOf(id);
    if (away === 0 && areSameSuffix(index.suffixes[index.suffixIds[id]!]!, wanted.suffix)) {
      return { house: houseAt(index, id), numbersAway: 0 };
    }
    if (nearest === undefined || away < awayOf(nearest)) nearest = id;
    const isOnSameSide = away % 2 === 0;
    if (isOnSameSide && numbers[id]! < wanted.number) below = id;
    if (isOnSameSide && numbers[id]! > wanted.number) above ??= id;
  }
  if (nearest === undefined) return undefined;

  let point = pointAt(index.spots.points, nearest);
  if (awayOf(nearest) > 0 && below !== undefined && above !== undefined) {
    const [from, to] = [pointAt(index.spots.points, below), pointAt(index.spots.points, above)];
    const share = awayOf(below) / (awayOf(below) + awayOf(above));
    if (metresBetween(from, to) < LONGEST_GUESSED_STRETCH_M)
      point = roundedPoint(pointBetween(from, to, share));
  }
  return {
    house: {
      lat: point.lat,
      lng: point.lng,
      number: wanted.number,
      suffix: wanted.suffix,
      approximate: true,
    },
    numbersAway: awayOf(nearest),
  };
}
