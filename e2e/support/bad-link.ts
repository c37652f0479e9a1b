import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const ONE_WAY_MS = 200;
/** A phone falls back to it if a cut happens to hit its WebSocket attempt, and the next cut then ends in a 400. */
const LONG_POLLING = /^(GET|POST) \/socket\.io\/\S*transport=polling/;

/**
 * A TCP proxy between one phone and the service, which adds 400 ms to each round trip and fails when told to.
 * It carries no long polling, so that every run takes the same transport.
 */
export class BadLink {
  private readonly sockets = new Set<Socket>();
  private readonly proxy = createServer({ noDelay: true }, (phone) => this.join(phone));
  private state: 'up' | 'deaf' | 'down' = 'up';
  private trigger?: { pattern: RegExp; fired: () => void };

  /** The service's address is read for each connection, since a restart changes it. */
  constructor(private readonly service: { url: string }) {}

  /** Resolves with the address for the phone to use. */
  async open(): Promise<string> {
    await once(this.proxy.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`;
  }

  /** Once bytes that match pass either way, the server still hears the phone, and the phone hears nothing. */
  dropRepliesFrom(pattern: RegExp): Promise<void> {
    return new Promise((fired) => (this.trigger = { pattern, fired }));
  }

  /** Cuts every connection, and each new one. */
  cut(): void {
    this.state = 'down';
    for (const socket of this.sockets) socket.destroy();
  }

  /** The connections that lost bytes stay dead, and new ones work. */
  mend(): void {
    this.cut();
    this.state = 'up';
  }

  close(): void {
    this.cut();
    this.proxy.close();
  }

  private join(phone: Socket): void {
    if (this.state === 'down') return void phone.destroy();
    const server = connect({
      host: '127.0.0.1',
      port: Number(new URL(this.service.url).port),
      noDelay: true,
    });
    this.relay(phone, server, () => true);
    this.relay(server, phone, () => this.state === 'up');
  }

  private relay(from: Socket, to: Socket, passes: () => boolean): void {
    this.sockets.add(from);
    from.on('data', (chunk: Buffer) => {
      const text = chunk.toString('latin1');
      if (LONG_POLLING.test(text)) return void from.destroy();
      if (this.trigger?.pattern.test(text)) {
        this.state = 'deaf';
        this.trigger.fired();
        this.trigger = undefined;
      }
      if (passes()) setTimeout(() => to.write(chunk), ONE_WAY_MS);
    });
    // A failure also closes the socket.
    from.on('error', () => undefined);
    from.on('close', () => {
      this.sockets.delete(from);
      setTimeout(() => to.end(), ONE_WAY_MS);
    });
  }
}
