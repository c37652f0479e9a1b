import type { Point } from '@ride-hailing/domain/geo';

// Half a million places as objects would take seconds to load and slow every garbage collection.
// Packed end to end, they load as a few blocks of memory.

/** Item `n` runs from `starts[n]` to `starts[n + 1]`. */
export interface Packed<Content> {
  content: Content;
  starts: Uint32Array;
}

export function startsOf(items: readonly { length: number }[]): Uint32Array {
  const starts = new Uint32Array(items.length + 1);
  items.forEach((item, index) => (starts[index + 1] = starts[index]! + item.length));
  return starts;
}

/** Each point's latitude, then its longitude, in millionths of a degree. */
export type PackedPoints = number[];
const UNITS_PER_DEGREE = 1e6;

export function packPoints(points: readonly Point[]): PackedPoints {
  const packed = new Array<number>(2 * points.length);
  points.forEach(({ lat, lng }, at) => {
    packed[2 * at] = Math.round(lat * UNITS_PER_DEGREE);
    packed[2 * at + 1] = Math.round(lng * UNITS_PER_DEGREE);
  });
  return packed;
}

export function pointAt(packed: ArrayLike<number>, at: number): Point {
  return { lat: packed[2 * at]! / UNITS_PER_DEGREE, lng: packed[2 * at + 1]! / UNITS_PER_DEGREE };
}

export function unpackPoints(packed: PackedPoints): Point[] {
  return Array.from({ length: packed.length / 2 }, (_, at) => pointAt(packed, at));
}

export function packStrings(strings: readonly string[]): Packed<string> {
  return { content: strings.join(''), starts: startsOf(strings) };
}

export function stringAt({ content, starts }: Packed<string>, index: number): string {
  return content.slice(starts[index], starts[index + 1]);
}

export function listAt({ content, starts }: Packed<Uint32Array>, index: number): Uint32Array {
  return content.subarray(starts[index], starts[index + 1]);
}

/** Numbers distinct values in the order first seen, so that a column can hold each as a small number. */
export function numbered<Value>(keyOf: (value: Value) => string): {
  values: Value[];
  idOf(value: Value): number;
} {
  const ids = new Map<string, number>();
  const values: Value[] = [];
  return {
    values,
    idOf(value) {
      const key = keyOf(value);
      let id = ids.get(key);
      if (id === undefined) ids.set(key, (id = values.push(value) - 1));
      return id;
    },
  };
}

export function countOf(packed: Packed<unknown>): number {
  return packed.starts.length - 1;
}
