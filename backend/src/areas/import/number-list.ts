/// <reference lib="es2024.arraybuffer" />

const FIRST_BYTES = 2 ** 16;
const GROWTH_BYTES = 2 ** 22;
/** Only addresses are reserved. It is room for 268 million nodes, ten times those of Paris. */
const MOST_BYTES = 2 ** 31;

interface NumberArray<Items> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): Items;
  BYTES_PER_ELEMENT: number;
}

/** Tens of millions of numbers, outside the heap. It grows in place, so it is never in memory twice. */
export class NumberList<Items extends Int32Array | Float64Array> {
  length = 0;
  /** Longer than `length`, and replaced when the list grows. */
  items: Items;
  private readonly buffer = new ArrayBuffer(0, { maxByteLength: MOST_BYTES });

  constructor(private readonly kind: NumberArray<Items>) {
    this.items = this.resized(FIRST_BYTES);
  }

  push(value: number): void {
    if (this.length === this.items.length) this.items = this.resized(this.buffer.byteLength + GROWTH_BYTES);
    this.items[this.length++] = value;
  }

  /** Gives the memory back now, where the collector would do so at some later time. */
  clear(): void {
    this.length = 0;
    this.items = this.resized(0);
  }

  private resized(bytes: number): Items {
    this.buffer.resize(bytes);
    return new this.kind(this.buffer, 0, bytes / this.kind.BYTES_PER_ELEMENT);
  }
}
