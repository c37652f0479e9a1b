import type { Point } from '@ride-hailing/domain/geo';
import type { RoadClass, TileLayer } from '@ride-hailing/domain/map-style';
import { cityHolds, type Circle } from '@ride-hailing/domain/service-area';
import { boxAround, boxHolds } from '../map/tile-grid';
import { ImportError } from './import-error';
import { joinRings } from './join-rings';
import { NodeStore } from './node-store';
import type { OsmElement, OsmNode, OsmRelation, OsmWay, Tags } from './osm';
import { OsmPlaces } from './osm-places';
import { affectsRouting, areaLayerOf, isUnderground, lineLayerOf, roadClassOf } from './osm-tags';

/** The best road between two points inside a city may leave it for a while. */
export const MARGIN_KM = 3;
const ELEMENT_ORDER = { node: 0, way: 1, relation: 2 };

export interface Road {
  id: number;
  tags: Tags;
  roadClass: RoadClass;
  /** Its nodes' slots in the store. */
  slots: number[];
}

/** The unbroken stretches of a way that lie inside, longest first. */
function stretchesOf(slots: readonly (number | undefined)[]): number[][] {
  const breaks = [-1, ...slots.flatMap((slot, at) => (slot === undefined ? [at] : []))];
  return breaks
    .map((gap, at) => slots.slice(gap + 1, breaks[at + 1]) as number[])
    .filter((stretch) => stretch.length > 1)
    .sort((a, b) => b.length - a.length);
}

/** The part of an extract that lies in and just around a city, gathered in one pass. */
export class ClippedExtract {
  readonly nodes = new NodeStore();
  readonly places = new OsmPlaces();
  readonly roads: Road[] = [];
  readonly coasts: number[][] = [];
  readonly lines: { layer: TileLayer; slots: number[] }[] = [];
  readonly areas: { layer: TileLayer; outers: Point[][]; inners: Point[][] }[] = [];
  /** A sample of where the file is, inside the city or not. */
  firstNode: Point | undefined;

  private readonly routingTags = new Map<number, Tags>();
  private readonly restrictions: OsmRelation[] = [];
  /** Ways that a later relation may use as its outline. */
  private readonly outlines = new Map<number, number[]>();
  private readonly reach: Circle;
  private readonly box;
  private previous: OsmElement | undefined;

  constructor(city: Circle) {
    this.reach = { ...city, radiusKm: city.radiusKm + MARGIN_KM };
    this.box = boxAround(this.reach, 1000);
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

  /** The roads, their nodes and their turn restrictions, as an extract of their own. */
  *roadNetwork(): Generator<OsmElement> {
    const isOnRoad = new Uint8Array(this.nodes.count);
    for (const road of this.roads) for (const slot of road.slots) isOnRoad[slot] = 1;
    for (let slot = 0; slot < isOnRoad.length; slot++) {
      if (!isOnRoad[slot]) continue;
      const { lat, lng } = this.nodes.pointAt(slot);
      yield { type: 'node', id: this.nodes.idAt(slot), lat, lon: lng, tags: this.routingTags.get(slot) };
    }
    for (const { id, tags, slots } of this.roads) {
      yield { type: 'way', id, tags, refs: slots.map((slot) => this.nodes.idAt(slot)) };
    }
    const roadIds = new Set(this.roads.map((road) => road.id));
    yield* this.restrictions.filter(({ members }) =>
      members.every(({ type, ref }) =>
        type === 'way' ? roadIds.has(ref) : isOnRoad[this.nodes.slotOf(ref) ?? -1],
      ),
    );
  }

  private addNode(node: OsmNode): void {
    this.firstNode ??= { lat: node.lat, lng: node.lon };
    if (!boxHolds(this.box, node.lat, node.lon) || !cityHolds(this.reach, { lat: node.lat, lng: node.lon }))
      return;
    const slot = this.nodes.add(node);
    if (node.tags && affectsRouting(node.tags)) this.routingTags.set(slot, node.tags);
    this.places.node(node);
  }

  private addWay(way: OsmWay): void {
    const { id, refs, tags = {} } = way;
    const found = refs.map((ref) => this.nodes.slotOf(ref));
    const inside = found.filter((slot) => slot !== undefined);
    if (inside.length < 2) return;
    const points = (): Point[] => inside.map(this.nodes.pointAt);
    const [roadClass, line, area] = [roadClassOf(tags), lineLayerOf(tags), areaLayerOf(tags)];
    if (roadClass) {
      // The router needs one id a way, and the shorter stretches are out in the margin.
      const [slots] = stretchesOf(found);
      if (slots) this.roads.push({ id, tags, roadClass, slots });
    } else if (tags.natural === 'coastline') {
      this.coasts.push(...stretchesOf(found));
    } else if (line) {
      if (!isUnderground(tags))
        this.lines.push(...stretchesOf(found).map((slots) => ({ layer: line, slots })));
    } else if (area && refs[0] === refs.at(-1)) {
      this.areas.push({ layer: area, outers: joinRings([points()]), inners: [] });
    }
    if (tags.building === undefined) this.outlines.set(id, inside);
    this.places.way(way, points);
  }

  private addRelation(relation: OsmRelation): void {
    const { members, tags = {} } = relation;
    this.places.relation(relation, (id) => this.outlines.get(id)?.map(this.nodes.pointAt));
    if (tags.type === 'restriction') this.restrictions.push(relation);
    if (tags.type !== 'multipolygon') return;
    const rings = (areInner: boolean): Point[][] =>
      joinRings(
        members
          .filter(({ type, role }) => type === 'way' && (role === 'inner') === areInner)
          .map(({ ref }) => (this.outlines.get(ref) ?? []).map(this.nodes.pointAt)),
      );
    const [outers, layer] = [rings(false), areaLayerOf(tags)];
    if (outers.length === 0) return;
    if (layer) this.areas.push({ layer, outers, inners: rings(true) });
  }
}
