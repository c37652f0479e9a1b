import type { ClientEvents, ServerEvents } from '@ride-hailing/domain/api/events';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Identity } from './identity';

/** What clients send is unchecked until a schema has read it. */
type UncheckedEvents = Record<keyof ClientEvents, (...sent: unknown[]) => void>;

export type Realtime = Server<UncheckedEvents, ServerEvents, DefaultEventsMap, Identity>;
export type UserSocket = Socket<UncheckedEvents, ServerEvents, DefaultEventsMap, Identity>;
