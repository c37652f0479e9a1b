import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { isOffline, useConnection } from '../../store/connection';
import { rideBeingDriven, useDriver, useOffer, type StopCause } from '../../store/driver';
import { useRideStore } from '../../store/ride';
import { useSession } from '../../store/session';
import { isEndPending } from '../../store/trip-log';
import { ApiError, isUnanswered } from '../api-error';
import { switchMode } from '../api/accounts';
import { postOffline } from '../api/duty';
import { refreshQueries } from '../query-client';
import { serverNow } from '../server-clock';
import { onServerEvent, onSocketConnect, sendOnline, socket } from '../socket';
import { stopAll } from '../stop-all';
import { isOnDuty } from './on-duty';
import { ownFix } from './own-fix';
import { checkSettings } from './reach';

/** An app closed for longer than this opens offline. */
const SHIFT_BREAK_MS = 30 * MINUTE_MS;

/** The latest attempt to tell the server of Go offline. */
let leaving: Promise<void> = Promise.resolve();

/** Takes over from any other phone. */
export async function goOnline(): Promise<void> {
  await Promise.all([checkSettings(true), leaving]);
  await announce(false).catch((error: unknown) => {
    // Only the answer may have been lost, and the server would then make offers that nobody hears.
    if (isUnanswered(error)) goOffline();
    throw error;
  });
  useDriver.setState({ online: true, activeAt: serverNow(), stoppedBy: null, isOfflineUnsent: false });
  if (useSession.getState().mode !== 'DRIVER') switchMode('DRIVER');
}

/** Works without signal too: the pings stop at once, and the server is told as soon as it can be. */
export function goOffline(): void {
  useDriver.setState({ online: false, isOfflineUnsent: true });
  useOffer.setState({ offer: null });
  sendOffline();
}

function sendOffline(): void {
  if (!useDriver.getState().isOfflineUnsent) return;
  leaving = sendOnline({ online: false })
    .catch(postOffline)
    .then(() => void useDriver.setState({ isOfflineUnsent: false }))
    .catch(() => undefined);
}

async function announce(resume: boolean): Promise<void> {
  try {
    await sendOnline({ online: true, location: isEndPending() ? null : ownFix(), resume });
  } catch (error) {
    stopIfRefused(error);
    throw error;
  }
}

export function stopIfRefused(error: unknown): void {
  const code = error instanceof ApiError && error.code;
  if (code === 'ONLINE_ELSEWHERE' || code === 'DRIVER_NOT_VERIFIED') stop(code);
}

function stop(cause: StopCause): void {
  useDriver.setState({ online: false, stoppedBy: cause });
  useOffer.setState({ offer: null });
  void refreshQueries('driver', 'account');
}

function resumeDuty(): void {
  if (!socket.connected || !isOnDuty()) return;
  announce(true).catch((error: unknown) => {
    // Without a verdict the server may not count this phone, and a new connection is what asks again.
    if (isUnanswered(error) && socket.connected) socket.disconnect();
  });
}

function noteActivity(): void {
  const { online, activeAt } = useDriver.getState();
  if (!online) return;
  const hasLapsed = serverNow() - activeAt > SHIFT_BREAK_MS && !rideBeingDriven();
  if (hasLapsed) goOffline();
  else useDriver.setState({ activeAt: serverNow() });
}

/** Keeps the server's idea of this driver in step with the driver's own. Returns the function that stops it. */
export function keepAvailability(): () => void {
  noteActivity();
  resumeDuty();
  const timer = setInterval(noteActivity, MINUTE_MS);
  return stopAll([
    onSocketConnect(sendOffline),
    onSocketConnect(resumeDuty),
    useConnection.subscribe((now, before) => {
      if (isOffline(before) && !isOffline(now)) sendOffline();
    }),
    onServerEvent('driver:offline', ({ code }) => stop(code)),
    // A ride found on the server, as after signing in again mid-trip, needs this phone's positions.
    useRideStore.subscribe((now, before) => {
      if (!useDriver.getState().online && rideBeingDriven(now) && !rideBeingDriven(before)) resumeDuty();
    }),
    (): void => clearInterval(timer),
  ]);
}
