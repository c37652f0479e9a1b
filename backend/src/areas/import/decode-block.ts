import { PbfReader } from 'pbf';
import { MEMBER_TYPES, type OsmElement, type OsmNode, type OsmRelation, type OsmWay, type Tags } from './osm';

// Field numbers are those of the format's osmformat.proto. Elements are made one at a time: a whole block's would
// outlive the young heap, and collecting them then takes longer than reading them.

const NANODEGREES = 1e9;

interface Block {
  strings: string[];
  groups: Uint8Array[];
  /** In nanodegrees, like the offsets. */
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

function readBlock(bytes: Uint8Array): Block {
  const block: Block = { strings: [], groups: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  const readString = (field: number, _: unknown, pbf: PbfReader): void => {
    if (field === 1) block.strings.push(pbf.readString());
  };
  return new PbfReader(bytes).readFields((field, _, pbf) => {
    if (field === 1) pbf.readMessage(readString, null);
    else if (field === 2) block.groups.push(pbf.readBytes());
    else if (field === 17) block.granularity = pbf.readVarint();
    else if (field === 19) block.latOffset = pbf.readVarint(true);
    else if (field === 20) block.lonOffset = pbf.readVarint(true);
  }, block);
}

function textOf({ strings }: Block, id: number | undefined): string {
  const text = strings[id ?? -1];
  if (text === undefined) throw new RangeError('no such string');
  return text;
}

function tagsOf(block: Block, keys: number[], values: number[]): Tags | undefined {
  if (keys.length === 0) return undefined;
  const tags: Tags = {};
  for (let at = 0; at < keys.length; at++) tags[textOf(block, keys[at])] = textOf(block, values[at]);
  return tags;
}

function readDeltas(pbf: PbfReader): number[] {
  const values = pbf.readPackedSVarint();
  for (let at = 1; at < values.length; at++) values[at]! += values[at - 1]!;
  return values;
}

function nodeOf(block: Block, id: number, lat: number, lon: number, tags: Tags | undefined): OsmNode {
  return {
    type: 'node',
    id,
    lat: (block.latOffset + block.granularity * lat) / NANODEGREES,
    lon: (block.lonOffset + block.granularity * lon) / NANODEGREES,
    tags,
  };
}

function readNode(block: Block, pbf: PbfReader): OsmNode {
  const node = { id: 0, lat: 0, lon: 0, keys: [] as number[], values: [] as number[] };
  pbf.readMessage((field) => {
    if (field === 1) node.id = pbf.readSVarint();
    else if (field === 2) pbf.readPackedVarint(node.keys);
    else if (field === 3) pbf.readPackedVarint(node.values);
    else if (field === 8) node.lat = pbf.readSVarint();
    else if (field === 9) node.lon = pbf.readSVarint();
  }, null);
  return nodeOf(block, node.id, node.lat, node.lon, tagsOf(block, node.keys, node.values));
}

function* readDenseNodes(block: Block, pbf: PbfReader): Generator<OsmNode> {
  let [ids, lats, lons, pairs]: [number[], number[], number[], number[]] = [[], [], [], []];
  pbf.readMessage((field) => {
    if (field === 1) ids = readDeltas(pbf);
    else if (field === 8) lats = readDeltas(pbf);
    else if (field === 9) lons = readDeltas(pbf);
    else if (field === 10) pairs = pbf.readPackedVarint();
  }, null);
  if (lats.length !== ids.length || lons.length !== ids.length) throw new RangeError('uneven columns');
  for (let at = 0, pair = 0; at < ids.length; at++, pair++) {
    let tags: Tags | undefined;
    // Keys and values alternate, and a 0 ends each node's.
    while (pairs[pair]) (tags ??= {})[textOf(block, pairs[pair++])] = textOf(block, pairs[pair++]);
    yield nodeOf(block, ids[at]!, lats[at]!, lons[at]!, tags);
  }
}

function readWay(block: Block, pbf: PbfReader): OsmWay {
  const way: OsmWay = { type: 'way', id: 0, refs: [], tags: undefined };
  const [keys, values]: [number[], number[]] = [[], []];
  pbf.readMessage((field) => {
    if (field === 1) way.id = pbf.readVarint(true);
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 8) way.refs = readDeltas(pbf);
  }, null);
  way.tags = tagsOf(block, keys, values);
  return way;
}

function readRelation(block: Block, pbf: PbfReader): OsmRelation {
  let [id, refs]: [number, number[]] = [0, []];
  const [keys, values, roles, types]: [number[], number[], number[], number[]] = [[], [], [], []];
  pbf.readMessage((field) => {
    if (field === 1) id = pbf.readVarint(true);
    else if (field === 2) pbf.readPackedVarint(keys);
    else if (field === 3) pbf.readPackedVarint(values);
    else if (field === 8) pbf.readPackedVarint(roles);
    else if (field === 9) refs = readDeltas(pbf);
    else if (field === 10) pbf.readPackedVarint(types);
  }, null);
  const members = refs.map((ref, at) => ({
    type: MEMBER_TYPES[types[at]!]!,
    ref,
    role: textOf(block, roles[at]),
  }));
  return { type: 'relation', id, members, tags: tagsOf(block, keys, values) };
}

/** The elements of one uncompressed block of an .osm.pbf. */
export function* decodeBlock(bytes: Uint8Array): Generator<OsmElement> {
  const block = readBlock(bytes);
  for (const group of block.groups) {
    const pbf = new PbfReader(group);
    while (pbf.pos < pbf.length) {
      const key = pbf.readVarint();
      const field = key >> 3;
      if (field === 1) yield readNode(block, pbf);
      else if (field === 2) yield* readDenseNodes(block, pbf);
      else if (field === 3) yield readWay(block, pbf);
      else if (field === 4) yield readRelation(block, pbf);
      else pbf.skip(key);
    }
  }
}
