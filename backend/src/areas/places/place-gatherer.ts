import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import type { Advance } from '../import/progress';
import { AddressTable, type Address } from './address-table';
import { houseNumbersIn, splitAddress } from './house-number';
import { packPoints, unpackPoints, type PackedPoints } from './packed';
import { IMPORTANCE_OF_KIND, labelFrom, type KnownPlace } from './place';
import { streetsOf, type TownFinder, type ZonedHouse } from './streets-of';
import { nameKey } from './words';

/** All the roads and houses of one street name, in every town. */
interface Namesakes {
  name: string;
  aliases: Set<string>;
  stretches: PackedPoints[];
  houseRows: number[];
}

/** A station is often mapped as a node and an outline, and a stop as one point for each direction. */
export const SAME_THING_M = 150;
const MOST_NAMESAKES_COMPARED = 200;
/** "Villa 12" and "Lot 45" are searched by their words. */
const NAMED_NUMBER = /^\p{L}.*\d/u;

function withAliasesOf(other: KnownPlace, place: KnownPlace): KnownPlace {
  if (other.aliases?.length) place.aliases = [...new Set([...(place.aliases ?? []), ...other.aliases])];
  return place;
}

/** Collects places, roads and houses from any source, then hangs each house from its street. */
export class PlaceGatherer {
  private readonly places: KnownPlace[] = [];
  /** With `earlierNamesakes`, a chain through the places of one name. It ends at -1. */
  private readonly lastOfName = new Map<string, number>();
  private readonly earlierNamesakes: number[] = [];
  private readonly addresses = new AddressTable();
  private readonly streetsByKey = new Map<string, Namesakes>();
  private readonly streetsByName = new Map<string, Namesakes>();

  /** A namesake within `sameWithinM` is the same place. */
  addPlace(place: KnownPlace, sameWithinM = SAME_THING_M): void {
    const { lat, lng, name, kind } = place;
    if (name === '') return;
    if (place.aliases?.length === 0) place.aliases = undefined;
    place.zone &&= this.addresses.shared(place.zone);
    const address = kind === 'address' && !place.aliases ? splitAddress(name) : undefined;
    if (address)
      return void this.addHouse({
        lat,
        lng,
        number: address.number,
        street: address.street,
        zone: place.zone,
      });

    const at = this.namesakeWhere(
      name,
      (other) =>
        (other.kind === 'street') === (kind === 'street') && metresBetween(other, place) < sameWithinM,
    );
    const twin = this.places[at];
    if (twin) {
      const [kept, dropped] = place.importance > twin.importance ? [place, twin] : [twin, place];
      kept.zone ??= dropped.zone;
      this.places[at] = withAliasesOf(dropped, kept);
    } else {
      this.earlierNamesakes.push(this.lastOfName.get(name) ?? -1);
      this.lastOfName.set(name, this.places.push(place) - 1);
    }
  }

  /** `course` is points along a stretch of the road, a few metres apart. */
  addRoad(name: string, aliases: readonly string[], course: readonly Point[]): void {
    const street = this.streetNamed(name, aliases);
    if (!street || course.length === 0) return;
    // A road's own spelling is better kept than a house's.
    if (street.stretches.push(packPoints(course)) === 1) street.name = labelFrom(name);
  }

  /** Returns a row for `houseAt`. A house with no street is only remembered. */
  addHouse(address: Address, streetAliases: readonly string[] = []): number {
    const { lat, lng, number, street, zone } = address;
    const row = this.addresses.add(address);
    if (street !== '' && NAMED_NUMBER.test(number)) {
      const name = labelFrom(`${number} ${street}`);
      this.addPlace({ lat, lng, name, kind: 'address', importance: IMPORTANCE_OF_KIND.address, zone });
    } else {
      this.streetNamed(street, streetAliases)?.houseRows.push(row);
    }
    return row;
  }

  houseAt(row: number): Address {
    return this.addresses.at(row);
  }

  /** The places in the order added, then the streets. `townAt` overrules the towns that they came with. */
  finish(townAt: TownFinder = () => undefined, advance?: Advance): KnownPlace[] {
    this.moveHousesFromAliases();
    const streets: KnownPlace[] = [];
    for (const [at, { name, aliases, stretches, houseRows }] of [...this.streetsByKey.values()].entries()) {
      advance?.(at / this.streetsByKey.size);
      const roads = stretches.splice(0).map(unpackPoints);
      for (const street of streetsOf(
        { name, aliases: [...aliases] },
        roads,
        this.housesIn(houseRows),
        townAt,
      )) {
        if (!this.joinItsRow(street)) streets.push(street);
      }
    }
    for (const place of this.places) {
      const towns = townAt(place);
      if (towns) place.zone = this.addresses.shared({ towns, postcode: place.zone?.postcode });
    }
    for (const spent of [this.addresses, this.lastOfName, this.streetsByKey, this.streetsByName])
      spent.clear();
    return this.places.splice(0).concat(streets);
  }

  private namesakeWhere(name: string, isWanted: (place: KnownPlace) => boolean): number {
    let at = this.lastOfName.get(name) ?? -1;
    for (let tried = 0; at >= 0 && tried < MOST_NAMESAKES_COMPARED; tried++) {
      if (isWanted(this.places[at]!)) return at;
      at = this.earlierNamesakes[at]!;
    }
    return -1;
  }

  /** A list may give a street a row of its own beside its houses. The street then takes that row's place and point. */
  private joinItsRow(street: KnownPlace): boolean {
    const isBesideHouse = (row: KnownPlace): boolean =>
      unpackPoints(street.houses?.points ?? []).some((house) => metresBetween(house, row) < SAME_THING_M);
    const at = this.namesakeWhere(
      street.name,
      (row) => row.kind === 'street' && !row.houses && isBesideHouse(row),
    );
    const row = this.places[at];
    if (row) this.places[at] = withAliasesOf(row, { ...street, lat: row.lat, lng: row.lng });
    return row !== undefined;
  }

  private housesIn(rows: number[]): ZonedHouse[] {
    const houses: ZonedHouse[] = [];
    for (const row of rows.splice(0)) {
      const { lat, lng, number: written, zone, approximate } = this.addresses.at(row);
      const numbers = houseNumbersIn(written);
      for (const { number, suffix } of numbers.length > 0 ? numbers : [{ number: 0, suffix: '' }]) {
        houses.push({ lat, lng, number, suffix, approximate, zone });
      }
    }
    return houses;
  }

  private streetNamed(name: string, aliases: readonly string[]): Namesakes | undefined {
    let street = this.streetsByName.get(name);
    if (!street) {
      const key = nameKey(name);
      if (key === '') return undefined;
      street = this.streetsByKey.get(key) ?? {
        name: labelFrom(name),
        aliases: new Set(),
        stretches: [],
        houseRows: [],
      };
      this.streetsByKey.set(key, street);
      this.streetsByName.set(name, street);
    }
    for (const alias of aliases) street.aliases.add(alias);
    return street;
  }

  /** A house may give its street's name in another language than the road does. */
  private moveHousesFromAliases(): void {
    for (const road of this.streetsByKey.values()) {
      for (const alias of road.stretches.length > 0 ? road.aliases : []) {
        const other = this.streetsByKey.get(nameKey(alias));
        if (other?.stretches.length === 0) road.houseRows = road.houseRows.concat(other.houseRows.splice(0));
      }
    }
  }
}
