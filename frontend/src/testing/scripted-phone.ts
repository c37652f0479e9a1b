import type { User } from '@ride-hailing/domain/api/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { queryClient } from '../services/query-client';
import { beginSession, endSession } from '../services/session-life';
import { useConnection } from '../store/connection';
import { clearSessionStores } from '../store/session-stores';
import { asSent } from './as-sent';
import { localSocket } from './local-socket';
import { phone } from './phone/system';
import { CASH, PARIS, RIDER } from './samples';
import { ScriptedServer } from './scripted-server';

/** A server that knows one rider and keeps their rides. */
export class RiderServer extends ScriptedServer {
  private readonly rides = new Map<string, Ride>();

  constructor() {
    super();
    this.on('GET /health', () => ({}))
      .on('GET /config', () => ({ cardsEnabled: true, sentryDsn: null }))
      .on('GET /cities', () => [PARIS])
      .on('GET /account', () => RIDER)
      .on('GET /payment-methods', () => [CASH])
      .on('GET /share-links', () => ({ link: null }))
      .on('GET /rides', () => ({ items: [...this.rides.values()], nextCursor: null }))
      .on('GET /rides/active', () => ({
        ride: [...this.rides.values()].find((ride) => isActive(ride.status)) ?? null,
      }));
  }

  override on(...[route, script]: Parameters<ScriptedServer['on']>): this {
    return super.on(route, async (call) => {
      const reply = await script(call);
      return reply instanceof Object && 'paymentStatus' in reply ? asSent(reply as Ride) : reply;
    });
  }

  /** Keeps a ride without announcing it. */
  store(plain: Ride): Ride {
    const ride = asSent(plain);
    this.rides.set(ride.id, ride);
    this.on(`GET /rides/${ride.id}`, () => ride);
    return ride;
  }

  /** Keeps a ride and announces it on the socket. */
  async publish(ride: Ride): Promise<void> {
    await act(async () => localSocket.serverSends('ride:status', this.store(ride)));
    await settle();
  }
}

/** A signed-in phone on a stopped clock, with nothing left from the last test. */
export async function freshPhone(): Promise<RiderServer> {
  jest.useFakeTimers();
  await endSession();
  queryClient.clear();
  localSocket.reset();
  phone.reset();
  jest.clearAllMocks();
  useConnection.setState(useConnection.getInitialState());
  await signInAs(RIDER);
  return new RiderServer();
}

export async function passMs(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves both clocks without running every frame in between. */
export async function skipMs(durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs - 1000);
  await passMs(1000);
}

export async function launch(app: ReactElement): Promise<void> {
  render(app);
  await settle();
}

/** A render starts calls, whose replies start renders. */
async function settle(): Promise<void> {
  for (let round = 0; round < 4; round++) await passMs(1);
}

export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await settle();
}

/** Ends the process: only what was saved is left. */
export async function kill(): Promise<void> {
  await passMs(2000);
  screen.unmount();
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await clearSessionStores();
  queryClient.clear();
  await AsyncStorage.multiSet(saved as [string, string][]);
}

export async function setNetwork(isConnected: boolean): Promise<void> {
  phone.hasNetwork = isConnected;
  await act(async () => phone.process.networkListeners.forEach((report) => report({ isConnected })));
  await passMs(1);
}

export async function setAppState(state: 'active' | 'background'): Promise<void> {
  await act(async () => phone.setAppState(state));
  await settle();
}

export function signInAs(user: User): Promise<void> {
  return beginSession({ user, accessToken: 'access-1', refreshToken: 'refresh-1' });
}
