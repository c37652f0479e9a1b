import { EventEmitter } from 'node:events';

/** Each area adds its events to this interface. Payloads must survive JSON. */
export interface BusEvents {
  'table-edited': { table: string };
}

type Publish = <Name extends keyof BusEvents>(name: Name, payload: BusEvents[Name]) => void;

/** Tells the other areas, on every node, of something that is already committed. */
export interface Bus {
  publish: Publish;
  /** `isOwn` is true on the one node that published, for work that is to be done once. */
  subscribe<Name extends keyof BusEvents>(
    name: Name,
    listener: (payload: BusEvents[Name], isOwn: boolean) => void,
  ): void;
}

/** `relay` delivers another node's event. */
export function createLocalBus(): Bus & { relay: Publish } {
  const emitter = new EventEmitter();
  return {
    publish: (name, payload) => void emitter.emit(name, payload, true),
    relay: (name, payload) => void emitter.emit(name, payload, false),
    subscribe: (name, listener) => void emitter.on(name, listener),
  };
}
