import { IdIndex } from './id-index';
import { NumberList } from './number-list';

/** Each way's nodes, as their slots in a `NodeStore`. Ways are added in order of id. */
export class WayStore {
  private readonly ids = new IdIndex();
  private readonly ends = new NumberList(Int32Array);
  private readonly nodeSlots = new NumberList(Int32Array);

  add(id: number, nodeSlots: readonly number[]): void {
    this.ids.add(id);
    for (const slot of nodeSlots) this.nodeSlots.push(slot);
    this.ends.push(this.nodeSlots.length);
  }

  nodesOf(id: number): number[] | undefined {
    const slot = this.ids.slotOf(id);
    if (slot === undefined) return undefined;
    return Array.from(this.nodeSlots.items.subarray(this.ends.items[slot - 1] ?? 0, this.ends.items[slot]));
  }

  clear(): void {
    for (const list of [this.ids, this.ends, this.nodeSlots]) list.clear();
  }
}
