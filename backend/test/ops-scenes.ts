import { DraftFareRule } from '@ride-hailing/domain/api/pricing';
import { MAX } from 'uuid';
import { ops, PARIS } from './people';
import { PICTURES } from './pictures';
import { addCard, northOf } from './rides';
import type { Parts } from './route-table';
import type { Stage } from './scenes';
import type { TestServer } from './server';
import { unusedPhone } from './sign-in';
import { fixAt, newKey, rideAfter, type Step } from './stages';
import { CHECK_4_RULE } from './tariffs';

function onRide(step: Step, partsOf?: (ride: Awaited<ReturnType<typeof rideAfter>>) => Parts): Stage {
  return async (server) => {
    const ride = await rideAfter(server, step);
    return partsOf?.(ride) ?? { params: { id: ride.id } };
  };
}

async function paidByCard(server: TestServer) {
  const { rider, id } = await rideAfter(server, 'cash');
  await rider.post(`/rides/${id}/pay`, { paymentMethodId: await addCard(rider) });
  return id;
}

const CHECKED_AT = '2025-03-01T10:00:00Z';

export const OPS_SCENES: Record<string, Stage | Stage[]> = {
  'PUT /ops/drivers': async () => ({
    body: {
      phone: unusedPhone(),
      firstName: 'Karim',
      verificationStatus: 'VERIFIED',
      trainingCompletedAt: CHECKED_AT,
      lastCheckAt: CHECKED_AT,
      vehicle: { model: 'Corolla', colour: 'Grey', plate: 'AB-123-CD' },
      kinds: ['VTC'],
      cityId: 'paris',
    },
  }),
  'PUT /ops/cities/:id': async () => ({
    params: { id: 'valletta' },
    body: {
      name: 'Valletta',
      nameFr: 'La Valette',
      countryCode: 'MT',
      currency: 'EUR',
      centre: { lat: 35.9, lng: 14.51 },
      radiusKm: 15,
      serviceKinds: ['VTC'],
      cardsAllowed: true,
      active: false,
      timeZone: 'Europe/Malta',
      cashStep: 0.01,
      referralReward: 5,
    },
  }),
  'PUT /ops/fare-rules': async () => ({
    body: { ...CHECK_4_RULE, cityId: 'lyon', capacity: 4 },
  }),
  'POST /ops/fare-preview': async () => ({
    body: { cityId: 'paris', kind: 'VTC', distanceM: 5000, durationS: 600, splitCount: 2 },
  }),
  'POST /ops/meter': async (server) => ({
    body: {
      fixes: [
        fixAt(server, PARIS),
        { ...fixAt(server, northOf(PARIS, 900)), ts: server.clock.now() + 90_000 },
      ],
    },
  }),
  'GET /ops/quote-accuracy': async () => ({ query: { days: 7 } }),
  'GET /ops/cities/:id/data': async () => ({ params: { id: 'paris' } }),
  'GET /ops/cities/:id/quotes': async () => ({ params: { id: 'paris' }, query: { days: 7 } }),
  'POST /ops/fare-replay': async () => ({
    body: { cityId: 'paris', kind: 'VTC', draft: DraftFareRule.parse(CHECK_4_RULE) },
  }),
  'GET /ops/rides/:id': onRide('end'),
  'GET /ops/rides/:id/end': onRide('start'),
  'POST /ops/rides/:id/end': onRide('start'),
  'POST /ops/rides/:id/cancel': onRide('accept'),
  'POST /ops/rides/:id/payment': onRide('cash', ({ id }) => ({
    params: { id },
    body: { action: 'CORRECT', received: 5, note: 'Seen on the receipt' },
  })),
  'POST /ops/rides/:id/payment/preview': onRide('cash', ({ id }) => ({
    params: { id },
    body: { action: 'CORRECT', received: 5 },
  })),
  'POST /ops/rides/:id/refund': async (server) => ({
    params: { id: await paidByCard(server) },
    headers: newKey(),
    body: { amount: 5, expectedRefundable: 11, note: 'A detour' },
  }),
  'GET /ops/charges': async () => ({ query: { cursor: MAX } }),
  'POST /ops/charges/:id/outcome': async (server) => ({
    params: { id: (await ops(server, 'GET', `/ops/rides/${await paidByCard(server)}`)).body.cardCalls[1].id },
    body: { outcome: 'SUCCEEDED', note: 'Seen at the provider' },
  }),
  'POST /ops/rides/:id/review': [onRide('end'), onRide('accept')],
  'GET /ops/rides': onRide('end', ({ rider }) => ({
    query: { show: 'FLAGGED', phone: rider.phone, cursor: MAX },
  })),
  'GET /ops/drivers': onRide('accept', () => ({ query: { show: 'OVERDUE', q: 'AB-123', cursor: MAX } })),
  'GET /ops/balances': onRide('cash', ({ driver }) => ({ query: { cursor: `${driver.id}.EUR` } })),
  'GET /ops/people/:id': (['end', 'cash'] as const).map((step) =>
    onRide(step, ({ driver }) => ({ params: { id: driver.id } })),
  ),
  'PUT /ops/drivers/:id/photo': onRide('accept', ({ driver }) => ({
    params: { id: driver.id },
    headers: { 'content-type': 'image/png' },
    body: PICTURES['image/png'],
  })),
  'DELETE /ops/drivers/:id/photo': onRide('accept', ({ driver }) => ({ params: { id: driver.id } })),
  'GET /ops/ledger': onRide('end', ({ id, rider }) => ({
    query: { rideId: id, userId: rider.id, cursor: 99_999, limit: 5 },
  })),
  'POST /ops/settlements': onRide('cash', ({ rider }) => ({
    headers: newKey(),
    body: { userId: rider.id, role: 'RIDER', currency: 'EUR', amount: 5, note: 'At the desk' },
  })),
};
