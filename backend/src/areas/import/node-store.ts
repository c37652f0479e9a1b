import type { Point } from '@ride-hailing/domain/geo';
import { IdIndex } from './id-index';
import { NumberList } from './number-list';
import { UNITS_PER_DEGREE, type OsmNode } from './osm';

/** Positions at 16 bytes each, since a large city has tens of millions. Nodes are added in order of id. */
export class NodeStore {
  readonly ids = new IdIndex();
  private readonly units = new NumberList(Int32Array);

  /** Returns the node's slot. */
  add({ id, lat, lon }: OsmNode): number {
    this.units.push(Math.round(lat * UNITS_PER_DEGREE));
    this.units.push(Math.round(lon * UNITS_PER_DEGREE));
    return this.ids.add(id);
  }

  readonly pointAt = (slot: number): Point => ({
    lat: this.units.items[slot * 2]! / UNITS_PER_DEGREE,
    lng: this.units.items[slot * 2 + 1]! / UNITS_PER_DEGREE,
  });

  clear(): void {
    this.ids.clear();
    this.units.clear();
  }
}
