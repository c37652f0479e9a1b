import type { Change } from '@ride-hailing/domain/api/operations';
import { desc, lt } from 'drizzle-orm';
import { MAX } from 'uuid';
import { isoTime } from '../platform/clock';
import type { Executor } from '../platform/database/database';
import { readPage, type Page } from './page';
import { peopleNamed } from './people';
import { operationsLog } from './tables';

export async function listChanges(executor: Executor, cursor: string = MAX): Promise<Page<Change>> {
  const query = executor.orm
    .select()
    .from(operationsLog)
    .where(lt(operationsLog.id, cursor))
    .orderBy(desc(operationsLog.id));
  const page = await readPage(query, (change) => change.id);
  const people = await peopleNamed(
    executor,
    page.items.map(({ details }) => details.userId),
  );
  const items = page.items.map((change) => ({
    ...change,
    at: isoTime(change.at),
    person: people.get(String(change.details.userId)) ?? null,
  }));
  return { ...page, items };
}
