import { metresBetween, pointBetween, type Point } from '@ride-hailing/domain/geo';
import { cityHolds, type Circle } from '@ride-hailing/domain/service-area';
import type { PlaceKind } from '@ride-hailing/domain/vocabulary';
import type { Address } from '../places/address-table';
import { unpackPoints } from '../places/packed';
import { IMPORTANCE_OF_KIND, labelFrom, middleOf, type KnownPlace, type Zone } from '../places/place';
import { PlaceGatherer } from '../places/place-gatherer';
import { IdIndex } from './id-index';
import type { OsmElement, OsmNode, OsmRelation, OsmWay, Tags } from './osm';
import { airportsFrom, type Terminal } from './osm-airports';
import { TownBoundaries } from './osm-boundaries';
import { interpolatedHouses } from './osm-interpolation';
import { aliasesIn, isUnderground, placeKindOf, roadClassOf } from './osm-tags';
import type { Advance } from './progress';

const STEP_M = 15;

function importanceOf(kind: PlaceKind, tags: Tags): number {
  // An entry in Wikidata is the best sign that a place is widely known.
  const fame = tags.wikidata === undefined ? -0.12 : 0.05;
  return Math.max(0.05, IMPORTANCE_OF_KIND[kind] + (tags.place === 'city' ? 0.2 : fame));
}

/** A point in the middle of every step, so that none lies on a junction, where it would name two streets. */
function pointsAlong(line: readonly Point[]): Point[] {
  return line.slice(1).flatMap((end, at) => {
    const steps = Math.ceil(metresBetween(line[at]!, end) / STEP_M);
    return Array.from({ length: steps }, (_, step) => pointBetween(line[at]!, end, (step + 0.5) / steps));
  });
}

function zoneIn(tags: Tags): Zone | undefined {
  const [town, postcode] = [tags['addr:city'], tags['addr:postcode']];
  if (town === undefined && postcode === undefined) return undefined;
  return { towns: town ? [labelFrom(town)] : [], postcode: postcode && labelFrom(postcode) };
}

function streetIn(tags: Tags): string | undefined {
  return tags['addr:street'] ?? tags['addr:place'];
}

/** Gathers an extract's named places, streets, house numbers and towns. It is given the elements in the file's order. */
export class OsmPlaces {
  private readonly gatherer = new PlaceGatherer();
  private readonly boundaries = new TownBoundaries();
  private readonly airfields: KnownPlace[] = [];
  private readonly terminals: Terminal[] = [];
  /** Nodes come first in the file, so a node's slot here is its house's row in the gatherer. */
  private readonly houseNodes = new IdIndex();
  /** In France, a house's street is often given only by a relation, which comes later in the file. */
  private readonly streetlessRows = new Map<string, number>();

  node(node: OsmNode): void {
    this.consider(node, () => ({ lat: node.lat, lng: node.lon }));
  }

  /** `line` is called only for a way that is of use. */
  way(way: OsmWay, line: () => Point[]): void {
    const { tags, refs } = way;
    if (!tags) return;
    if (tags.name !== undefined && roadClassOf(tags) && !isUnderground(tags)) {
      this.gatherer.addRoad(tags.name, aliasesIn(tags), pointsAlong(line()));
    }
    const rule = tags['addr:interpolation'];
    if (rule !== undefined) {
      const known = refs.map((ref) => this.houseOf('node', ref));
      const street = streetIn(tags) ?? known.find((house) => house?.street)?.street ?? '';
      const ends = known.flatMap((house) => (house?.street === '' ? [house] : []));
      for (const house of [...ends, ...interpolatedHouses(rule, known, line())]) {
        this.gatherer.addHouse({ ...house, street });
      }
    }
    this.consider(way, () => middleOf(line()));
  }

  /** `lineOf` gives the points that a member way has inside the city. */
  relation(relation: OsmRelation, lineOf: (wayId: number) => Point[] | undefined): void {
    const { members, tags = {} } = relation;
    if (tags.type === 'associatedStreet' && tags.name !== undefined) {
      for (const { type, ref } of members) {
        const house = this.houseOf(type, ref);
        if (house?.street === '')
          this.gatherer.addHouse({ ...house, street: tags.name, zone: zoneIn(tags) ?? house.zone });
      }
    }
    this.boundaries.consider(relation, lineOf);
    if (tags.type !== 'multipolygon') return;
    const outline = members.flatMap(
      ({ type, ref, role }) => (type === 'way' && role !== 'inner' && lineOf(ref)) || [],
    );
    if (outline.length > 2) this.consider(relation, () => middleOf(outline));
  }

  finish(city: Circle, advance?: Advance): KnownPlace[] {
    this.houseNodes.clear();
    this.streetlessRows.clear();
    for (const airport of airportsFrom(this.airfields, this.terminals)) this.gatherer.addPlace(airport);
    const isInside = (point: Point): boolean => cityHolds(city, point);
    return this.gatherer
      .finish((point) => this.boundaries.townAt(point), advance)
      .filter((place) => isInside(place) || unpackPoints(place.course ?? []).some(isInside));
  }

  private houseOf(type: OsmElement['type'], id: number): Address | undefined {
    const row = type === 'node' ? this.houseNodes.slotOf(id) : this.streetlessRows.get(type + id);
    return row === undefined ? undefined : this.gatherer.houseAt(row);
  }

  private consider({ type, id, tags }: OsmElement, locate: () => Point): void {
    if (!tags) return;
    const [name, number] = [tags.name, tags['addr:housenumber']];
    const kind = name === undefined ? undefined : placeKindOf(tags);
    if (!kind && number === undefined && tags.aeroway !== 'terminal') return;
    const { lat, lng } = locate();
    const zone = zoneIn(tags);

    if (tags.aeroway === 'terminal') {
      this.terminals.push({ lat, lng, name: labelFrom(name ?? ''), aliases: aliasesIn(tags), zone });
    } else if (kind) {
      const [importance, aliases] = [importanceOf(kind, tags), aliasesIn(tags)];
      const approximate = tags.aeroway === 'aerodrome';
      const place = { lat, lng, name: labelFrom(name!), kind, importance, aliases, approximate, zone };
      if (approximate && kind === 'airport') this.airfields.push(place);
      else this.gatherer.addPlace(place);
    }

    if (number === undefined) return;
    const street = streetIn(tags) ?? '';
    const row = this.gatherer.addHouse({ lat, lng, number, street, zone });
    if (type === 'node') this.houseNodes.add(id);
    else if (street === '') this.streetlessRows.set(type + id, row);
  }
}
