import type { ServerEvents } from '@ride-hailing/domain/api/events';
import { EventEmitter } from 'node:events';

/**
 * A local emitter in the socket's place, whose server side a test scripts. Install it with
 * `jest.mock('socket.io-client', () => jest.requireActual('../testing/local-socket'))`.
 */
class LocalSocket {
  connected = false;
  auth: { token?: string } = {};
  sendBuffer: unknown[] = [];
  /** The token of each handshake, in order. */
  handshakes: (string | undefined)[] = [];
  /** What reached the server. */
  received: [event: string, payload: unknown][] = [];
  /** Scripts the handshake: the error message for a token, or null to let it in. */
  refusalOf: (token: string | undefined) => string | null = () => null;
  /** Scripts acknowledgements. */
  acknowledge: (event: string, payload: unknown) => unknown = () => ({ ok: true });
  private readonly listeners = new EventEmitter().setMaxListeners(50);

  reset(): void {
    const { handshakes, received, refusalOf, acknowledge } = new LocalSocket();
    Object.assign(this, { handshakes, received, refusalOf, acknowledge });
  }

  /** An event from the server. Like the real one, it is lost while the socket is down. */
  serverSends<Name extends keyof ServerEvents>(
    event: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void {
    if (this.connected) this.listeners.emit(event, ...payload);
  }

  on(event: string, listener: (...payload: unknown[]) => void): this {
    this.listeners.on(event, listener);
    return this;
  }

  off(event: string, listener: (...payload: unknown[]) => void): this {
    this.listeners.off(event, listener);
    return this;
  }

  connect(): this {
    this.handshakes.push(this.auth.token);
    const refusal = this.refusalOf(this.auth.token);
    this.connected = refusal === null;
    if (refusal === null) {
      this.received.push(...(this.sendBuffer.splice(0) as typeof this.received));
      this.listeners.emit('connect');
    } else {
      this.listeners.emit('connect_error', new Error(refusal));
    }
    return this;
  }

  /** From either side. */
  disconnect(): this {
    if (!this.connected) return this;
    this.connected = false;
    this.listeners.emit('disconnect');
    return this;
  }

  /** Like the library, it holds back what is sent while down and sends it after the next connect. */
  emit(event: string, payload: unknown): this {
    (this.connected ? this.received : this.sendBuffer).push([event, payload]);
    return this;
  }

  get volatile(): this {
    return this;
  }

  timeout(): this {
    return this;
  }

  async emitWithAck(event: string, payload: unknown): Promise<unknown> {
    this.emit(event, payload);
    return this.acknowledge(event, payload);
  }
}

export const localSocket = new LocalSocket();

export function io(): LocalSocket {
  return localSocket;
}
