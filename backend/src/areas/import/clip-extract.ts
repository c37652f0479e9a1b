import { METRES_PER_DEGREE, metresPerDegreeEast, type Point } from '@ride-hailing/domain/geo';
import { cityHolds, type Circle } from '@ride-hailing/domain/service-area';
import { labelFrom } from '../places/place';
import { ImportError } from './import-error';
import { joinRings } from './join-rings';
import { areaShape, lineShape, type MapShape } from './map-shape';
import { NodeStore } from './node-store';
import type { OsmElement, OsmNode, OsmRelation, OsmWay } from './osm';
import type { OsmPlaces } from './osm-places';
import { areaLayerOf, isUnderground, lineLayerOf, roadClassOf } from './osm-tags';
import { RoadNetwork } from './road-network';
import { chainsOf } from './tile-sea';
import { WayStore } from './way-store';

/** The best road between two points inside a city may leave it for a while. */
export const MARGIN_KM = 3;
/** A neighbour's extract can graze the circle. The city's own reaches at least this far in. */
const CORE_SHARE_OF_RADIUS = 0.8;
const ELEMENT_ORDER = { node: 0, way: 1, relation: 2 };

/** The unbroken stretches of a way that lie inside, longest first. */
function stretchesOf(slots: readonly (number | undefined)[]): number[][] {
  const stretches: number[][] = [[]];
  for (const slot of slots) {
    if (slot === undefined) stretches.push([]);
    else stretches.at(-1)!.push(slot);
  }
  return stretches.filter((stretch) => stretch.length > 1).sort((a, b) => b.length - a.length);
}

/** The part of an extract that lies in and just around a city, gathered in one pass. It keeps no element. */
export class ClippedExtract {
  private readonly nodes = new NodeStore();
  /** Ways that a later relation may use as its outline. */
  private readonly outlines = new WayStore();
  private readonly coastWays: number[][] = [];
  private readonly metresPerDegreeEast: number;
  private previous: OsmElement | undefined;

  readonly network = new RoadNetwork(this.nodes);
  readonly shapes: MapShape[] = [];
  /** A sample of where the file is, inside the city or not. */
  firstNode: Point | undefined;
  hasRoadInCore = false;

  constructor(
    private readonly city: Circle,
    private readonly places: OsmPlaces,
  ) {
    this.metresPerDegreeEast = metresPerDegreeEast(city.centre.lat);
  }

  add(element: OsmElement): void {
    const { type, id } = this.previous ?? { type: 'node', id: 0 };
    if ((ELEMENT_ORDER[element.type] - ELEMENT_ORDER[type] || element.id - id) <= 0) {
      throw new ImportError(
        'The extract is not sorted, or holds history. Run: osmium sort FILE -o city.osm.pbf',
      );
    }
    this.previous = element;
    if (element.type === 'node') this.addNode(element);
    else if (element.type === 'way') this.addWay(element);
    else this.addRelation(element);
  }

  hasRelations(): boolean {
    return this.previous?.type === 'relation';
  }

  coasts(): Point[][] {
    return chainsOf(this.coastWays).map((slots) => slots.map(this.nodes.pointAt));
  }

  /** Frees most of the memory. Only `shapes` can be used afterwards. */
  dropNodes(): void {
    this.nodes.clear();
    this.outlines.clear();
  }

  /** On a flat map, which is good to a few metres in a hundred of the margin, and is asked millions of times. */
  private isInReach({ lat, lon }: OsmNode): boolean {
    const { centre, radiusKm } = this.city;
    const northM = (lat - centre.lat) * METRES_PER_DEGREE;
    const eastM = (lon - centre.lng) * this.metresPerDegreeEast;
    return northM ** 2 + eastM ** 2 <= ((radiusKm + MARGIN_KM) * 1000) ** 2;
  }

  private addNode(node: OsmNode): void {
    this.firstNode ??= { lat: node.lat, lng: node.lon };
    if (!this.isInReach(node)) return;
    const slot = this.nodes.add(node);
    if (!node.tags) return;
    this.network.addNodeTags(slot, node.tags);
    this.places.node(node);
  }

  private addWay(way: OsmWay): void {
    const found = way.refs.map((ref) => this.nodes.ids.slotOf(ref));
    const inside = found.filter((slot) => slot !== undefined);
    if (inside.length < 2) return;
    if (way.tags?.building === undefined) this.outlines.add(way.id, inside);
    if (!way.tags) return;
    const points = (): Point[] => inside.map(this.nodes.pointAt);
    this.drawWay(way, found, points);
    this.places.way(way, points);
  }

  private drawWay(
    { id, refs, tags = {} }: OsmWay,
    found: (number | undefined)[],
    points: () => Point[],
  ): void {
    const [roadClass, line, area] = [roadClassOf(tags), lineLayerOf(tags), areaLayerOf(tags)];
    if (roadClass) {
      // The router needs one id a way, and the shorter stretches are out in the margin.
      const [slots] = stretchesOf(found);
      if (!slots) return;
      const [course, name] = [slots.map(this.nodes.pointAt), tags.name && labelFrom(tags.name)];
      this.network.addRoad(id, tags, slots);
      this.shapes.push(lineShape({ layer: 'road', class: roadClass, name }, course));
      this.hasRoadInCore ||= course.some((point) => this.isInCore(point));
    } else if (tags.natural === 'coastline') {
      this.coastWays.push(...stretchesOf(found));
    } else if (line) {
      for (const slots of isUnderground(tags) ? [] : stretchesOf(found))
        this.shapes.push(lineShape({ layer: line }, slots.map(this.nodes.pointAt)));
    } else if (area && refs[0] === refs.at(-1)) {
      const outers = joinRings([points()]);
      if (outers.length > 0) this.shapes.push(areaShape(area, outers, []));
    }
  }

  private isInCore(point: Point): boolean {
    return cityHolds({ ...this.city, radiusKm: this.city.radiusKm * CORE_SHARE_OF_RADIUS }, point);
  }

  private addRelation(relation: OsmRelation): void {
    const { members, tags = {} } = relation;
    const lineOf = (wayId: number): Point[] | undefined =>
      this.outlines.nodesOf(wayId)?.map(this.nodes.pointAt);
    this.places.relation(relation, lineOf);
    if (tags.type === 'restriction') this.network.addRestriction(relation);
    const layer = tags.type === 'multipolygon' ? areaLayerOf(tags) : undefined;
    if (!layer) return;
    const rings = (areInner: boolean): Point[][] =>
      joinRings(
        members
          .filter(({ type, role }) => type === 'way' && (role === 'inner') === areInner)
          .map(({ ref }) => lineOf(ref) ?? []),
      );
    const outers = rings(false);
    if (outers.length > 0) this.shapes.push(areaShape(layer, outers, rings(true)));
  }
}
