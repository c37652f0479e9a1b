import { MAX_LABEL_LENGTH } from '@ride-hailing/domain/text-limits';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import type { PlaceKind } from '@ride-hailing/domain/vocabulary';
import { IMPORTANCE_OF_KIND, tidyName, type KnownPlace } from '../places/place';
import type { OsmElement, OsmRelation, Tags } from './osm';
import { aliasesIn, placeKindOf } from './osm-tags';

/** A station is often mapped as a node and an outline, and a house number on each shop in the house. */
const SAME_THING_M = 150;
const MOST_NAMESAKES_COMPARED = 200;

export function labelFrom(name: string): string {
  return tidyName(name)
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/\p{Cs}$/u, '');
}

function importanceOf(kind: PlaceKind, tags: Tags): number {
  // An entry in Wikidata is the best sign that a place is widely known.
  const fame = tags.wikidata === undefined ? -0.12 : 0.05;
  return Math.max(0.05, IMPORTANCE_OF_KIND[kind] + (tags.place === 'city' ? 0.2 : fame));
}

export function middleOf(points: readonly Point[]): Point {
  const mean = (axis: keyof Point): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { lat: Number(mean('lat').toFixed(6)), lng: Number(mean('lng').toFixed(6)) };
}

/** Gathers an extract's named places and house numbers. */
export class OsmPlaces {
  private readonly byName = new Map<string, KnownPlace[]>();
  /** In France, a house's street is often given only by a relation, which comes later in the file. */
  private readonly awaitingStreet = new Map<string, Point & { number: string }>();

  /** `locate` is called only for an element that is a place or a house. */
  consider({ type, id, tags }: OsmElement, locate: () => Point): void {
    if (!tags) return;
    const kind = tags.name === undefined ? undefined : placeKindOf(tags);
    if (kind) {
      const [importance, aliases] = [importanceOf(kind, tags), aliasesIn(tags)];
      const approximate = tags.aeroway === 'aerodrome';
      this.add({ ...locate(), name: labelFrom(tags.name!), kind, importance, aliases, approximate });
    }
    const [number, street] = [tags['addr:housenumber'], tags['addr:street'] ?? tags['addr:place']];
    if (number === undefined) return;
    if (street === undefined) this.awaitingStreet.set(type + id, { ...locate(), number });
    else this.addHouse(locate(), number, street);
  }

  considerStreetRelation({ members, tags }: OsmRelation): void {
    if (tags?.type !== 'associatedStreet' || tags.name === undefined) return;
    for (const { type, ref } of members) {
      const house = this.awaitingStreet.get(type + ref);
      if (house) this.addHouse(house, house.number, tags.name);
    }
  }

  all(): KnownPlace[] {
    return [...this.byName.values()].flat();
  }

  private addHouse({ lat, lng }: Point, number: string, street: string): void {
    const name = labelFrom(`${number} ${street}`);
    this.add({ lat, lng, name, kind: 'address', importance: IMPORTANCE_OF_KIND.address });
  }

  private add(place: KnownPlace): void {
    if (place.name === '') return;
    const namesakes = this.byName.get(place.name);
    if (!namesakes) return void this.byName.set(place.name, [place]);
    const twin = namesakes
      .slice(-MOST_NAMESAKES_COMPARED)
      .find((other) => metresBetween(other, place) < SAME_THING_M);
    if (!twin) namesakes.push(place);
    else if (place.importance > twin.importance) Object.assign(twin, place);
  }
}
