import { NumberList } from './number-list';

/** Gives each id a slot, 0 for the first. Ids are added in rising order. */
export class IdIndex {
  private readonly ids = new NumberList(Float64Array);
  private lastFound = 0;

  get count(): number {
    return this.ids.length;
  }

  add(id: number): number {
    this.ids.push(id);
    return this.count - 1;
  }

  idAt(slot: number): number {
    return this.ids.items[slot]!;
  }

  slotOf(id: number): number | undefined {
    const { items, length } = this.ids;
    if (length === 0) return undefined;
    // A way's nodes mostly have close ids, and two ids are no more slots apart than they differ.
    const furthest = this.lastFound + id - items[this.lastFound]!;
    let low = Math.max(0, Math.min(this.lastFound, furthest));
    let high = Math.min(length - 1, Math.max(this.lastFound, furthest));
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (items[middle]! < id) low = middle + 1;
      else high = middle;
    }
    return items[low] === id ? (this.lastFound = low) : undefined;
  }

  clear(): void {
    this.ids.clear();
    this.lastFound = 0;
  }
}
