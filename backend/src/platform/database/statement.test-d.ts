// Checked by tsc alone: each expected error is a mistake that must not compile.
import { eq } from 'drizzle-orm';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import type { Transaction } from './database';
import { statement } from './statement';

declare const tx: Transaction;
const notes = pgTable('notes', { id: integer().notNull(), body: text() });
const rewrite = statement({ id: notes.id, body: notes.body }, (orm, { id, body }) =>
  orm.update(notes).set({ body }).where(eq(notes.id, id)),
);

tx.queue(rewrite.with({ id: 1, body: null }));
// @ts-expect-error A builder runs again each time that it is awaited.
tx.queue(tx.orm.insert(notes).values({ id: 1 }));
// @ts-expect-error A promise may be a builder in disguise.
tx.queue(rewrite(tx, { id: 1, body: null }));
// @ts-expect-error A value is missing.
rewrite.with({ id: 1 });
// @ts-expect-error A value has another type than its column.
rewrite.with({ id: '1', body: null });
