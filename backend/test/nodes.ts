import { buildServer, type ServerParts } from '../src/wiring';

/** One node, or two that serve as one where the settings name a Redis. */
export async function startNodes(parts: ServerParts) {
  const nodes = [await buildServer(parts)];
  if (parts.settings.redisUrl) nodes.push(await buildServer(parts));
  const urls = await Promise.all(nodes.map((node) => node.listen()));
  const links = nodes.flatMap(({ ctx }) => ctx.redis ?? []);
  let turn = 0;
  return {
    ctx: nodes[0]!.ctx,
    app: nodes[0]!.app,
    urls,
    contexts: nodes.map(({ ctx }) => ctx),
    nextUrl: () => urls[turn++ % urls.length]!,
    /** Resolves once each node has heard, and acted on, all that the other has said. */
    async settle() {
      if (links.length === 0) return;
      await Promise.allSettled(links.map((link) => link.sendBatch().then(() => link.commands.ping())));
      await Promise.allSettled(links.map((link) => link.isUp() && link.subscriber.ping()));
      await Promise.all(nodes.map(({ ctx }) => ctx.jobs.idle()));
    },
    close: () => Promise.all(nodes.map((node) => node.close())),
  };
}
