import type { Point } from '@ride-hailing/domain/geo';
import { UNITS_PER_DEGREE, type OsmNode } from './osm';

/** Positions at 16 bytes each, since a large city has tens of millions. Nodes are added in order of id. */
export class NodeStore {
  count = 0;
  private ids = new Float64Array(1024);
  private units = new Int32Array(2048);

  /** Returns the node's slot. */
  add({ id, lat, lon }: OsmNode): number {
    if (this.count === this.ids.length) {
      const [ids, units] = [this.ids, this.units];
      (this.ids = new Float64Array(ids.length * 2)).set(ids);
      (this.units = new Int32Array(units.length * 2)).set(units);
    }
    this.ids[this.count] = id;
    this.units[this.count * 2] = Math.round(lat * UNITS_PER_DEGREE);
    this.units[this.count * 2 + 1] = Math.round(lon * UNITS_PER_DEGREE);
    return this.count++;
  }

  slotOf(id: number): number | undefined {
    let [low, high] = [0, this.count];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle]! < id) low = middle + 1;
      else high = middle;
    }
    return low < this.count && this.ids[low] === id ? low : undefined;
  }

  idAt(slot: number): number {
    return this.ids[slot]!;
  }

  readonly pointAt = (slot: number): Point => ({
    lat: this.units[slot * 2]! / UNITS_PER_DEGREE,
    lng: this.units[slot * 2 + 1]! / UNITS_PER_DEGREE,
  });
}
