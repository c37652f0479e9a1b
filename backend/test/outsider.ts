import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { io } from 'socket.io-client';
import { call, PARIS } from './people';
import { northOf } from './rides';

/** Uses a server in another process by its API alone. `url` is asked each time, since a restart changes it. */
export function outsiderOf(url: () => string, dataDir: string, codeSentTo?: (phone: string) => string) {
  const send = (token: string | null, method: string, route: string, body?: unknown, headers = {}) =>
    call({ url: url() }, token, method, route, body, headers);

  /** The reply's body. Anything but success throws. */
  async function ask(...given: Parameters<typeof send>) {
    const { status, body } = await send(...given);
    assert.ok(status < 300, `${given[1]} ${given[2]}: ${status} ${JSON.stringify(body)}`);
    return body;
  }
  const opsToken = () => readFileSync(path.join(dataDir, 'ops-token'), 'utf8');

  /** Without a gateway, it takes the code that the demo shows. */
  async function signIn(phone: string) {
    const { demoCode } = await ask(null, 'POST', '/auth/otp/request', { countryCode: 'FR', phone });
    return ask(null, 'POST', '/auth/otp/verify', { phone, code: codeSentTo?.(phone) ?? demoCode });
  }

  async function requestRide({ accessToken, user }: { accessToken: string; user: { id: string } }) {
    const trip = { pickup: PARIS, destination: northOf(PARIS, 3000) };
    const [{ quoteId }] = (await ask(accessToken, 'POST', '/estimates', trip)).options;
    return ask(accessToken, 'POST', '/rides', { quoteId, paymentMethodId: user.id });
  }

  async function addDriver(phone: string, token = opsToken()) {
    const checkedAt = new Date().toISOString();
    await ask(token, 'PUT', '/ops/drivers', {
      phone,
      firstName: 'Driver',
      verificationStatus: 'VERIFIED',
      trainingCompletedAt: checkedAt,
      lastCheckAt: checkedAt,
      vehicle: { model: 'Corolla', colour: 'Grey', plate: 'AB-123-CD' },
      kinds: ['VTC'],
      cityId: 'paris',
    });
  }

  /** Adds a driver and a rider, and takes them as far as Start. */
  async function startRide(driverPhone: string, riderPhone: string) {
    await addDriver(driverPhone);
    const [driver, rider] = [await signIn(driverPhone), await signIn(riderPhone)];
    const socket = io(url(), {
      auth: { token: driver.accessToken },
      reconnection: false,
      transports: ['websocket'],
    });
    await socket.emitWithAck('driver:online', { online: true, location: { ...PARIS, ts: Date.now() } });
    const offered = new Promise((resolve) => socket.once('ride:request', resolve));
    await requestRide(rider);
    const { ride } = await socket.emitWithAck('request:accept', await offered);
    const step = (name: string, body = {}) =>
      ask(driver.accessToken, 'POST', `/rides/${ride.id}/${name}`, body);
    await step('arrive');
    await step('start');
    return {
      id: ride.id as string,
      rider,
      driver,
      socket,
      async finish() {
        const { cashDue } = await step('end');
        socket.close();
        return step('cash', { received: cashDue });
      },
    };
  }

  return { send, ask, opsToken, addDriver, signIn, requestRide, startRide };
}
