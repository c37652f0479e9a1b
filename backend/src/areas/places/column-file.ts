import { open, writeFile, type FileHandle } from 'node:fs/promises';
import { Deserializer, Serializer } from 'node:v8';

// Plain data whose bulk is typed arrays. Each array is written from its own memory and read into its own, where
// `v8.deserialize` would keep the whole file and copies of most of it. A file is the number of parts, their sizes, each
// array's buffer, and last the rest of the data.

function buffersIn(value: unknown, found = new Set<ArrayBuffer>()): Set<ArrayBuffer> {
  if (value instanceof ArrayBuffer) return found.add(value);
  if (ArrayBuffer.isView(value)) return found.add(value.buffer as ArrayBuffer);
  if (typeof value === 'object' && value !== null)
    for (const inner of Object.values(value)) buffersIn(inner, found);
  return found;
}

export function writeColumns(file: string, data: object): Promise<void> {
  const [buffers, serializer] = [[...buffersIn(data)], new Serializer()];
  buffers.forEach((buffer, id) => serializer.transferArrayBuffer(id, buffer));
  serializer.writeHeader();
  serializer.writeValue(data);
  const parts = [...buffers.map((buffer) => new Uint8Array(buffer)), serializer.releaseBuffer()];
  const sizes = Uint32Array.of(parts.length, ...parts.map(({ length }) => length));
  return writeFile(file, [new Uint8Array(sizes.buffer), ...parts], { flush: true });
}

async function readNext(file: FileHandle, size: number): Promise<ArrayBuffer> {
  const { buffer, bytesRead } = await file.read(new Uint8Array(size), 0, size, null);
  if (bytesRead < size) throw new RangeError('the file is cut short');
  return buffer.buffer;
}

export async function readColumns(path: string): Promise<unknown> {
  const file = await open(path);
  try {
    const readSizes = async (count: number): Promise<Uint32Array> =>
      new Uint32Array(await readNext(file, count * Uint32Array.BYTES_PER_ELEMENT));
    const [count = 0] = await readSizes(1);
    const parts: ArrayBuffer[] = [];
    for (const size of await readSizes(count)) parts.push(await readNext(file, size));
    const deserializer = new Deserializer(new Uint8Array(parts.pop()!));
    parts.forEach((buffer, id) => deserializer.transferArrayBuffer(id, buffer));
    deserializer.readHeader();
    return deserializer.readValue();
  } finally {
    await file.close();
  }
}
