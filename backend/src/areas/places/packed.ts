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

export function packStrings(strings: readonly string[]): Packed<string> {
  return { content: strings.join(''), starts: startsOf(strings) };
}

export function packLists(lists: readonly number[][]): Packed<Uint32Array> {
  const starts = startsOf(lists);
  const content = new Uint32Array(starts[lists.length]!);
  lists.forEach((list, index) => content.set(list, starts[index]));
  return { content, starts };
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
      if (!ids.has(key)) ids.set(key, values.push(value) - 1);
      return ids.get(key)!;
    },
  };
}

export function countOf(packed: Packed<unknown>): number {
  return packed.starts.length - 1;
}
