import { randomUUID } from 'node:crypto';
import { newDriver, newRider, PARIS } from './people';
import { accepted, northOf, request } from './rides';
import type { TestServer } from './server';

let pairs = 0;

/** A rider and a driver at a spot of their own, so that the ride is offered to this driver and no earlier one. */
export async function pair(server: TestServer) {
  const pickup = northOf(PARIS, 5 * (++pairs % 2000));
  const [rider, driver] = [await newRider(server), await newDriver(server, { at: pickup })];
  return { rider, driver, pickup, elsewhere: northOf(pickup, 900), fix: fixAt(server, pickup) };
}

export function fixAt(server: TestServer, { lat, lng }: typeof PARIS) {
  return { lat, lng, ts: server.clock.now(), heading: 90, accuracy: 5 };
}

export async function offered(server: TestServer) {
  const people = await pair(server);
  await request(people.rider, people);
  return { ...people, offerId: (await people.driver.heard('ride:request')).at(-1).offerId as string };
}

/** `cash` states that nothing was received, which leaves the ride UNPAID. */
const STEPS = ['accept', 'arrive', 'start', 'end', 'cash'] as const;
export type Step = (typeof STEPS)[number];

/** A cash ride, taken as far as a step. */
export async function rideAfter(server: TestServer, last: Step) {
  const people = await pair(server);
  const { id } = await accepted(people.rider, people.driver, people);
  for (const step of STEPS.slice(1, STEPS.indexOf(last) + 1))
    await people.driver.post(`/rides/${id}/${step}`, step === 'cash' ? { received: 0 } : {});
  return { ...people, id: id as string };
}

export const newKey = () => ({ 'idempotency-key': randomUUID() });
