// Half a million places as objects would take seconds to load and slow every garbage collection.
// Packed end to end, they load as a few blocks of memory.

/** Item `n` runs from `starts[n]` to `starts[n + 1]`. */
export interface Packed<Content> {
  content: Content;
  starts: Uint32Array;
}

function startsOf(items: readonly { length: number }[]): Uint32Array {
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

export function countOf(packed: Packed<unknown>): number {
  return packed.starts.length - 1;
}
