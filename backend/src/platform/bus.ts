import { EventEmitter } from 'node:events';

/** Each area adds its events to this interface. Payloads must survive JSON. */
export interface BusEvents {
  'table-edited': { table: string };
}

/** Tells the other areas, at once, of something that is already committed. */
export interface Bus {
  publish<Name extends keyof BusEvents>(name: Name, payload: BusEvents[Name]): void;
  subscribe<Name extends keyof BusEvents>(name: Name, listener: (payload: BusEvents[Name]) => void): void;
}

export function createLocalBus(): Bus {
  const emitter = new EventEmitter();
  return {
    publish: (name, payload) => void emitter.emit(name, payload),
    subscribe: (name, listener) => void emitter.on(name, listener),
  };
}
