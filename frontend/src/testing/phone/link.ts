import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

interface Connection {
  ends: [phone: Socket, server: Socket];
  isSocket: boolean;
  /** Nothing passes, and neither end is told. */
  isStalled: boolean;
  isReplyDoomed: boolean;
}

/** A phone's link to a local server, with the ways in which it fails. */
export class Link {
  /** The first line of each HTTP request that reached the server, without its query. */
  readonly requests: string[] = [];
  private state: 'up' | 'httpOnly' | 'down' = 'up';
  private doomed?: string;
  private readonly connections = new Set<Connection>();
  private readonly listener = createServer((phone) => this.join(phone));

  constructor(private readonly serverUrl: string) {}

  async open(): Promise<string> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
  }

  close(): void {
    this.set('down');
    this.listener.close();
  }

  set(state: Link['state']): void {
    this.state = state;
    for (const connection of this.connections) if (!this.carries(connection)) cut(connection);
  }

  /** Leaves the open sockets half-open. New ones work. */
  stallSockets(): void {
    for (const connection of this.connections) connection.isStalled = connection.isSocket;
  }

  /** The server acts on the next such request, and the link goes down before the reply. */
  dropBeforeReplyTo(route: string): void {
    this.doomed = route;
  }

  get isDown(): boolean {
    return this.state === 'down';
  }

  get isRefusingSockets(): boolean {
    return this.state !== 'up';
  }

  cutAll(): void {
    this.connections.forEach(cut);
  }

  private carries({ isSocket, isStalled }: Connection): boolean {
    return this.state === 'up' || (this.state === 'httpOnly' && (isStalled || !isSocket));
  }

  private join(phone: Socket): void {
    const server = connect(Number(new URL(this.serverUrl).port), '127.0.0.1');
    const connection: Connection = {
      ends: [phone, server],
      isSocket: false,
      isStalled: false,
      isReplyDoomed: false,
    };
    this.connections.add(connection);
    phone.on('data', (bytes) => {
      const route = /^[A-Z]+ \/[^ ?]*/.exec(bytes.toString('latin1', 0, 200))?.[0];
      if (route) connection.isSocket = route.includes('/socket.io');
      if (!this.carries(connection)) return cut(connection);
      if (route) this.requests.push(route);
      if (route && route === this.doomed) [connection.isReplyDoomed, this.doomed] = [true, undefined];
      if (!connection.isStalled) server.write(bytes);
    });
    server.on('data', (bytes) => {
      if (connection.isReplyDoomed) this.set('down');
      else if (!connection.isStalled) phone.write(bytes);
    });
    for (const end of connection.ends) {
      end.setNoDelay().on('error', () => undefined);
      end.on('close', () => {
        if (connection.isStalled && end === server) return;
        this.connections.delete(connection);
        cut(connection);
      });
    }
  }
}

function cut({ ends }: Connection): void {
  ends.forEach((end) => end.destroy());
}
