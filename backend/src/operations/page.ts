import { PAGE_SIZE } from '@ride-hailing/domain/api/operations';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/**
 * Reads one row more than a page holds, to learn whether another follows. Each list starts from its cursor on an
 * index and counts nothing, so a page costs the same however much is stored.
 */
export async function readPage<Row>(
  query: { limit(rows: number): PromiseLike<Row[]> },
  cursorOf: (row: Row) => string,
  size: number = PAGE_SIZE,
): Promise<Page<Row>> {
  const rows = await query.limit(size + 1);
  const items = rows.slice(0, size);
  return { items, nextCursor: rows.length > size ? cursorOf(items.at(-1)!) : null };
}
