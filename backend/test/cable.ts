import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A line to a local store that a test can pull out, which closes connections, or jam, which leaves them silent. */
export async function cableTo(storeUrl: string) {
  const url = new URL(storeUrl);
  const port = Number(url.port);
  const ends = new Set<Socket>();
  let state = 'plugged';
  const listener = createServer((near) => {
    if (state === 'pulled') return void near.destroy();
    const far = connect(port, url.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      ends.add(from.setNoDelay());
      from.on('data', (bytes) => state === 'plugged' && to.write(bytes)).on('error', () => undefined);
      from.on('close', () => ends.delete(from) && to.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(listener.unref(), 'listening');
  url.port = String((listener.address() as AddressInfo).port);
  return {
    url: url.href,
    set(next: 'plugged' | 'pulled' | 'jammed') {
      state = next;
      if (next !== 'jammed') for (const end of ends) end.destroy();
    },
  };
}
