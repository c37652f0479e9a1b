import type { Fix } from '@ride-hailing/domain/api/common';
import type {
  Acknowledgement,
  ClientEvents,
  OnlineRequest,
  ServerEvents,
} from '@ride-hailing/domain/api/events';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { REQUEST_TIMEOUT_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { io, type Socket } from 'socket.io-client';
import { ApiError } from './api-error';
import { applyRide } from './apply-ride';
import { SERVER_URL } from './server-address';

const LINK_CHECK_MS = 5 * SECOND_MS;

/** `keepSocketConnected` opens it. The library's own retries are off: they stop once the server refuses or closes. */
export const socket: Socket<ServerEvents, ClientEvents> = io(SERVER_URL, {
  autoConnect: false,
  reconnection: false,
  timeout: REQUEST_TIMEOUT_MS,
  transports: ['websocket', 'polling'],
  tryAllTransports: true,
});

/** Listens to the server's events, across reconnects. Returns the function that stops listening. */
export function onServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: ServerEvents[Name],
): () => void {
  // The library's listener type does not resolve for a generic event name.
  socket.on(name, listener as never);
  return () => void socket.off(name, listener as never);
}

/** Calls back after each connect, the first included. Returns the function that stops listening. */
export function onSocketConnect(listener: () => void): () => void {
  socket.on('connect', listener);
  return () => void socket.off('connect', listener);
}

/** Nothing is queued: without a connection the fix is dropped, and the answer is false. */
export function sendFix(fix: Fix): boolean {
  if (socket.connected) socket.volatile.emit('driver:location', fix);
  return socket.connected;
}

export async function sendOnline(request: OnlineRequest): Promise<void> {
  await ask(() => timed().emitWithAck('driver:online', request));
}

export async function acceptOffer(offerId: string): Promise<Ride> {
  const { ride } = await ask<{ ride: Ride }>(() => timed().emitWithAck('request:accept', { offerId }));
  return applyRide(ride);
}

export async function declineOffer(offerId: string): Promise<void> {
  await ask(() => timed().emitWithAck('request:decline', { offerId }));
}

let isCheckingLink = false;

/** A socket can die with neither end told. This closes one that does not answer, so that a new one is opened. */
export function checkLink(): void {
  if (!socket.connected || isCheckingLink) return;
  isCheckingLink = true;
  void ask(() => socket.timeout(LINK_CHECK_MS).emitWithAck('link:check'))
    .catch(() => undefined)
    .finally(() => (isCheckingLink = false));
}

function timed(): ReturnType<typeof socket.timeout> {
  return socket.timeout(REQUEST_TIMEOUT_MS);
}

async function ask<Extra>(send: () => Promise<Acknowledgement<Extra>>): Promise<Extra> {
  if (!socket.connected) throw new ApiError('OFFLINE');
  const reply = await send().catch(() => {
    if (!socket.connected) throw new ApiError('OFFLINE');
    // A socket that loses an answer is taken for dead. HTTP serves until a new one is open.
    socket.disconnect();
    throw new ApiError('TIMEOUT');
  });
  if (!reply.ok) throw new ApiError(reply.code);
  return reply;
}
