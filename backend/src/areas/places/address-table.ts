import type { Point } from '@ride-hailing/domain/geo';
import { NumberList } from '../import/number-list';
import { numbered, packPoints, pointAt } from './packed';
import { NO_ZONE, zoneKey, type Zone } from './place';

export interface Address extends Point {
  /** As written. Without one, the point only shows where the street is. */
  number: string;
  /** Empty while it is not known. */
  street: string;
  zone?: Zone;
  approximate?: boolean;
}

const FIELDS = 4;

/** Addresses as rows of numbers, since a region has millions, which share a few thousand streets and numbers. */
export class AddressTable {
  private readonly points = new NumberList(Int32Array);
  private readonly fields = new NumberList(Int32Array);
  private readonly texts = numbered<string>(String);
  private readonly zones = numbered(zoneKey);

  /** Returns its row. */
  add(address: Address): number {
    for (const units of packPoints([address])) this.points.push(units);
    this.fields.push(this.texts.idOf(address.number));
    this.fields.push(this.texts.idOf(address.street));
    this.fields.push(this.zones.idOf(address.zone ?? NO_ZONE));
    this.fields.push(address.approximate ? 1 : 0);
    return this.fields.length / FIELDS - 1;
  }

  at(row: number): Required<Address> {
    const { items } = this.fields;
    const { lat, lng } = pointAt(this.points.items, row);
    return {
      lat,
      lng,
      number: this.texts.values[items[row * FIELDS]!]!,
      street: this.texts.values[items[row * FIELDS + 1]!]!,
      zone: this.zones.values[items[row * FIELDS + 2]!]!,
      approximate: items[row * FIELDS + 3] === 1,
    };
  }

  /** The one copy that is kept of a zone. */
  shared(zone: Zone): Zone {
    return this.zones.values[this.zones.idOf(zone)]!;
  }

  clear(): void {
    this.points.clear();
    this.fields.clear();
  }
}
