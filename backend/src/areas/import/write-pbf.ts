import { writeFile } from 'node:fs/promises';
import { constants, deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import {
  MEMBER_TYPES,
  UNITS_PER_DEGREE,
  type OsmElement,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
} from './osm';

// Field numbers are those of the format's fileformat.proto and osmformat.proto.
const ELEMENTS_PER_BLOCK = 8000;

type StringId = (text: string) => number;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function deltas(values: readonly number[]): number[] {
  return values.map((value, at) => value - (values[at - 1] ?? 0));
}

function writeNodes(nodes: OsmNode[], stringId: StringId, pbf: PbfWriter): void {
  const units = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);
  const tagsOf = ({ tags = {} }: OsmNode): number[] => [
    ...(Object.entries(tags).flat() as string[]).map(stringId),
    0,
  ];
  pbf.writePackedSVarint(1, deltas(nodes.map((node) => node.id)));
  pbf.writePackedSVarint(8, deltas(nodes.map((node) => units(node.lat))));
  pbf.writePackedSVarint(9, deltas(nodes.map((node) => units(node.lon))));
  pbf.writePackedVarint(10, nodes.flatMap(tagsOf));
}

function writeWayOrRelation(element: OsmWay | OsmRelation, stringId: StringId, pbf: PbfWriter): void {
  pbf.writeVarintField(1, element.id);
  pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(stringId));
  pbf.writePackedVarint(3, (Object.values(element.tags ?? {}) as string[]).map(stringId));
  if (element.type === 'way') return pbf.writePackedSVarint(8, deltas(element.refs));
  const roles = element.members.map(({ role }) => stringId(role));
  const types = element.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
  pbf.writePackedVarint(8, roles);
  pbf.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
  pbf.writePackedVarint(10, types);
}

/** The elements are all of one type. */
function dataBlock(elements: OsmElement[]): Uint8Array {
  // Number 0 ends a node's tags, so no text may have it.
  const ids = new Map<string, number>();
  const stringId: StringId = (text) => ids.get(text) ?? ids.set(text, ids.size + 1).size;
  const group = message((pbf) => {
    const nodes = elements.filter((element) => element.type === 'node');
    if (nodes.length > 0) pbf.writeMessage(2, () => writeNodes(nodes, stringId, pbf), null);
    for (const element of elements.filter((other) => other.type !== 'node')) {
      pbf.writeMessage(
        element.type === 'way' ? 3 : 4,
        () => writeWayOrRelation(element, stringId, pbf),
        null,
      );
    }
  });
  return message((pbf) => {
    pbf.writeMessage(1, () => ['', ...ids.keys()].forEach((text) => pbf.writeStringField(1, text)), null);
    pbf.writeBytesField(2, group);
  });
}

function framed(type: string, block: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block, { level: constants.Z_BEST_SPEED }));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerSize = Buffer.alloc(4);
  headerSize.writeUInt32BE(header.length);
  return Buffer.concat([headerSize, header, blob]);
}

/** Compresses elements into the format's blocks as they come. */
export class PbfBlocks {
  private readonly full: Buffer[] = [];
  private readonly batch: OsmElement[] = [];

  static of(elements: Iterable<OsmElement>): Buffer[] {
    const blocks = new PbfBlocks();
    for (const element of elements) blocks.add(element);
    return blocks.finish();
  }

  add(element: OsmElement): void {
    const { batch } = this;
    if (batch.length === ELEMENTS_PER_BLOCK || (batch[0] ?? element).type !== element.type) this.closeBlock();
    batch.push(element);
  }

  /** Hands the blocks over, and forgets them. */
  finish(): Buffer[] {
    if (this.batch.length > 0) this.closeBlock();
    return this.full.splice(0);
  }

  private closeBlock(): void {
    this.full.push(framed('OSMData', dataBlock(this.batch.splice(0))));
  }
}

/** Writes an .osm.pbf. Readers expect nodes, then ways, then relations, each in order of id. */
export function writeBlocks(path: string, blocks: readonly Buffer[]): Promise<void> {
  const features = message((pbf) =>
    ['OsmSchema-V0.6', 'DenseNodes'].forEach((name) => pbf.writeStringField(4, name)),
  );
  return writeFile(path, [framed('OSMHeader', features), ...blocks]);
}

export function writePbf(path: string, elements: Iterable<OsmElement>): Promise<void> {
  return writeBlocks(path, PbfBlocks.of(elements));
}
