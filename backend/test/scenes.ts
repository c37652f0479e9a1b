import { MAX } from 'uuid';
import { call, newRider, PARIS, type Person } from './people';
import { addCard, northOf, quoteFor } from './rides';
import type { Parts } from './route-table';
import type { TestServer } from './server';
import { signIn, unusedPhone } from './sign-in';
import { newKey, offered, pair, rideAfter, type Step } from './stages';

/** A call that succeeds, with real ids in a state where its handler reaches the database. */
export interface Scene extends Parts {
  /** Left out for a public route and for operations. */
  by?: Person;
  /** The person in the ride's other role. */
  other?: Person;
}
export type Stage = (server: TestServer) => Promise<Scene>;

type Ride = Awaited<ReturnType<typeof rideAfter>>;

function onRide(
  role: 'rider' | 'driver',
  step: Step,
  partsOf?: (ride: Ride) => Parts | Promise<Parts>,
): Stage {
  return async (server) => {
    const ride = await rideAfter(server, step);
    const [by, other] = role === 'rider' ? [ride.rider, ride.driver] : [ride.driver, ride.rider];
    return { by, other, params: { id: ride.id }, ...(await partsOf?.(ride)) };
  };
}

function asRider(partsOf?: (rider: Person, server: TestServer) => Parts | Promise<Parts>): Stage {
  return async (server) => {
    const by = await newRider(server);
    return { by, ...(await partsOf?.(by, server)) };
  };
}

const asDriver: Stage = async (server) => ({ by: (await pair(server)).driver });
const onOffer: Stage = async (server) => {
  const { driver, rider, offerId } = await offered(server);
  return { by: driver, other: rider, params: { id: offerId } };
};
const onCard = asRider(async (rider) => ({ params: { id: await addCard(rider) } }));
const share = async ({ rider, id }: Ride) => (await rider.post('/share-links', { rideId: id })).body;
const [{ lat, lng }, NEARBY] = [PARIS, northOf(PARIS, 900)];

export const PUBLIC_SCENES: Record<string, Stage> = {
  'POST /auth/otp/request': async () => ({
    body: { countryCode: 'FR', phone: unusedPhone(), language: 'en' },
  }),
  'POST /auth/otp/verify': async (server) => {
    const phone = unusedPhone();
    await call(server, null, 'POST', '/auth/otp/request', { countryCode: 'FR', phone });
    return { body: { phone, code: server.codeSentTo(phone) } };
  },
  'POST /auth/refresh': async (server) => ({ body: { refreshToken: (await signIn(server)).refreshToken } }),
  'GET /map/tiles/:z/:x/:y': async () => ({ params: { z: 3, x: 4, y: 2 } }),
  'GET /share/:token': async (server) => ({
    params: { token: (await share(await rideAfter(server, 'start'))).token },
  }),
};

/** Routes that name nothing of anyone else's: they act on the caller, or on nobody. */
export const CALLER_SCENES: Record<string, Stage> = {
  'POST /auth/sign-out': asRider(),
  'GET /account': asRider(),
  'DELETE /account': asRider(),
  'PUT /account/device': asRider(() => ({ body: { pushToken: 'token', language: 'fr' } })),
  'PATCH /account': asRider(async (_, server) => {
    const { code } = await (await newRider(server)).get('/referrals');
    return { body: { firstName: 'Awa', lastMode: 'RIDER', referralCode: code } };
  }),
  'GET /account/places': asRider(),
  'PUT /account/places/:kind': asRider(() => ({ params: { kind: 'HOME' }, body: PARIS })),
  'DELETE /account/places/:kind': asRider(() => ({ params: { kind: 'HOME' } })),
  'GET /account/deleted-trips': asRider(),
  'GET /referrals': asRider(),
  'GET /standing': asRider(() => ({ query: { currency: 'EUR' } })),
  'GET /balance': asRider(() => ({ query: { role: 'DRIVER', cursor: 1000 } })),
  'GET /places': asRider(() => ({ query: { q: 'gare', lat, lng, cityId: 'paris' } })),
  'GET /places/suggested': asRider(() => ({ query: { cityId: 'paris' } })),
  'GET /places/coverage': asRider(() => ({ query: { cityId: 'paris' } })),
  'GET /pickup-etas': asRider(() => ({ query: { cityId: 'paris', lat, lng } })),
  'GET /geocode/reverse': asRider(() => ({ query: { lat, lng, language: 'fr' } })),
  'GET /route': asRider(() => ({
    query: { fromLat: lat, fromLng: lng, toLat: NEARBY.lat, toLng: NEARBY.lng },
  })),
  'GET /fare-rules': asRider(() => ({ query: { cityId: 'paris' } })),
  'POST /estimates': asRider(() => ({ body: { pickup: PARIS, destination: NEARBY } })),
  'GET /payment-methods': onCard,
  'POST /payment-methods': asRider((_, { clock }) => {
    const expYear = new Date(clock.now()).getFullYear() + 2;
    return { body: { number: '4242 4242 4242 4242', expMonth: 12, expYear, cvc: '123', cityId: 'paris' } };
  }),
  'POST /card-setups': asRider(() => ({ body: { cityId: 'paris', returnTo: 'PHONE', language: 'fr' } })),
  'GET /card-hold': asRider(),
  'DELETE /card-hold': asRider(),
  'GET /rides': onRide('rider', 'cash', () => ({
    query: { cursor: MAX },
  })),
  'GET /rides/active': onRide('rider', 'accept'),
  'GET /driver': asDriver,
  'POST /driver/locations': onRide('driver', 'start', ({ fix }) => ({ body: { fixes: [fix] } })),
  'POST /driver/offline': asDriver,
  'GET /driver/earnings': onRide('driver', 'end'),
};

/** Routes that name a ride, a quote, a card or a link. */
export const OWNED_SCENES: Record<string, Stage> = {
  'POST /payment-methods/:id/favorite': onCard,
  'DELETE /payment-methods/:id': onCard,
  'GET /card-setups/:id': asRider(async (rider) => ({
    params: { id: (await rider.post('/card-setups')).body.id },
  })),
  'POST /rides': asRider(async (rider) => ({
    headers: newKey(),
    body: {
      quoteId: (await quoteFor(rider)).quoteId,
      paymentMethodId: rider.id,
      splitCount: 2,
      pickupNote: 'Gate',
    },
  })),
  'GET /rides/:id': onRide('rider', 'accept'),
  'DELETE /rides/:id': onRide('rider', 'end'),
  'POST /rides/:id/cancel': onRide('rider', 'accept', () => ({ body: { reason: 'Late', acceptFee: true } })),
  'POST /rides/:id/destination/preview': onRide('rider', 'start', ({ elsewhere }) => ({
    body: { destination: elsewhere },
  })),
  'POST /rides/:id/destination': onRide('rider', 'accept', async ({ rider, id, elsewhere: destination }) => {
    const { quoteId } = (await rider.post(`/rides/${id}/destination/preview`, { destination })).body;
    return { body: { destination, quoteId } };
  }),
  'POST /driver/offers/:id/accept': onOffer,
  'POST /driver/offers/:id/decline': onOffer,
  'POST /rides/:id/arrive': onRide('driver', 'accept', ({ fix }) => ({ body: { fix } })),
  'POST /rides/:id/start': onRide('driver', 'arrive', ({ fix }) => ({ body: { fix } })),
  'POST /rides/:id/end': onRide('driver', 'start', ({ fix }) => ({
    body: { endedAt: new Date(fix.ts).toISOString(), fixes: [fix] },
  })),
  'POST /rides/:id/cash': onRide('driver', 'end', () => ({ body: { received: 5 } })),
  'POST /rides/:id/pay': onRide('rider', 'cash', async ({ rider }) => ({
    body: { paymentMethodId: await addCard(rider) },
  })),
  'POST /rides/:id/dispute': onRide('rider', 'cash', () => ({ body: { note: 'I paid' } })),
  'POST /rides/:id/rating': onRide('rider', 'end', () => ({ body: { stars: 4, comment: 'Kind' } })),
  'POST /share-links': onRide('rider', 'start', ({ id }) => ({ params: {}, body: { rideId: id } })),
  'GET /share-links': onRide('rider', 'start', async (ride) => ({
    params: {},
    query: { rideId: (await share(ride)).rideId },
  })),
  'DELETE /share-links/:id': onRide('rider', 'start', async (ride) => ({
    params: { id: (await share(ride)).id },
  })),
};

const answering: Stage = async (server) => {
  const { driver, rider, offerId } = await offered(server);
  return { by: driver, other: rider, body: { offerId } };
};

/** An event's payload is its scene's `body`. */
export const EVENT_SCENES: Record<string, Stage> = {
  'driver:location': onRide('driver', 'start', ({ fix }) => ({
    params: {},
    body: { ...fix, ts: fix.ts + 1 },
  })),
  'driver:online': async (server) => {
    const { driver, rider, fix } = await pair(server);
    return { by: driver, other: rider, body: { online: true, location: fix, resume: false } };
  },
  'link:check': asRider(),
  'request:accept': answering,
  'request:decline': answering,
};
