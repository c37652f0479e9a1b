import type { TestServer } from './server';

async function tableNames({ ctx }: TestServer) {
  const text = `select tablename from pg_tables where schemaname = 'public' and tablename <> 'watched_writes'`;
  return (await ctx.db.query({ text, rowMode: 'array' })).flat() as string[];
}

/** Every stored row as text, to search for what must not be kept. */
export async function storedText(server: TestServer) {
  const text = (await tableNames(server))
    .map((table) => `select t::text from ${table} t`)
    .join(' union all ');
  return (await server.ctx.db.query({ text, rowMode: 'array' })).join('\n');
}

/** Returns a function that names the tables with a committed write since it was last called. */
export async function watchWrites(server: TestServer) {
  const run = (text: string) => server.ctx.db.query({ text, rowMode: 'array' });
  await run('create table watched_writes (name text)');
  await run(`create function note_write() returns trigger language plpgsql as
    $$ begin insert into watched_writes values (tg_table_name); return null; end $$`);
  for (const table of await tableNames(server)) {
    await run(`create trigger watched after insert or update or delete on ${table}
      for each row execute function note_write()`);
  }
  return async () => {
    await server.ctx.jobs.idle();
    return [...new Set((await run('delete from watched_writes returning name')).flat() as string[])];
  };
}
