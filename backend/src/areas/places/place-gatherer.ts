import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import type { Advance } from '../import/progress';
import { houseNumbersIn, splitAddress } from './house-number';
import { numbered } from './packed';
import { IMPORTANCE_OF_KIND, labelFrom, zoneKey, type KnownPlace, type Zone } from './place';
import { streetsOf, type Namesakes, type TownFinder } from './streets-of';
import { nameKey } from './words';

export interface Address extends Point {
  /** As written. Without one, the point only shows where the street is. */
  number: string;
  street: string;
  streetAliases?: string[];
  zone?: Zone;
  approximate?: boolean;
}

/** A station is often mapped as a node and an outline, and a stop as one point for each direction. */
export const SAME_THING_M = 150;
const MOST_NAMESAKES_COMPARED = 200;

/** Collects places, roads and houses from any source, then hangs each house from its street. */
export class PlaceGatherer {
  private readonly places: KnownPlace[] = [];
  private readonly placesByName = new Map<string, KnownPlace[]>();
  private readonly streetsByKey = new Map<string, Namesakes>();
  private readonly streetsByName = new Map<string, Namesakes>();
  private readonly zones = numbered(zoneKey);

  /** A namesake within `sameWithinM` is the same place. */
  addPlace(place: KnownPlace, sameWithinM = SAME_THING_M): void {
    if (place.name === '') return;
    const { lat, lng, zone, aliases = [] } = place;
    const address = place.kind === 'address' && aliases.length === 0 ? splitAddress(place.name) : undefined;
    if (address && houseNumbersIn(address.number).length > 0)
      return this.addHouse({ lat, lng, zone, ...address });

    const namesakes = this.placesByName.get(place.name);
    const twin = namesakes
      ?.slice(-MOST_NAMESAKES_COMPARED)
      .find(
        (other) =>
          (other.kind === 'street') === (place.kind === 'street') &&
          metresBetween(other, place) < sameWithinM,
      );
    place.zone = this.shared(zone);
    if (twin) {
      const merged = {
        aliases: [...new Set([...(twin.aliases ?? []), ...aliases])],
        zone: twin.zone ?? place.zone,
      };
      Object.assign(twin, place.importance > twin.importance ? place : {}, merged);
    } else {
      this.places.push(place);
      if (!namesakes?.push(place)) this.placesByName.set(place.name, [place]);
    }
  }

  /** `course` is points along a stretch of the road, a few metres apart. */
  addRoad(name: string, aliases: readonly string[], course: Point[]): void {
    const street = this.streetNamed(name, aliases);
    if (!street || course.length === 0) return;
    // A road's own spelling is better kept than a house's.
    if (street.stretches.push(course) === 1) street.name = labelFrom(name);
  }

  addHouse({
    lat,
    lng,
    number: written,
    street: name,
    streetAliases = [],
    zone,
    approximate = false,
  }: Address): void {
    const street = this.streetNamed(name, streetAliases);
    if (!street) return;
    const numbers = houseNumbersIn(written);
    for (const { number, suffix } of numbers) {
      street.houses.push({ lat, lng, number, suffix, approximate, zone: this.shared(zone) });
    }
    if (numbers.length > 0) return;
    if (/^\p{L}.*\d/u.test(written)) {
      // "Villa 12" and "Lot 45" are searched by their words.
      this.addPlace({
        lat,
        lng,
        name: labelFrom(`${written} ${name}`),
        kind: 'address',
        importance: IMPORTANCE_OF_KIND.address,
        zone,
      });
    } else {
      street.houses.push({ lat, lng, number: 0, suffix: '', zone: this.shared(zone) });
    }
  }

  /** The places in the order added, then the streets. `townAt` overrules the towns that they came with. */
  finish(townAt: TownFinder = () => undefined, advance?: Advance): KnownPlace[] {
    this.moveHousesFromAliases();
    const listed = new Set<KnownPlace>();
    const streets = [...this.streetsByKey.values()].flatMap((namesakes, at, all) => {
      advance?.(at / all.length);
      return streetsOf(namesakes, townAt).map((street) => {
        // A list may give a street a row of its own beside its houses.
        const row = this.placesByName.get(street.name)?.find((place) => isRowOf(street, place));
        if (row) listed.add(row);
        return row
          ? { ...street, lat: row.lat, lng: row.lng, aliases: [...street.aliases!, ...(row.aliases ?? [])] }
          : street;
      });
    });
    for (const place of this.places) {
      const towns = townAt(place);
      if (towns) place.zone = this.shared({ towns, postcode: place.zone?.postcode });
    }
    return [...this.places.filter((place) => !listed.has(place)), ...streets];
  }

  /** Millions of houses share a few hundred zones. */
  private shared(zone: Zone | undefined): Zone | undefined {
    if (!zone || (zone.towns.length === 0 && zone.postcode === undefined)) return undefined;
    return this.zones.values[this.zones.idOf(zone)];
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
        houses: [],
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
        if (other?.stretches.length === 0) road.houses = road.houses.concat(other.houses.splice(0));
      }
    }
  }
}

function isRowOf({ houses = [] }: KnownPlace, place: KnownPlace): boolean {
  return place.kind === 'street' && houses.some((house) => metresBetween(house, place) < SAME_THING_M);
}
