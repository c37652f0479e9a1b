import { open, type FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { decodeBlock } from './decode-block';
import { ImportError } from './import-error';
import type { OsmElement } from './osm';

// Both limits are the format's.
const MOST_HEADER_BYTES = 64 * 1024;
const MOST_BLOCK_BYTES = 32 * 2 ** 20;
const NOT_AN_EXTRACT = 'The file is not an OpenStreetMap extract in the .osm.pbf format.';

class CutShort extends Error {}

async function readExactly(file: FileHandle, length: number, most: number): Promise<Buffer> {
  if (length > most) throw new RangeError('block too large');
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, null);
  if (bytesRead < length) throw new CutShort();
  return buffer;
}

function headerIn(bytes: Buffer): { type: string; size: number } {
  const header = { type: '', size: 0 };
  return new PbfReader(bytes).readFields((field, _, pbf) => {
    if (field === 1) header.type = pbf.readString();
    if (field === 3) header.size = pbf.readVarint();
  }, header);
}

function blockIn(blob: Buffer): Uint8Array {
  let block: Uint8Array | undefined;
  new PbfReader(blob).readFields((field, _, pbf) => {
    if (field === 1) block = pbf.readBytes();
    if (field === 3)
      block = inflateSync(pbf.readBytes(), { maxOutputLength: MOST_BLOCK_BYTES, chunkSize: 2 ** 18 });
  }, undefined);
  if (block) return block;
  throw new ImportError(
    'The extract is not compressed with zlib. Convert it: osmium cat FILE -o city.osm.pbf',
  );
}

function faultAt(position: number, cause: unknown): ImportError {
  if (cause instanceof ImportError) return cause;
  const fault = cause instanceof CutShort ? 'is truncated' : `is damaged after byte ${position}`;
  return new ImportError(`The file ${fault}. Download it again.`, { cause });
}

function* elementsIn(blob: Buffer, position: number): Generator<OsmElement> {
  try {
    yield* decodeBlock(blockIn(blob));
  } catch (cause) {
    throw faultAt(position, cause);
  }
}

/** The file's elements, a block at a time, with the share of the file that has been read. */
export async function* readPbf(
  path: string,
): AsyncGenerator<{ elements: Iterable<OsmElement>; share: number }> {
  const file = await open(path);
  let isExtract = false;
  let position = 0;
  try {
    const { size } = await file.stat();
    do {
      const headerBytes = (await readExactly(file, 4, 4)).readUInt32BE();
      const header = headerIn(await readExactly(file, headerBytes, MOST_HEADER_BYTES));
      isExtract ||= header.type === 'OSMHeader';
      if (!isExtract) throw new ImportError(NOT_AN_EXTRACT);
      const blob = await readExactly(file, header.size, MOST_BLOCK_BYTES);
      // A block's type has no checksum, and skipping one that is garbled would lose its streets.
      if (header.type !== 'OSMData' && header.type !== 'OSMHeader') throw new RangeError('unknown block');
      const elements = header.type === 'OSMData' ? elementsIn(blob, position) : [];
      position += 4 + headerBytes + header.size;
      yield { elements, share: position / size };
    } while (position < size);
  } catch (cause) {
    throw isExtract ? faultAt(position, cause) : new ImportError(NOT_AN_EXTRACT, { cause });
  } finally {
    await file.close();
  }
}
