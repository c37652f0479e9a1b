import { IdIndex } from './id-index';
import type { NodeStore } from './node-store';
import type { OsmElement, OsmRelation, Tags } from './osm';
import { routingTagsOf } from './osm-tags';
import type { Advance } from './progress';
import { PbfBlocks } from './write-pbf';

const NODES_PER_ADVANCE = 100_000;

/** The roads, their nodes and their turn restrictions, gathered as an extract of their own for the router. */
export class RoadNetwork {
  readonly roadIds = new IdIndex();
  /** Kept compressed: with their tags, a region's roads would take ten times the memory. */
  private readonly roads = new PbfBlocks();
  private readonly restrictions: OsmRelation[] = [];
  private isOnRoad: Uint8Array | undefined;
  /** Gates, bollards and traffic lights, by rising slot. Those that are alike share their tags. */
  private readonly obstacles = { slots: [] as number[], tags: [] as Tags[] };
  private readonly sharedTags = new Map<string, Tags>();

  constructor(private readonly nodes: NodeStore) {}

  addNodeTags(slot: number, allTags: Tags): void {
    const tags = routingTagsOf(allTags);
    if (!tags) return;
    const key = JSON.stringify(tags);
    if (!this.sharedTags.has(key)) this.sharedTags.set(key, tags);
    this.obstacles.slots.push(slot);
    this.obstacles.tags.push(this.sharedTags.get(key)!);
  }

  /** Call once every node is stored. */
  addRoad(id: number, tags: Tags, slots: readonly number[]): void {
    this.isOnRoad ??= new Uint8Array(this.nodes.ids.count);
    for (const slot of slots) this.isOnRoad[slot] = 1;
    this.roadIds.add(id);
    const refs = slots.map((slot) => this.nodes.ids.idAt(slot));
    // The router knows no kind of bridge but "yes", and would let a trip end on a viaduct.
    const isBridge = (tags.bridge ?? 'no') !== 'no';
    this.roads.add({ type: 'way', id, refs, tags: isBridge ? { ...tags, bridge: 'yes' } : tags });
  }

  /** Call once every road is added. */
  addRestriction(restriction: OsmRelation): void {
    const isOnRoads = restriction.members.every(({ type, ref }) =>
      type === 'way'
        ? this.roadIds.slotOf(ref) !== undefined
        : this.isOnRoad?.[this.nodes.ids.slotOf(ref) ?? -1],
    );
    if (isOnRoads) this.restrictions.push(restriction);
  }

  blocks(advance: Advance): Buffer[] {
    return [
      PbfBlocks.of(this.roadNodes(advance)),
      this.roads.finish(),
      PbfBlocks.of(this.restrictions),
    ].flat();
  }

  private *roadNodes(advance: Advance): Generator<OsmElement> {
    const { nodes, obstacles, isOnRoad = [] } = this;
    for (let slot = 0, obstacle = 0; slot < isOnRoad.length; slot++) {
      if (slot % NODES_PER_ADVANCE === 0) advance(slot / isOnRoad.length);
      const tags = obstacles.slots[obstacle] === slot ? obstacles.tags[obstacle++] : undefined;
      if (!isOnRoad[slot]) continue;
      const { lat, lng } = nodes.pointAt(slot);
      yield { type: 'node', id: nodes.ids.idAt(slot), lat, lon: lng, tags };
    }
  }
}
