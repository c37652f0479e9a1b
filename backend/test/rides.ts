import { movedBy } from '@ride-hailing/domain/geo';
import { PARIS, type Person, type TestDriver } from './people';
import type { TestServer } from './server';

export function northOf(point: typeof PARIS, distanceM: number) {
  return { ...movedBy(point, distanceM, 0), label: `${distanceM} m north` };
}

export async function quoteFor(rider: Person, pickup = PARIS) {
  return (await rider.post('/estimates', { pickup, destination: northOf(pickup, 4000) })).body.options[0];
}

export async function request(
  rider: Person,
  { pickup = PARIS, paymentMethodId = rider.id, splitCount = 1 } = {},
) {
  const { quoteId } = await quoteFor(rider, pickup);
  return rider.post('/rides', { quoteId, paymentMethodId, splitCount });
}

export async function accepted(
  rider: Person,
  driver: TestDriver,
  options: Parameters<typeof request>[1] = {},
) {
  await driver.ping(options.pickup ?? PARIS);
  await request(rider, options);
  return (await driver.answer('request:accept')).ride;
}

export async function started(
  rider: Person,
  driver: TestDriver,
  options: Parameters<typeof request>[1] = {},
) {
  const { id } = await accepted(rider, driver, options);
  await driver.post(`/rides/${id}/arrive`);
  return (await driver.post(`/rides/${id}/start`)).body;
}

/** Drives north at 10 m/s with a ping every 20 s, and ends the trip. */
export async function finish(
  server: TestServer,
  driver: TestDriver,
  ride: { id: string; pickup: typeof PARIS },
  distanceM = 4000,
) {
  for (let drivenM = 200; drivenM <= distanceM; drivenM += 200) {
    await server.advance(20_000);
    await driver.ping(northOf(ride.pickup, drivenM));
  }
  return (await driver.post(`/rides/${ride.id}/end`)).body;
}

export async function addCard(rider: Person, number = '4242 4242 4242 4242') {
  const expYear = new Date().getFullYear() + 2;
  return (await rider.post('/payment-methods', { number, expMonth: 12, expYear, cvc: '123' })).body.id;
}
